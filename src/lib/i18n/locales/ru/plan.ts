import type { Translation } from '../../translation';
import type { plan as source } from '../en/plan';

export const plan: Translation<typeof source> = {};
