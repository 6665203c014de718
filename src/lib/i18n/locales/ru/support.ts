import type { Translation } from '@/lib/i18n/translation';

import type { support as source } from '../en/support';

export const support: Translation<typeof source> = {};
