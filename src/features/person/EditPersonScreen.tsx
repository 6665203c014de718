import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { useFormRecord } from '@/data/records/useFormRecord';

import { EditPersonForm } from './EditPersonForm';

export function EditPersonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useFormRecord('people', id);

  return person ? <EditPersonForm person={person} /> : <NotFoundScreen />;
}
