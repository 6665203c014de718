import type { Translation } from '@/lib/i18n/translation';

import type { catalog as source } from '../en/catalog';

export const catalog: Translation<typeof source> = {};
