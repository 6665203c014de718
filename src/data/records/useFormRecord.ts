import { useState } from 'react';

import type { CollectionName } from '@/api/feeds';

import type { CollectionRecords } from './collections';
import { useCollection } from './useCollection';

/** Returns a record as it was when its form opened, which is the baseline of the user's edits. */
export function useFormRecord<Name extends CollectionName>(
  name: Name,
  recordId: string | undefined,
): CollectionRecords[Name] | undefined {
  const currentRecord = useCollection(name).listedRecords.find(({ id }) => id === recordId);
  const [record, setRecord] = useState(currentRecord);

  if (currentRecord && record?.id !== recordId) {
    setRecord(currentRecord);
  }

  return record?.id === recordId ? record : undefined;
}
