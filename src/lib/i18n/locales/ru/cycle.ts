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
  startNew: 'Начать новый цикл',
  startsOn: 'Цикл начнётся {{date}}',
  countsFromStart: 'Баллы считаются с этого дня.',
  endedOn: 'Цикл завершился {{date}}',
  form: {
    title: 'Новый цикл',
    dateLabel: 'Начало нового цикла',
    dateHint: 'Дата новой аккредитации.',
    tooEarly: 'Укажите {{date}} или позже: после начала текущего цикла',
    tooLate: 'Укажите {{date}} или раньше',
    resultTitle: 'Что изменится',
    total: 'Набрано {{earnedPoints}} из {{target}}',
    keptCycle: 'Останется в истории',
    endsEarly: 'Текущий цикл завершится досрочно. Он длился бы до {{date}}.',
    movedEntries_one: '{{count}} запись перейдёт в новый цикл.',
    movedEntries_few: '{{count}} записи перейдут в новый цикл.',
    movedEntries_many: '{{count}} записей перейдут в новый цикл.',
    movedEntries_other: '{{count}} записи перейдут в новый цикл.',
    gap: 'Обучение в период {{dates}} не войдёт ни в один цикл.',
    kept: 'Записи, сертификаты, план и нормы сохранятся. Прошлый цикл останется в разделе «Баллы» и в портфолио. Баллы сверх нормы не переносятся.',
    confirmTitle: 'Начать новый цикл {{date}}?',
    confirmMessage: '{{name}}: текущий цикл закроется {{date}} и перейдёт в историю.',
    confirm: 'Начать цикл',
    started: 'Новый цикл начат',
    limitTitle: 'История заполнена',
    limitMessage: 'В профиле хранится не больше {{max}} прошлых циклов.',
  },
};
