import type { Translation } from '@/lib/i18n/translation';

import type { readiness as source } from '../en/readiness';

export const readiness: Translation<typeof source> = {};
