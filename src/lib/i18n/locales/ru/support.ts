import type { Translation } from '../../translation';
import type { support as source } from '../en/support';

export const support: Translation<typeof source> = {};
