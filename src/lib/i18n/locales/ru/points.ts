import type { Translation } from '@/lib/i18n/translation';

import type { points as source } from '../en/points';

export const points: Translation<typeof source> = {};
