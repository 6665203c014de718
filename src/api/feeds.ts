import type { components } from '@/generated/api';

import type { HttpClient } from './httpClient';

type Schemas = components['schemas'];

export interface FeedPages {
  people: Schemas['PersonPage'];
  credits: Schemas['CreditEntryPage'];
  plan: Schemas['PlanItemPage'];
  reminders: Schemas['ReminderPage'];
  education: Schemas['EducationRecordPage'];
  articles: Schemas['ArticlePage'];
  courses: Schemas['CoursePage'];
}

export type FeedName = keyof FeedPages;

/** The feeds that also accept writes. */
export type CollectionName = Exclude<FeedName, 'courses'>;

export const FEED_PATHS: Record<FeedName, string> = {
  people: '/people',
  credits: '/credits',
  plan: '/plan',
  reminders: '/reminders',
  education: '/education',
  articles: '/support/articles',
  courses: '/courses',
};

/** `cursor` is the previous page's `nextUpdatedSince`, or an empty string for the first page. */
export async function fetchFeedPage<Name extends FeedName>(
  http: HttpClient,
  name: Name,
  cursor: string,
  limit: number,
): Promise<FeedPages[Name]> {
  const params = cursor === '' ? { limit } : { limit, updatedSince: cursor };
  const response = await http.get<FeedPages[Name]>(FEED_PATHS[name], { params });

  return response.data;
}
