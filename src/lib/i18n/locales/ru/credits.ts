import type { Translation } from '../../translation';
import type { credits as source } from '../en/credits';

export const credits: Translation<typeof source> = {};
