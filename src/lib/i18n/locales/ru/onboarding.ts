import type { Translation } from '@/lib/i18n/translation';

import type { onboarding as source } from '../en/onboarding';

export const onboarding: Translation<typeof source> = {};
