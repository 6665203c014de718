import type { Translation } from '@/lib/i18n/translation';

import type { cycle as source } from '../en/cycle';

export const cycle: Translation<typeof source> = {};
