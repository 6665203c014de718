import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HttpClient } from '@/api/httpClient';
import { clearStorage, createScopedStorage } from '@/data/storage/scopedStorage';
import { createSyncScheduler, type SyncScheduler } from '@/data/sync/syncScheduler';
import { type CourseIndex, createCourseIndex, updateCourseIndex } from '@/domain/courseIndex';
import type { CourseSummary } from '@/domain/courses';
import { logError } from '@/lib/logError';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

import {
  type CatalogManifest,
  createEmptyCopy,
  readCourseIndex,
  readDescription,
  readManifest,
  removeUnusedPages,
  saveManifest,
  type StoredCourse,
} from './catalogStorage';
import { downloadPages } from './downloadPages';

export interface CatalogState {
  /** A new object after each change of the courses. Its maps are reused, so do not compare them. */
  index: CourseIndex<StoredCourse>;
  /** True once the stored pages are in `index`. Loading needs no network. */
  isLoaded: boolean;
  /** True once a download has reached the end of the feed. Until then a course may be missing. */
  isComplete: boolean;
  /** The number of courses that the first download will hold. */
  totalCount?: number;
  /** The time of the last complete sync, in ISO 8601. */
  syncedAt?: string;
}

export interface Catalog {
  store: StoreApi<CatalogState>;
  /** The first run loads the stored pages, and every run downloads the changes. */
  syncScheduler: SyncScheduler;
  /** Finds archived courses too. */
  getCourse: (id: string) => CourseSummary | undefined;
  /** Reads from device storage. An unknown course has an empty description. */
  readDescription: (id: string) => Promise<string>;
}

interface CatalogDependencies {
  http: HttpClient;
  cacheStorage: KeyValueStorage;
  signal: AbortSignal;
}

export function createCatalog({ http, cacheStorage, signal }: CatalogDependencies): Catalog {
  const storage = createScopedStorage(cacheStorage, 'catalog:');
  const store = createStore<CatalogState>(() => ({
    index: createCourseIndex(),
    isLoaded: false,
    isComplete: false,
  }));
  const syncScheduler = createSyncScheduler(syncCatalog, signal);
  let manifest: CatalogManifest = { currentCopy: createEmptyCopy(0) };

  function publishIndex(index: CourseIndex<StoredCourse>): void {
    const { totalCount, syncedAt } = manifest.currentCopy;

    store.setState({ index, isLoaded: true, isComplete: Boolean(syncedAt), totalCount, syncedAt });
  }

  async function commitManifest(newManifest: CatalogManifest): Promise<void> {
    await saveManifest(storage, newManifest);
    manifest = newManifest;
  }

  async function loadStoredPages(): Promise<void> {
    let { index } = store.getState();

    try {
      const storedManifest = (await readManifest(storage)) ?? manifest;

      index = await readCourseIndex(storage, storedManifest.currentCopy);
      manifest = storedManifest;
    } catch (error) {
      // The download that follows replaces an unreadable copy.
      logError(error);
      await clearStorage(storage);
    }

    publishIndex(index);
    await removeUnusedPages(storage, manifest);
  }

  async function downloadChanges(): Promise<void> {
    await downloadPages(http, storage, manifest.currentCopy, async (currentCopy, page) => {
      await commitManifest({ ...manifest, currentCopy });

      const { index } = store.getState();

      if (page) {
        updateCourseIndex(index, page.courses, page.deletedIds);
      }

      publishIndex(page ? { ...index } : index);

      // A resumed download can take minutes, during which the previous failure no longer applies.
      syncScheduler.store.setState({ error: undefined });
    });
  }

  // The current copy stays in use until the new one is whole.
  async function replaceCurrentCopy(): Promise<void> {
    const startCopy = manifest.nextCopy ?? createEmptyCopy(manifest.currentCopy.generation + 1);
    const currentCopy = await downloadPages(http, storage, startCopy, (nextCopy) =>
      commitManifest({ ...manifest, nextCopy }),
    );
    const index = await readCourseIndex(storage, currentCopy);

    await commitManifest({ currentCopy });
    publishIndex(index);
    await removeUnusedPages(storage, manifest);
  }

  async function syncCatalog(): Promise<void> {
    if (!store.getState().isLoaded) {
      await loadStoredPages();
    }

    await downloadChanges();

    const courseCount = store.getState().index.coursesById.size;
    const supersededRowCount = manifest.currentCopy.rowCount - courseCount;

    if (supersededRowCount > courseCount) {
      await replaceCurrentCopy();
    }
  }

  function getCourse(id: string): StoredCourse | undefined {
    return store.getState().index.coursesById.get(id);
  }

  return {
    store,
    syncScheduler,
    getCourse,
    readDescription: async (id) => {
      const course = getCourse(id);

      return course ? readDescription(storage, course) : '';
    },
  };
}
