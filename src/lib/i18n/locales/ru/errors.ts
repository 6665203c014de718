import type { Translation } from '../../translation';
import type { errors as source } from '../en/errors';

export const errors: Translation<typeof source> = {};
