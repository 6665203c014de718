import type { Translation } from '../../translation';
import type { profile as source } from '../en/profile';

export const profile: Translation<typeof source> = {};
