import type { Translation } from '../../translation';
import type { cycle as source } from '../en/cycle';

export const cycle: Translation<typeof source> = {};
