import type { Translation } from '../../translation';
import type { person as source } from '../en/person';

export const person: Translation<typeof source> = {};
