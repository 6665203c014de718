import type { Translation } from '@/lib/i18n/translation';

import type { cycle as source } from '../en/cycle';

export const cycle: Translation<typeof source> = {
  status: {
    expired: 'Срок истёк',
    atRisk: 'Под угрозой',
    behind: 'Отставание',
    noRecords: 'Нет записей',
    onTrack: 'По плану',
    complete: 'Выполнено',
  },
  year: 'Год {{yearNumber}}',
  current: 'Текущий цикл',
  previous: 'Прошлый цикл',
  startNew: 'Начать новый цикл',
  startsOn: 'Цикл начнётся {{date}}',
  countsFromStart: 'Баллы считаются с этого дня.',
  endedOn: 'Цикл завершился {{date}}',
  form: {
    subtitle: '{{name}}',
    dateLabel: 'Начало нового цикла',
    dateHint: 'Дата новой аккредитации.',
    dateErrors: {
      tooEarly: 'Укажите дату позже начала текущего цикла: {{date}}',
      tooLate: 'Укажите дату не позже {{date}}',
    },
    resultTitle: 'Что изменится',
    newCycle: 'Новый цикл',
    keptCycle: 'Останется в истории',
    endsEarly: 'Текущий цикл завершится досрочно. Он длился бы до {{date}}.',
    movedEntries_one: '{{count}} запись перейдёт в новый цикл.',
    movedEntries_few: '{{count}} записи перейдут в новый цикл.',
    movedEntries_many: '{{count}} записей перейдут в новый цикл.',
    movedEntries_other: '{{count}} записи перейдут в новый цикл.',
    gap: 'Обучение за {{dates}} не войдёт ни в один цикл.',
    kept: 'Записи, сертификаты, план и цели сохранятся. Прошлый цикл останется в разделе «Баллы» и в портфолио. Баллы сверх цели не переносятся.',
    confirmTitle: 'Начать новый цикл {{date}}?',
    confirmMessage: '{{name}}: текущий цикл закроется {{date}} и перейдёт в историю.',
    confirm: 'Начать цикл',
    started: 'Новый цикл начат',
    limitTitle: 'История заполнена',
    limitMessage: 'В профиле хранится не больше {{max}} прошлых циклов.',
  },
};
