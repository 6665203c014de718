import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import type { Person } from '@/domain/models';

import { toggleValue } from './toggleValue';
import type { StaffListItem } from './useStaff';

export interface StaffSelection {
  /** Undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Includes the selected people whom the filter hides. */
  selectedPeople: Person[];
  areAllMatchesSelected: boolean;
  togglePerson: (personId: string) => void;
  selectMatches: () => void;
  /** Enters selection mode, or stays in it, with nobody selected. */
  resetSelection: () => void;
  endSelection: () => void;
}

export function useStaffSelection(
  staff: readonly StaffListItem[],
  matches: readonly StaffListItem[],
): StaffSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const matchIds = listSelectablePeople(matches).map(({ id }) => id);
  const endSelection = (): void => setSelectedIds(undefined);

  // Going back ends the selection before it leaves the screen.
  usePreventRemove(selectedIds !== undefined, endSelection);

  return {
    selectedIds,
    selectedPeople: listSelectablePeople(staff).filter(({ id }) => selectedIds?.has(id)),
    areAllMatchesSelected: matchIds.every((id) => selectedIds?.has(id)),
    togglePerson: (personId) => setSelectedIds((ids) => toggleValue(ids, personId)),
    selectMatches: () => setSelectedIds((ids) => new Set([...(ids ?? []), ...matchIds])),
    resetSelection: () => setSelectedIds(new Set()),
    endSelection,
  };
}

function listSelectablePeople(staff: readonly StaffListItem[]): Person[] {
  return staff.filter(({ isRejected }) => !isRejected).map(({ person }) => person);
}
