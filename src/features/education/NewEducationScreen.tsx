import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { useFormPerson } from '@/data/records/useFormPerson';

import { EducationForm } from './EducationForm';

export function NewEducationScreen(): ReactElement {
  const person = useFormPerson(useLocalSearchParams<{ personId?: string }>().personId);

  return person ? <EducationForm key={person.id} person={person} /> : <NotFoundScreen />;
}
