import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { useCollection } from '@/data/records/useCollection';

import { ReminderForm } from './ReminderForm';

export function EditReminderScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  const reminders = useCollection('reminders').listedRecords;
  const [reminder] = useState(() => reminders.find(({ id }) => id === params.id));
  const person = useCollection('people').listedRecords.find(({ id }) => id === reminder?.personId);

  if (!reminder || !person) {
    return <NotFoundScreen />;
  }

  return (
    <ReminderForm person={person} reminder={reminder} courseId={reminder.courseId ?? undefined} />
  );
}
