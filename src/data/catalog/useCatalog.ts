import { useStore } from 'zustand';

import { useAccountScope } from '@/data/account/AccountScopeContext';
import type { SyncSchedulerState } from '@/data/sync/syncScheduler';
import type { CourseSummary } from '@/domain/courses';

import type { CatalogState } from './catalog';

export interface CatalogSync extends SyncSchedulerState {
  requestSync: () => Promise<void>;
}

export function useCatalog(): CatalogState {
  return useStore(useAccountScope().catalog.store);
}

/** Returns undefined while the course is not on the device; see `CatalogState.isComplete`. */
export function useCourse(id: string | null | undefined): CourseSummary | undefined {
  const { store } = useAccountScope().catalog;

  return useStore(store, ({ index }) => (id ? index.coursesById.get(id) : undefined));
}

export function useCatalogSync(): CatalogSync {
  const { store, requestSync } = useAccountScope().catalog.syncScheduler;

  return { ...useStore(store), requestSync };
}
