import type { Translation } from '../../translation';
import type { staff as source } from '../en/staff';

export const staff: Translation<typeof source> = {};
