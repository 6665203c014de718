import type { Translation } from '../../translation';
import type { points as source } from '../en/points';

export const points: Translation<typeof source> = {};
