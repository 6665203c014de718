import type { Translation } from '../../translation';
import type { attachments as source } from '../en/attachments';

export const attachments: Translation<typeof source> = {};
