import type { Translation } from '@/lib/i18n/translation';

import type { points as source } from '../en/points';

export const points: Translation<typeof source> = {
  earnedInCycle: '{{name}} · {{points}} за этот цикл',
  earnedInPreviousCycle: '{{name}} · {{points}} за прошлый цикл',
  addEntry: 'Добавить баллы',
  certificate: 'Сертификат',
  kinds: { program: 'Курсы', event: 'Мероприятия' },
  chart: {
    title: 'По годам цикла',
    target: 'Норма {{target}}',
    yearDescription:
      'Год {{yearNumber}}, {{dates}}: набрано {{earnedPoints}} из {{target}}, за курсы {{programPoints}}, за мероприятия {{eventPoints}}',
  },
  uncounted: {
    title: 'Не засчитано',
    message: 'Эти даты не входят ни в один цикл. Проверьте запись или начало цикла.',
  },
  emptyYear: 'За этот год записей нет',
  emptyCycle: {
    title: 'В этом цикле нет баллов',
    message: 'Внесите пройденный курс или мероприятие, и баллы попадут в свой год.',
    action: 'Внести обучение',
  },
};
