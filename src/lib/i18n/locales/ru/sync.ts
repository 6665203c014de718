import type { Translation } from '../../translation';
import type { sync as source } from '../en/sync';

export const sync: Translation<typeof source> = {
  title: 'Синхронизация',
  pending: 'В очереди',
  failed: 'Не принято',
  restore: 'Восстановить',
  saveRestores: 'Сохраните, чтобы восстановить её.',
  syncNow: 'Синхронизировать',
  lastSync: 'Последняя: {{time}}',
  firstSyncFailed: 'Не удалось загрузить аккаунт',
  signOut: 'Выйти',
  unsentChanges_one: '{{count}} изменение не отправлено',
  unsentChanges_few: '{{count}} изменения не отправлены',
  unsentChanges_many: '{{count}} изменений не отправлено',
  unsentChanges_other: '{{count}} изменения не отправлено',
  waitsForFailed: 'Зависит от непринятого изменения выше',
  empty: {
    title: 'Всё сохранено',
    message: 'Все ваши изменения уже на сервере.',
  },
  banner: {
    offline: 'Нет сети',
    unreachable: 'Нет связи с сервером',
    serverError: 'Сбой на сервере',
    syncsLater: 'Изменения отправятся позже',
    failed_one: '{{count}} изменение не принято',
    failed_few: '{{count}} изменения не приняты',
    failed_many: '{{count}} изменений не принято',
    failed_other: '{{count}} изменения не принято',
    review: 'Посмотреть',
  },
  discard: {
    title: 'Отказаться от изменения?',
    message: 'Оно не попало на сервер, восстановить его не получится.',
    unsentFile: 'Приложенный файл есть только на этом телефоне и тоже пропадёт.',
    otherRecords_one: 'В это изменение входит ещё {{count}} запись.',
    otherRecords_few: 'В это изменение входят ещё {{count}} записи.',
    otherRecords_many: 'В это изменение входят ещё {{count}} записей.',
    otherRecords_other: 'В это изменение входят ещё {{count}} записи.',
    messageWithBlocked_one:
      'Вместе с ним пропадёт {{count}} зависимое изменение. Их не восстановить.',
    messageWithBlocked_few:
      'Вместе с ним пропадут {{count}} зависимых изменения. Их не восстановить.',
    messageWithBlocked_many:
      'Вместе с ним пропадут {{count}} зависимых изменений. Их не восстановить.',
    messageWithBlocked_other:
      'Вместе с ним пропадёт {{count}} зависимого изменения. Их не восстановить.',
  },
  invalidFields: {
    completedOn: 'Дата ещё не наступила. Проверьте часы телефона.',
    issuedOn: 'Дата ещё не наступила. Проверьте часы телефона.',
    courseId: 'Этого курса нет в каталоге',
    specialtyId: 'Этой специальности нет в действующем списке',
  },
  operations: { create: 'Добавлено', edit: 'Изменено', delete: 'Удалено', send: 'Сообщение' },
  subjects: {
    people: 'Профиль',
    credits: 'Запись о баллах',
    plan: 'Пункт плана',
    reminders: 'Напоминание',
    education: 'Документ об образовании',
    articles: 'Статья',
    role: 'Тип аккаунта',
  },
  andMore: '{{title}} и ещё {{moreCount}}',
};
