import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CourseFilters, NO_COURSE_FILTERS } from '@/domain/courseSearch';

export interface FilterSelection extends Omit<CourseFilters, 'requiredSpecialtyId'> {
  /** Follows the active person, so switching person changes the results. */
  isForPersonSpecialty: boolean;
}

export interface FilterState {
  selection: FilterSelection;
  updateSelection: (changes: Partial<FilterSelection>) => void;
  resetSelection: () => void;
}

const EMPTY_SELECTION: FilterSelection = { ...NO_COURSE_FILTERS, isForPersonSpecialty: false };

export function createFilterStore(): StoreApi<FilterState> {
  return createStore<FilterState>((setState) => ({
    selection: EMPTY_SELECTION,
    updateSelection: (changes) =>
      setState(({ selection }) => ({ selection: { ...selection, ...changes } })),
    resetSelection: () => setState({ selection: EMPTY_SELECTION }),
  }));
}
