import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { useCollection } from '@/data/records/useCollection';
import { useFormPerson } from '@/data/records/useFormPerson';
import { useFormRecord } from '@/data/records/useFormRecord';
import type { CreditEntry, Person } from '@/domain/models';
import { mergeSplitGroup } from '@/domain/splitGroups';

import { CreditForm } from './CreditForm';

export function EditCreditScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useFormRecord('credits', id);
  const person = useFormPerson(entry?.personId);

  return entry && person ? (
    <WholeCreditForm key={id} person={person} entry={entry} />
  ) : (
    <NotFoundScreen />
  );
}

/** Any part of a split group opens the whole group, with its total and without the part labels. */
function WholeCreditForm({ person, entry }: { person: Person; entry: CreditEntry }): ReactElement {
  const { listedRecords } = useCollection('credits');
  const [credit] = useState(() => mergeSplitGroup(listedRecords, entry));

  return <CreditForm person={person} entry={credit} />;
}
