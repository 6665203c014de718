import { fetchFeedPage } from '@/api/feeds';
import type { HttpClient } from '@/api/httpClient';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

import { type CatalogCopy, savePage, type StoredPage } from './catalogStorage';

// About 200 KB compressed, which a weak connection delivers within the request timeout.
export const CATALOG_PAGE_SIZE = 500;

/**
 * Appends the feed's pages after the cursor of `initialCopy`, and returns the extended copy.
 * `commitPage` runs after each response, with no `page` when the response is empty.
 */
export async function downloadPages(
  http: HttpClient,
  storage: KeyValueStorage,
  initialCopy: CatalogCopy,
  commitPage: (copy: CatalogCopy, page: StoredPage | undefined) => Promise<void>,
): Promise<CatalogCopy> {
  let copy = initialCopy;
  let hasMore = true;

  while (hasMore) {
    const feedPage = await fetchFeedPage(http, 'courses', copy.cursor, CATALOG_PAGE_SIZE);
    const rowCount = feedPage.items.length + feedPage.deletedIds.length;
    const page = rowCount > 0 ? await savePage(storage, copy, feedPage) : undefined;

    hasMore = feedPage.hasMore;
    copy = {
      generation: copy.generation,
      pageCount: copy.pageCount + (page ? 1 : 0),
      rowCount: copy.rowCount + rowCount,
      cursor: feedPage.nextUpdatedSince,
      totalCount: feedPage.totalCount ?? copy.totalCount,
      syncedAt: hasMore ? copy.syncedAt : new Date().toISOString(),
    };

    await commitPage(copy, page);
  }

  return copy;
}
