import type { Translation } from '@/lib/i18n/translation';

import type { reminders as source } from '../en/reminders';

export const reminders: Translation<typeof source> = {};
