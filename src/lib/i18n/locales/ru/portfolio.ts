import type { Translation } from '../../translation';
import type { portfolio as source } from '../en/portfolio';

export const portfolio: Translation<typeof source> = {};
