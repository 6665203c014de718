import type { Translation } from '../../translation';
import type { onboarding as source } from '../en/onboarding';

export const onboarding: Translation<typeof source> = {};
