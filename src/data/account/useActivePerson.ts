import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useCollection } from '@/data/records/useCollection';
import type { Person } from '@/domain/models';

import { useAccountScope } from './AccountScopeContext';
import { useAccount } from './useAccount';

/** Returns the person whom screens act on, or undefined when the account has none. */
export function useActivePerson(): Person | undefined {
  const selectedId = useStore(useAccountScope().selectionStore, (state) => state.personId);
  const selectPerson = useSelectPerson();
  const people = useCollection('people').records;

  // A user who has become a consultant may still have cached people.
  const isConsultant = useAccount().role === 'consultant';
  const person = isConsultant
    ? undefined
    : (people.find(({ id }) => id === selectedId) ?? people[0]);

  // The default is stored too, so that a later change of the list's order cannot switch the person.
  useEffect(() => {
    if (person && selectedId === undefined) {
      selectPerson(person.id);
    }
  }, [person, selectedId, selectPerson]);

  return person;
}

export function useSelectPerson(): (personId: string) => void {
  const { selectionStore } = useAccountScope();

  return useCallback((personId) => selectionStore.setState({ personId }), [selectionStore]);
}
