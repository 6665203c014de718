import type { Translation } from '@/lib/i18n/translation';

import type { education as source } from '../en/education';

export const education: Translation<typeof source> = {};
