import type { Translation } from '@/lib/i18n/translation';

import type { credits as source } from '../en/credits';

export const credits: Translation<typeof source> = {
  newTitle: 'Добавить баллы',
  editTitle: 'Изменить запись',
  fields: {
    title: 'Название',
    titlePlaceholder: 'Как в документе',
    kind: 'Тип',
    points: 'Баллы',
    pointsHint: 'От 1 до 50',
    completedOn: 'Дата окончания',
    course: 'Курс',
    coursePlaceholder: 'Выбрать из каталога',
    courseUnavailable: 'Курс из каталога',
    certificate: 'Сертификат',
    certificateHint: 'Выберите несколько фото, чтобы внести их по очереди.',
    details: 'Организатор и номер документа',
    provider: 'Организатор',
    documentNumber: 'Номер документа',
  },
  errors: {
    titleRequired: 'Введите название',
    pointsRange: 'От 1 до 50',
  },
  alreadyRecorded: {
    message: 'Курс засчитывается один раз.',
    action: 'Открыть запись',
    moveCertificate: 'Приложить к ней сертификат',
    certificateMoved: 'Сертификат приложен',
  },
  split: {
    partLabel: '({{partNumber}} из {{partCount}})',
    offer:
      'В одной записи не больше 50 баллов. Все {{points}} можно внести частями с общим сертификатом.',
    action: 'Записать как {{parts}}',
    stored: 'Записано как {{parts}}: в одной записи не больше 50\u00a0баллов.',
  },
  outsideCycle: 'Дата не входит ни в один цикл, поэтому баллы не будут учтены.',
  duplicate: 'Запись с таким названием, датой и баллами уже есть. Сохранить всё равно можно.',
  portalNote: 'Запись в приложении не регистрирует баллы на официальном портале.',
  saveAndAdd: 'Добавить ещё',
  batch: {
    progress: 'Фото {{photoNumber}} из {{photoCount}}',
    saveAndNext: 'Сохранить',
    skip: 'Пропустить',
  },
  recorded: 'Записано: {{points}}',
  saved: 'Изменения сохранены',
  delete: {
    action: 'Удалить запись',
    title: 'Удалить запись?',
    splitTitle: 'Удалить все части ({{partCount}})?',
    message: 'Запись «{{title}}» и {{points}} будут удалены без возможности восстановления.',
    messageWithCertificate:
      'Запись «{{title}}», {{points}} и сертификат будут удалены без возможности восстановления.',
    done: 'Запись удалена',
  },
};
