import type { Translation } from '../../translation';
import type { reminders as source } from '../en/reminders';

export const reminders: Translation<typeof source> = {};
