import type { Translation } from '../../translation';
import type { catalog as source } from '../en/catalog';

export const catalog: Translation<typeof source> = {};
