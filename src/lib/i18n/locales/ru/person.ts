import type { Translation } from '@/lib/i18n/translation';

import type { person as source } from '../en/person';

export const person: Translation<typeof source> = {};
