import type { Translation } from '@/lib/i18n/translation';

import type { readiness as source } from '../en/readiness';

export const readiness: Translation<typeof source> = {
  title: 'Готовность',
  ringLabel: 'За цикл набрано {{earnedPoints}} из {{cycleTarget}}',
  ofTarget: 'из {{cycleTarget}}',
  targetsMet: 'Нормы выполнены',
  pointsMissing_one: 'Не хватает {{count}}\u00a0балла',
  pointsMissing_few: 'Не хватает {{count}}\u00a0баллов',
  pointsMissing_many: 'Не хватает {{count}}\u00a0баллов',
  pointsMissing_other: 'Не хватает {{count}}\u00a0балла',
  reasons: {
    expired: 'Это окончательные итоги цикла.',
    complete: 'Внесённых баллов хватает на этот цикл.',
    noRecords: 'Внесите пройденное обучение, чтобы увидеть остаток.',
    endsSoon: 'Времени мало: цикл завершится {{date}}.',
    firstYear: 'Цикл продлится до {{date}}.',
    expected: 'Норма на сегодня: {{expectedPoints}}. Цикл продлится до {{date}}.',
  },
  recordTraining: 'Внести пройденное',
  checklist: {
    title: 'Что нужно',
    cyclePoints: 'Баллы за цикл',
    programPoints: 'Баллы за курсы',
    met: '{{earnedPoints}} из {{target}} · норма выполнена',
    short: '{{earnedPoints}} из {{target}} · ещё {{shortfall}}',
    findCourses: 'Подобрать обучение',
    findPrograms: 'Найти курс',
  },
  certificates: {
    title: 'Сертификаты',
    complete: 'Есть у каждой записи',
    missing_one: '{{count}} запись без сертификата',
    missing_few: '{{count}} записи без сертификата',
    missing_many: '{{count}} записей без сертификата',
    missing_other: '{{count}} записи без сертификата',
    attach: '{{title}}, {{date}}: прикрепить сертификат',
    showMore: 'Показать ещё',
  },
  schedule: {
    title: 'Сроки',
    monthlyPace: '{{points}} в месяц',
    finalPace: '{{points}} меньше чем за месяц',
    paceHint: 'Такой темп нужен, чтобы успеть к {{date}}.',
    fileBy: 'Подайте документы до {{date}}',
    fileNow: 'Пора подавать: рекомендуемый срок истёк {{date}}',
    filingHint:
      'Это за {{dayCount}} дней до конца цикла ({{date}}). Рассмотрение занимает до 35 рабочих дней.',
  },
  newCycleHint: 'Если аккредитация уже пройдена',
  exportPortfolio: 'Экспорт портфолио',
  disclaimer:
    'Pentad сравнивает записи с нормами из профиля. Решение принимает аккредитационная комиссия.',
};
