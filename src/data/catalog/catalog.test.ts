import { buildCourse } from '@test/builders';
import { FakeStorage } from '@test/fakes/storage';
import type { TestServer } from '@test/server/testServer';
import { startFakeServer } from '@test/startFakeServer';

import type { HttpClient } from '@/api/httpClient';
import { createChunkedStorage } from '@/data/storage/chunkedStorage';
import { StorageError } from '@/data/storage/scopedStorage';
import type { Course } from '@/domain/models';

import { type Catalog, createCatalog } from './catalog';
import { CATALOG_PAGE_SIZE } from './downloadPages';

const CYRILLIC_DESCRIPTION = 'Разбор клинических случаев. '.repeat(21).trim();

function buildCourses(count: number, overrides: Partial<Course> = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildCourse({
      code: `C-${index}`,
      startDate: '2031-01-01',
      description: CYRILLIC_DESCRIPTION,
      ...overrides,
    }),
  );
}

/** Opens the catalog in `storage` as an app start does, and waits for one sync. */
async function startCatalog(http: HttpClient, storage: FakeStorage) {
  const controller = new AbortController();
  const catalog = createCatalog({
    http,
    cacheStorage: createChunkedStorage(storage),
    signal: controller.signal,
  });

  await catalog.syncScheduler.requestSync();
  // Without a scheduler, no retry can change the storage while the test continues.
  controller.abort();

  return catalog;
}

/** Returns a client that counts the courses it receives, and fails after `maxPageCount` pages. */
async function createClient(server: TestServer, maxPageCount = Infinity) {
  const { http } = await server.createUser();
  const pageSizes: number[] = [];

  http.interceptors.response.use((response) => {
    if (pageSizes.length >= maxPageCount) {
      throw new Error('connection lost');
    }

    pageSizes.push(response.data.items.length);

    return response;
  });

  return { http, pageSizes };
}

async function syncStorage(server: TestServer, storage: FakeStorage, maxPageCount?: number) {
  const { http, pageSizes } = await createClient(server, maxPageCount);

  return { catalog: await startCatalog(http, storage), pageSizes };
}

async function setUpServer(courses: Course[]) {
  const server = await startFakeServer();

  return { server, courses: await server.importCourses(courses), storage: new FakeStorage() };
}

function listCourses(catalog: Catalog) {
  return [...catalog.store.getState().index.coursesById.values()];
}

describe('download', () => {
  it('is usable from the first page and knows the total', async () => {
    const { server, storage } = await setUpServer(buildCourses(CATALOG_PAGE_SIZE + 20));
    const { catalog } = await syncStorage(server, storage, 1);

    expect(listCourses(catalog)).toHaveLength(CATALOG_PAGE_SIZE);
    expect(catalog.store.getState()).toMatchObject({
      isComplete: false,
      totalCount: CATALOG_PAGE_SIZE + 20,
    });
  });

  it('resumes after a restart with the pages that are missing', async () => {
    const { server, storage } = await setUpServer(buildCourses(CATALOG_PAGE_SIZE + 20));

    await syncStorage(server, storage, 1);
    const { catalog, pageSizes } = await syncStorage(server, storage);

    expect(pageSizes).toEqual([20]);
    expect(listCourses(catalog)).toHaveLength(CATALOG_PAGE_SIZE + 20);
  });

  it('downloads and writes only the 100 courses that changed', async () => {
    const { server, storage } = await setUpServer(buildCourses(1000));

    await syncStorage(server, storage);
    const firstWrittenBytes = storage.writtenBytes;
    await server.importCourses(buildCourses(100, { points: 36 }));
    const { pageSizes } = await syncStorage(server, storage);

    expect(pageSizes).toEqual([100]);
    expect(storage.writtenBytes - firstWrittenBytes).toBeLessThan(firstWrittenBytes * 0.11);
  });

  it("ends with the server's catalog when an import commits between pages", async () => {
    const { server, storage } = await setUpServer(buildCourses(CATALOG_PAGE_SIZE + 20));

    await syncStorage(server, storage, 1);
    const expected = await server.importCourses(
      buildCourses(CATALOG_PAGE_SIZE + 30, { points: 36 }),
    );
    const { catalog } = await syncStorage(server, storage);

    expect(
      listCourses(catalog)
        .map(({ id, points }) => [id, points])
        .sort(),
    ).toEqual(expected.map(({ id }) => [id, 36]).sort());
  });

  it('reports a full device and skips no course once there is space', async () => {
    const { server, storage } = await setUpServer(buildCourses(10));

    // The descriptions fit, and the page that follows them does not.
    storage.capacityBytes = Buffer.byteLength(CYRILLIC_DESCRIPTION) * 11;
    const failed = await syncStorage(server, storage);
    storage.capacityBytes = Infinity;
    const { catalog } = await syncStorage(server, storage);

    expect(failed.catalog.syncScheduler.store.getState().error).toBeInstanceOf(StorageError);
    expect(listCourses(catalog)).toHaveLength(10);
  });
});

describe('stored copy', () => {
  it('opens offline with the latest version of a changed course', async () => {
    const { server, storage, courses } = await setUpServer(buildCourses(3));

    await syncStorage(server, storage);
    await server.importCourses(buildCourses(1, { title: 'Renamed', description: 'Rewritten' }));
    await syncStorage(server, storage);
    const { catalog } = await syncStorage(server, storage, 0);

    expect(catalog.getCourse(courses[0]!.id)?.title).toBe('Renamed');
    expect(await catalog.readDescription(courses[0]!.id)).toBe('Rewritten');
  });

  it('reads no description while loading', async () => {
    const { server, storage } = await setUpServer(buildCourses(3));

    await syncStorage(server, storage);
    const getItem = jest.spyOn(storage, 'getItem');
    await syncStorage(server, storage);

    expect(getItem).toHaveBeenCalledWith(expect.stringContaining('courses'));
    expect(getItem).not.toHaveBeenCalledWith(expect.stringContaining('descriptions'));
  });

  it('downloads the catalog again when a stored page is unreadable', async () => {
    const { server, storage } = await setUpServer(buildCourses(3));

    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await syncStorage(server, storage);
    await storage.setItem('catalog:0:0:courses', '{"courses":[');
    const { catalog } = await syncStorage(server, storage);

    expect(listCourses(catalog)).toHaveLength(3);
  });

  it("reads a page of descriptions that exceeds Android's 2 MB value limit", async () => {
    const description = 'Ж'.repeat(20_000);
    const { server, storage, courses } = await setUpServer(buildCourses(60, { description }));
    const { catalog } = await syncStorage(server, storage);

    expect(await catalog.readDescription(courses[59]!.id)).toBe(description);
  });

  it("holds 50,000 courses with Cyrillic descriptions within Android's limits", async () => {
    const courses = buildCourses(50_000);
    const storage = new FakeStorage();
    const get = async (
      _: string,
      { params }: { params: { limit: number; updatedSince?: string } },
    ) => {
      const start = Number(params.updatedSince ?? 0);
      const end = Math.min(start + params.limit, courses.length);
      const items = courses.slice(start, end);

      return {
        data: {
          items,
          deletedIds: [],
          nextUpdatedSince: String(end),
          hasMore: end < courses.length,
        },
      };
    };

    await startCatalog({ get } as HttpClient, storage);
    const catalog = await startCatalog(
      { get: () => Promise.reject(new Error('offline')) } as unknown as HttpClient,
      storage,
    );

    expect(catalog.store.getState().index.coursesById.size).toBe(50_000);
    expect(await catalog.readDescription(courses.at(-1)!.id)).toBe(CYRILLIC_DESCRIPTION);
  });
});

describe('compaction', () => {
  const courseCount = CATALOG_PAGE_SIZE + 20;

  /** Leaves one superseded row for each course in storage, and a third version on the server. */
  async function setUpSupersededRows() {
    const { server, storage } = await setUpServer(buildCourses(courseCount, { points: 10 }));

    await syncStorage(server, storage);
    const singleCopyBytes = storage.storedBytes;
    await server.importCourses(buildCourses(courseCount, { points: 20 }));
    const { pageSizes } = await syncStorage(server, storage);
    await server.importCourses(buildCourses(courseCount, { points: 30 }));

    return { server, storage, singleCopyBytes, pageSizes };
  }

  it('does not start while superseded rows only equal the current ones', async () => {
    expect((await setUpSupersededRows()).pageSizes).toEqual([CATALOG_PAGE_SIZE, 20]);
  });

  it('replaces the pages once superseded rows outnumber the current ones', async () => {
    const { server, storage, singleCopyBytes } = await setUpSupersededRows();
    const { catalog } = await syncStorage(server, storage);

    expect(storage.storedBytes / singleCopyBytes).toBeCloseTo(1);
    expect(await catalog.readDescription(listCourses(catalog)[0]!.id)).toBe(CYRILLIC_DESCRIPTION);
  });

  it('keeps the whole catalog when the new copy is interrupted', async () => {
    const { server, storage } = await setUpSupersededRows();

    await syncStorage(server, storage, 3);
    const { catalog } = await syncStorage(server, storage, 0);

    expect(listCourses(catalog).filter(({ points }) => points === 30)).toHaveLength(courseCount);
  });

  it('resumes an interrupted new copy', async () => {
    const { server, storage } = await setUpSupersededRows();

    await syncStorage(server, storage, 3);

    expect((await syncStorage(server, storage)).pageSizes).toEqual([0, 20]);
  });
});
