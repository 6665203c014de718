import type { Translation } from '../../translation';
import type { readiness as source } from '../en/readiness';

export const readiness: Translation<typeof source> = {};
