import type { Translation } from '../../translation';
import type { education as source } from '../en/education';

export const education: Translation<typeof source> = {};
