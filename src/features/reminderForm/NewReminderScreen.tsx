import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { useActivePerson } from '@/data/account/useActivePerson';
import { useCollection, usePersonCollection } from '@/data/records/useCollection';
import { findCourseReminder } from '@/domain/reminders';

import { ReminderForm } from './ReminderForm';

/** With `courseId`, opens the person's reminder for that course if there is one. */
export function NewReminderScreen(): ReactElement {
  const params = useLocalSearchParams<{ personId?: string; courseId?: string }>();
  const activePerson = useActivePerson();
  const [personId] = useState(params.personId ?? activePerson?.id);
  const person = useCollection('people').listedRecords.find(({ id }) => id === personId);
  const reminders = usePersonCollection('reminders', personId).listedRecords;
  const [reminder] = useState(() => findCourseReminder(reminders, params.courseId));

  if (!person) {
    return <NotFoundScreen />;
  }

  return <ReminderForm person={person} reminder={reminder} courseId={params.courseId} />;
}
