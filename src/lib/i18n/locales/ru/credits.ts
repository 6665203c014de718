import type { Translation } from '@/lib/i18n/translation';

import type { credits as source } from '../en/credits';

export const credits: Translation<typeof source> = {};
