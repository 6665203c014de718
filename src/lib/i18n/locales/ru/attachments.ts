import type { Translation } from '@/lib/i18n/translation';

import type { attachments as source } from '../en/attachments';

export const attachments: Translation<typeof source> = {};
