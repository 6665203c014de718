import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { useFormPerson, useFormRecord } from '@/data/records/useFormSubject';

import { CreditForm } from './CreditForm';

export function EditCreditScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useFormRecord('credits', id);
  const person = useFormPerson(entry?.personId);

  return entry && person ? (
    <CreditForm key={id} person={person} entry={entry} />
  ) : (
    <NotFoundScreen />
  );
}
