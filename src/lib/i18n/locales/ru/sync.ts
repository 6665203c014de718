import type { Translation } from '../../translation';
import type { sync as source } from '../en/sync';

export const sync: Translation<typeof source> = {};
