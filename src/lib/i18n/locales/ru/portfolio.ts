import type { Translation } from '@/lib/i18n/translation';

import type { portfolio as source } from '../en/portfolio';

export const portfolio: Translation<typeof source> = {
  title: 'Портфолио',
  period: 'Период',
  periods: {
    currentCycle: 'Текущий цикл',
    previousCycle: 'Прошлый цикл',
    all: 'Все записи',
    allDescription: 'За все циклы',
  },
  educationLevels: {
    secondary: 'Среднее профессиональное образование',
    higher: 'Высшее образование',
  },
  totals: {
    points: 'Баллы',
    program: 'За курсы',
    event: 'За мероприятия',
    entries: 'Записи',
    files: 'Файлы',
  },
  entryCount_one: '{{count}} запись',
  entryCount_few: '{{count}} записи',
  entryCount_many: '{{count}} записей',
  entryCount_other: '{{count}} записи',
  fileCount_one: '{{count}} файл',
  fileCount_few: '{{count}} файла',
  fileCount_many: '{{count}} файлов',
  fileCount_other: '{{count}} файла',
  documentCount_one: '{{count}} документ',
  documentCount_few: '{{count}} документа',
  documentCount_many: '{{count}} документов',
  documentCount_other: '{{count}} документа',
  contents: {
    title: 'Состав архива',
    pdf: 'Сводка, PDF',
    pdfHint: 'Итоги, записи, образование и по странице на каждое фото',
    csv: 'Таблица записей, CSV',
    csvHint: 'Открывается в Excel',
  },
  empty: {
    title: 'За этот период нет записей',
    message: 'Выберите другой период или внесите пройденное обучение.',
  },
  offline: {
    title: 'Нет сети',
    message: 'Файлы, которых нет на этом телефоне, не попадут в архив.',
  },
  failedChanges: {
    message: 'Изменения, которые сервер не принял, не войдут в портфолио.',
    action: 'Проверить',
  },
  share: 'Поделиться архивом',
  stages: {
    collecting: 'Собираем файлы',
    printing: 'Готовим PDF',
    archiving: 'Упаковываем архив',
  },
  finished: 'Архив создан',
  failure: {
    title: 'Не удалось создать архив',
    message: 'Проверьте, есть ли место на телефоне, и повторите.',
  },
  missing: {
    title_one: 'Не хватает {{count}} файла',
    title_few: 'Не хватает {{count}} файлов',
    title_many: 'Не хватает {{count}} файлов',
    title_other: 'Не хватает {{count}} файла',
    heading: 'Файлы, которых нет в архиве',
    mark: 'нет файла',
    reasons: {
      notUploaded: 'ещё не отправлен с телефона, где его прикрепили',
      downloadFailed: 'не удалось скачать',
    },
    more: 'И ещё {{remainingCount}}.',
    shareAnyway: 'Всё равно отправить',
  },
  columns: {
    date: 'Дата',
    title: 'Название',
    kind: 'Тип',
    points: 'Баллы',
    year: 'Год цикла',
    provider: 'Организатор',
    documentNumber: 'Номер документа',
    file: 'Файл',
    total: 'Всего',
  },
  document: {
    heading: 'Портфолио непрерывного образования',
    yearTotals: 'Баллы по годам',
    entries: 'Пройденное обучение',
    education: 'Образование',
    numberSign: '№',
    file: 'Файл {{fileNumber}}',
    fileNote:
      'Имя каждого файла в архиве начинается с его номера. Фотографии также приведены после сводки; файл с пометкой PDF приложен отдельным документом.',
    continuation: 'Страницы с фотографиями продолжаются в {{nextPdfName}} и следующих частях.',
    unreadablePhoto: 'Это фото не удалось напечатать. Его файл: {{path}}.',
    origin:
      'Составлено в Pentad {{date}} по записям пользователя. Не является выпиской с официального портала.',
  },
};
