import type { Translation } from '@/lib/i18n/translation';

import type { staff as source } from '../en/staff';

export const staff: Translation<typeof source> = {};
