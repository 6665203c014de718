import type { Translation } from '@/lib/i18n/translation';

import type { profile as source } from '../en/profile';

export const profile: Translation<typeof source> = {};
