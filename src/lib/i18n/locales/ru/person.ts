import type { Translation } from '@/lib/i18n/translation';

import type { person as source } from '../en/person';

export const person: Translation<typeof source> = {
  name: { label: 'ФИО', required: 'Укажите ФИО' },
  educationLevel: 'Образование',
  specialty: {
    noMatches: 'Проверьте написание и уровень образования: у каждого свои специальности.',
    label: 'Специальность',
    placeholder: 'Выберите из списка',
    required: 'Выберите специальность',
  },
  cycleStart: {
    label: 'Начало цикла',
    hint: 'Дата последней аккредитации. От неё отсчитываются пять лет.',
    overlap: 'Предыдущий цикл длится до {{date}}. Укажите более позднюю дату',
  },
  cycle: {
    active: 'Год {{year}} из {{yearCount}}, до {{date}}',
    notStarted: 'Цикл начнётся {{date}}',
    ended: 'Цикл завершился {{date}}',
  },
  uncountedEntries_one:
    'С этой датой перестанет учитываться {{count}} запись. После новой аккредитации выберите «Начать новый цикл» в профиле.',
  uncountedEntries_few:
    'С этой датой перестанут учитываться {{count}} записи. После новой аккредитации выберите «Начать новый цикл» в профиле.',
  uncountedEntries_many:
    'С этой датой перестанут учитываться {{count}} записей. После новой аккредитации выберите «Начать новый цикл» в профиле.',
  uncountedEntries_other:
    'С этой датой перестанут учитываться {{count}} записи. После новой аккредитации выберите «Начать новый цикл» в профиле.',
  targets: {
    title: 'Нормы баллов',
    summary:
      'Нужно баллов: {{yearlyTarget}} в год и {{cycleTarget}} за цикл, из них {{programTarget}} за курсы.',
    yearly: 'В год',
    cycle: 'За цикл',
    program: 'За курсы',
    programHint: 'Часть баллов цикла, которую нужно набрать на курсах, а не на мероприятиях.',
  },
  department: 'Отделение',
  employeeNumber: { label: 'Табельный номер', duplicate: 'Этот номер уже занят: {{name}}' },
  none: {
    title: 'Профиля пока нет',
    message: 'Укажите специальность и начало цикла, чтобы вести учёт баллов.',
    action: 'Добавить профиль',
  },
  create: {
    staffTitle: 'Новый сотрудник',
    ownTitle: 'Новый профиль',
    profileCount: 'Профилей: {{used}} из {{limit}}',
    added: 'Профиль добавлен',
  },
  limit: {
    staffTitle: 'У вас уже {{limit}} профилей',
    staffMessage: 'Чтобы добавить новый, удалите профиль, который больше не нужен.',
    openStaff: 'К списку сотрудников',
    ownTitle: 'У вас уже есть профиль',
    ownMessage: 'Чтобы вести профили других людей, включите в настройках режим отдела кадров.',
    openSettings: 'Открыть настройки',
  },
  edit: {
    title: 'Изменить профиль',
    saved: 'Профиль сохранён',
  },
  switcher: {
    label: 'Сменить сотрудника: {{name}}',
    title: 'Выберите сотрудника',
    search: 'ФИО или отделение',
    allStaff: 'Все сотрудники',
  },
  deletion: {
    action: 'Удалить профиль',
    title: 'Удалить профиль «{{name}}»?',
    message: 'Отменить это нельзя. Записей в профиле пока нет.',
    messageWithRecords:
      'Вместе с ним удалятся {{records}}, а также сертификаты и сканы. Отменить это нельзя.',
    done: 'Профиль удалён',
    credits_one: '{{count}} запись о баллах',
    credits_few: '{{count}} записи о баллах',
    credits_many: '{{count}} записей о баллах',
    credits_other: '{{count}} записи о баллах',
    plan_one: '{{count}} курс в плане',
    plan_few: '{{count}} курса в плане',
    plan_many: '{{count}} курсов в плане',
    plan_other: '{{count}} курса в плане',
    education_one: '{{count}} документ об образовании',
    education_few: '{{count}} документа об образовании',
    education_many: '{{count}} документов об образовании',
    education_other: '{{count}} документа об образовании',
    reminders_one: '{{count}} напоминание',
    reminders_few: '{{count}} напоминания',
    reminders_many: '{{count}} напоминаний',
    reminders_other: '{{count}} напоминания',
  },
};
