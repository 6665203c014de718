import { useMemo } from 'react';

import { listReferencedIds } from '@/data/queue/blockedWrites';
import type { SyncState } from '@/data/queue/queuedWrite';
import { useQueuedWrites } from '@/data/queue/useQueuedWrites';
import { useCollection } from '@/data/records/useCollection';
import { useToday } from '@/data/useToday';
import { listStaffByUrgency, type StaffMember } from '@/domain/staff';

export interface StaffListItem extends StaffMember {
  syncState: SyncState | undefined;
  /** True if the server refused to create the profile, so that no record can refer to it. */
  isRejected: boolean;
}

/** Lists everyone, most urgent first. A person is Pending while any of their records is. */
export function useStaff(): StaffListItem[] {
  const { records, listedRecords, syncStates } = useCollection('people');
  const entries = useCollection('credits').records;
  const writes = useQueuedWrites();
  const today = useToday();

  const staff = useMemo(() => {
    // A Failed edit does not count, so the status comes from the accepted record.
    const acceptedPeople = new Map(records.map((person) => [person.id, person]));
    const people = listedRecords.map((person) => acceptedPeople.get(person.id) ?? person);

    return listStaffByUrgency(people, entries, today).map((member) => ({
      ...member,
      isRejected: !acceptedPeople.has(member.person.id),
    }));
  }, [records, listedRecords, entries, today]);

  return useMemo(() => {
    const pendingIds = new Set(
      writes.flatMap(({ operation, failure }) => (failure ? [] : listReferencedIds(operation))),
    );

    function getSyncState(personId: string): SyncState | undefined {
      return (
        syncStates.get(personId) ?? (pendingIds.has(personId) ? { status: 'pending' } : undefined)
      );
    }

    return staff.map((member) => ({ ...member, syncState: getSyncState(member.person.id) }));
  }, [staff, syncStates, writes]);
}
