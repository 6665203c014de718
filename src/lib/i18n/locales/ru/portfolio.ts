import type { Translation } from '@/lib/i18n/translation';

import type { portfolio as source } from '../en/portfolio';

export const portfolio: Translation<typeof source> = {};
