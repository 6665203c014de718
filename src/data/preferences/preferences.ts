import type { Schemas } from '@/domain/models';

/** Settings of the device, not of an account: they also apply before sign-in. */
export interface Preferences {
  language: Schemas['Language'] | 'system';
  theme: 'light' | 'dark' | 'system';
}

export const DEFAULT_PREFERENCES: Preferences = { language: 'system', theme: 'system' };
