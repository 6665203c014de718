import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { useCollection } from '@/data/records/useCollection';

import { EditPersonForm } from './EditPersonForm';

export function EditPersonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const people = useCollection('people').listedRecords;

  // The form keeps the record that it opened with, so it saves only the fields that the user edits.
  const [person] = useState(() => people.find((candidate) => candidate.id === id));

  return person ? <EditPersonForm person={person} /> : <NotFoundScreen />;
}
