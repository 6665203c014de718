import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { useFormPerson } from '@/data/records/useFormPerson';
import { useFormRecord } from '@/data/records/useFormRecord';

import { ReminderForm } from './ReminderForm';

export function EditReminderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const reminder = useFormRecord('reminders', id);
  const person = useFormPerson(reminder?.personId);

  if (!reminder || !person) {
    return <NotFoundScreen />;
  }

  return (
    <ReminderForm person={person} reminder={reminder} courseId={reminder.courseId ?? undefined} />
  );
}
