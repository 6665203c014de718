import { useState } from 'react';

import { useActivePerson } from '@/data/account/useActivePerson';
import type { Person } from '@/domain/models';

import type { CollectionRecords, PersonCollectionName } from './collections';
import { useCollection } from './useCollection';

/** Returns the person that a form was opened for: `personId`, or else whoever was active then. */
export function useFormPerson(personId: string | undefined): Person | undefined {
  const activePerson = useActivePerson();
  const [initialPersonId] = useState(activePerson?.id);
  const formPersonId = personId ?? initialPersonId;

  return useCollection('people').listedRecords.find(({ id }) => id === formPersonId);
}

/** Returns a record as it was when its form opened, which is the baseline of the user's edits. */
export function useFormRecord<Name extends PersonCollectionName>(
  name: Name,
  recordId: string,
): CollectionRecords[Name] | undefined {
  const currentRecord = useCollection(name).listedRecords.find(({ id }) => id === recordId);
  const [record, setRecord] = useState(currentRecord);

  if (currentRecord && record?.id !== recordId) {
    setRecord(currentRecord);
  }

  return record?.id === recordId ? record : undefined;
}
