import {
  type CollectionName,
  FEED_PATHS,
  type FeedName,
  type FeedPages,
  fetchFeedPage,
} from '@/api/feeds';
import { createHttpClient, type HttpClient } from '@/api/httpClient';
import type { CollectionRecords } from '@/data/records/collections';
import { splitIntoBatches } from '@/data/records/splitIntoBatches';

/** An account that a test reads and changes through the API, as another device would. */
export interface TestUser {
  userId: string;
  email: string;
  token: string;
  http: HttpClient;
  putRecords: <Name extends CollectionName>(
    name: Name,
    items: CollectionRecords[Name][],
  ) => Promise<void>;
  deleteRecord: (name: CollectionName, id: string) => Promise<void>;
  listRecords: <Name extends FeedName>(name: Name) => Promise<FeedPages[Name]['items']>;
}

export function createTestUser(
  apiUrl: string,
  identity: Pick<TestUser, 'userId' | 'email' | 'token'>,
): TestUser {
  const http = createHttpClient(apiUrl);

  http.defaults.headers.common.Authorization = `Bearer ${identity.token}`;

  async function listRecords<Name extends FeedName>(
    name: Name,
    cursor = '',
  ): Promise<FeedPages[Name]['items']> {
    const page = await fetchFeedPage(http, name, cursor, 1000);
    const laterItems = page.hasMore ? await listRecords(name, page.nextUpdatedSince) : [];

    return [...page.items, ...laterItems] as FeedPages[Name]['items'];
  }

  return {
    ...identity,
    http,
    listRecords,
    putRecords: async (name, records) => {
      for (const items of splitIntoBatches(records)) {
        await http.put(FEED_PATHS[name], { items });
      }
    },
    deleteRecord: async (name, id) => {
      await http.delete(`${FEED_PATHS[name]}/${id}`);
    },
  };
}
