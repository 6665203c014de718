import type { QueryClient } from '@tanstack/react-query';

import { type CollectionName, type FeedPages, fetchFeedPage } from '@/api/feeds';
import type { HttpClient } from '@/api/httpClient';
import type { RecordIdentity } from '@/api/writes';
import type { CollectionRecords } from '@/data/records/collections';
import { MAX_ITEM_COUNTS } from '@/domain/fieldLimits';
import { indexById } from '@/domain/grouping';

export const FEED_QUERY_KEY = ['feed'] as const;

/** A collection as the server had it at `cursor`. */
export interface CachedFeed<Item> {
  records: readonly Item[];
  cursor: string;
  /** Consultants read different rows, so a cursor is valid for only one kind of reader. */
  isConsultantView: boolean;
}

const EMPTY_FEED: CachedFeed<never> = { records: [], cursor: '', isConsultantView: false };

export function getCachedFeed<Name extends CollectionName>(
  queryClient: QueryClient,
  name: Name,
): CachedFeed<CollectionRecords[Name]> {
  return queryClient.getQueryData([...FEED_QUERY_KEY, name]) ?? EMPTY_FEED;
}

/** Downloads a feed's changes into the cache. Without changes, the cached object stays the same. */
export async function updateCachedFeed(
  http: HttpClient,
  queryClient: QueryClient,
  name: CollectionName,
  isConsultantView: boolean,
): Promise<void> {
  const cachedFeed: CachedFeed<RecordIdentity> = getCachedFeed(queryClient, name);
  let feed =
    cachedFeed.isConsultantView === isConsultantView
      ? cachedFeed
      : { ...EMPTY_FEED, isConsultantView };
  let page: FeedPages[CollectionName];

  do {
    page = await fetchFeedPage(http, name, feed.cursor, MAX_ITEM_COUNTS.feedPage);
    feed = mergeFeedPage(feed, page);

    if (feed !== cachedFeed) {
      queryClient.setQueryData([...FEED_QUERY_KEY, name], feed);
    }
  } while (page.hasMore);
}

function mergeFeedPage(
  feed: CachedFeed<RecordIdentity>,
  page: FeedPages[CollectionName],
): CachedFeed<RecordIdentity> {
  if (page.items.length === 0 && page.deletedIds.length === 0) {
    return feed;
  }

  const recordsById = indexById(feed.records);

  page.items.forEach((item) => recordsById.set(item.id, item));
  page.deletedIds.forEach((id) => recordsById.delete(id));

  return { ...feed, records: Array.from(recordsById.values()), cursor: page.nextUpdatedSince };
}
