import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { COURSE_KINDS } from '@/domain/courses';
import type { CourseFilters } from '@/domain/courseSearch';
import type { Person } from '@/domain/models';

import { createFilterStore, type FilterState } from './filterStore';

interface CatalogFilters extends FilterState {
  filters: CourseFilters;
}

/** The route's `kind` parameter replaces the selection with that kind for the person's specialty. */
export function useCatalogFilters(person: Person | undefined): CatalogFilters {
  // The store belongs to the tab, so the next user of the device starts without filters.
  const [store] = useState(createFilterStore);
  const state = useStore(store);
  const { selection, updateSelection, resetSelection } = state;

  const params = useLocalSearchParams<{ kind?: string }>();
  const linkedKind = COURSE_KINDS.find((kind) => kind === params.kind);

  useEffect(() => {
    if (linkedKind) {
      resetSelection();
      updateSelection({ kinds: [linkedKind], isForPersonSpecialty: true });
      router.setParams({ kind: undefined });
    }
  }, [linkedKind, resetSelection, updateSelection]);

  const requiredSpecialtyId = selection.isForPersonSpecialty ? person?.specialtyId : undefined;
  const filters = useMemo(
    () => ({ ...selection, requiredSpecialtyId }),
    [selection, requiredSpecialtyId],
  );

  return { ...state, filters };
}
