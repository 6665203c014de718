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
};
