import type { Translation } from '@/lib/i18n/translation';

import type { staffImport as source } from '../en/staffImport';

export const staffImport: Translation<typeof source> = {};
