import { useState } from 'react';

import { useActivePerson } from '@/data/account/useActivePerson';
import type { Person } from '@/domain/models';

import { useCollection } from './useCollection';

/** Returns the person that a form was opened for: `personId`, or else whoever was active then. */
export function useFormPerson(personId: string | undefined): Person | undefined {
  const activePerson = useActivePerson();
  const [initialPersonId] = useState(activePerson?.id);
  const formPersonId = personId ?? initialPersonId;

  return useCollection('people').listedRecords.find(({ id }) => id === formPersonId);
}
