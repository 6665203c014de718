import type { Translation } from '../../translation';
import type { auth as source } from '../en/auth';

export const auth: Translation<typeof source> = {};
