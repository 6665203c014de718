import type { Translation } from '../../translation';
import type { staffImport as source } from '../en/staffImport';

export const staffImport: Translation<typeof source> = {};
