import type { FeedPages } from '@/api/feeds';
import {
  type CourseIndex,
  createCourseIndex,
  type IndexedCourse,
  toIndexedCourse,
  updateCourseIndex,
} from '@/domain/courseIndex';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

// Change the version with the stored fields or the search normalization, to force a new download.
const MANIFEST_KEY = 'manifest:v1';

export interface StoredCourse extends IndexedCourse {
  /** Identifies the stored page that holds the description. */
  pageKey: string;
}

export interface StoredPage {
  courses: StoredCourse[];
  deletedIds: string[];
}

/** The feed pages of one download and of its later changes, in feed order. */
export interface CatalogCopy {
  generation: number;
  pageCount: number;
  /** Includes the rows that later pages supersede. */
  rowCount: number;
  cursor: string;
  /** The server's course count when the download began. */
  totalCount?: number;
  /** When the download last reached the end of the feed, in ISO 8601. */
  syncedAt?: string;
}

/** A page is part of the catalog only once the saved manifest counts it. */
export interface CatalogManifest {
  currentCopy: CatalogCopy;
  /** The unfinished download that will replace `currentCopy`. */
  nextCopy?: CatalogCopy;
}

export function createEmptyCopy(generation: number): CatalogCopy {
  return { generation, pageCount: 0, rowCount: 0, cursor: '' };
}

export async function readManifest(storage: KeyValueStorage): Promise<CatalogManifest | undefined> {
  const json = await storage.getItem(MANIFEST_KEY);

  return json === null ? undefined : (JSON.parse(json) as CatalogManifest);
}

export function saveManifest(storage: KeyValueStorage, manifest: CatalogManifest): Promise<void> {
  return storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
}

/** Stores `feedPage` after the last page of `copy`. */
export async function savePage(
  storage: KeyValueStorage,
  copy: CatalogCopy,
  { items, deletedIds }: FeedPages['courses'],
): Promise<StoredPage> {
  const pageKey = buildPageKey(copy, copy.pageCount);
  const descriptions = Object.fromEntries(items.map(({ id, description }) => [id, description]));

  await storage.setItem(`${pageKey}:descriptions`, JSON.stringify(descriptions));

  const courses = items.map((course) => ({ ...toIndexedCourse(course), pageKey }));
  const page: StoredPage = { courses, deletedIds };

  await storage.setItem(`${pageKey}:courses`, JSON.stringify(page));

  return page;
}

/** Reads one page at a time, so that other tasks run between pages. */
export async function readCourseIndex(
  storage: KeyValueStorage,
  copy: CatalogCopy,
): Promise<CourseIndex<StoredCourse>> {
  const index = createCourseIndex<StoredCourse>();

  for (let pageIndex = 0; pageIndex < copy.pageCount; pageIndex += 1) {
    const page = await readJson<StoredPage>(storage, `${buildPageKey(copy, pageIndex)}:courses`);

    updateCourseIndex(index, page.courses, page.deletedIds);
  }

  return index;
}

export async function readDescription(
  storage: KeyValueStorage,
  { id, pageKey }: StoredCourse,
): Promise<string> {
  const descriptions = await readJson<Record<string, string>>(storage, `${pageKey}:descriptions`);

  return descriptions[id] ?? '';
}

/** Removes every stored value that `manifest` does not refer to. */
export async function removeUnusedPages(
  storage: KeyValueStorage,
  { currentCopy, nextCopy = currentCopy }: CatalogManifest,
): Promise<void> {
  const usedPrefixes = [MANIFEST_KEY, `${currentCopy.generation}:`, `${nextCopy.generation}:`];
  const keys = await storage.listKeys();

  await storage.removeItems(
    keys.filter((key) => !usedPrefixes.some((prefix) => key.startsWith(prefix))),
  );
}

function buildPageKey(copy: CatalogCopy, pageIndex: number): string {
  return `${copy.generation}:${pageIndex}`;
}

async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value> {
  const json = await storage.getItem(key);

  if (json === null) {
    throw new Error(`catalog key "${key}" is missing from storage`);
  }

  return JSON.parse(json) as Value;
}
