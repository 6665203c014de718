import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { useFormPerson } from '@/data/records/useFormPerson';
import { useFormRecord } from '@/data/records/useFormRecord';

import { EducationForm } from './EducationForm';

export function EditEducationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useFormRecord('education', id);
  const person = useFormPerson(record?.personId);

  return record && person ? (
    <EducationForm key={id} person={person} record={record} />
  ) : (
    <NotFoundScreen />
  );
}
