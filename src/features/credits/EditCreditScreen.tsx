import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { useFormPerson } from '@/data/records/useFormPerson';
import { useFormRecord } from '@/data/records/useFormRecord';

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
