import { useMemo, useState } from 'react';

import { useSpecialtyName } from '@/data/specialties/useSpecialties';
import type { PersonStatus } from '@/domain/personStatus';
import { filterByText } from '@/domain/textSearch';

import { toggleValue } from './toggleValue';
import type { StaffListItem } from './useStaff';

export interface StaffFilter {
  query: string;
  /** An empty set means every status. */
  statuses: ReadonlySet<PersonStatus>;
  matches: StaffListItem[];
  setQuery: (query: string) => void;
  toggleStatus: (status: PersonStatus) => void;
  resetFilter: () => void;
}

export function useStaffFilter(staff: readonly StaffListItem[]): StaffFilter {
  const getSpecialtyName = useSpecialtyName();
  const [query, setQuery] = useState('');
  const [statuses, setStatuses] = useState<ReadonlySet<PersonStatus>>(new Set());

  const matches = useMemo(() => {
    const statusMatches = staff.filter(({ status }) => statuses.size === 0 || statuses.has(status));

    return filterByText(statusMatches, query, ({ person }) =>
      [
        person.displayLabel,
        getSpecialtyName(person.specialtyId),
        person.department,
        person.employeeNumber,
      ].join(' '),
    );
  }, [staff, statuses, query, getSpecialtyName]);

  return {
    query,
    statuses,
    matches,
    setQuery,
    toggleStatus: (status) => setStatuses((current) => toggleValue(current, status)),
    resetFilter: () => {
      setQuery('');
      setStatuses(new Set());
    },
  };
}
