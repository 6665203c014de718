import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { usePersonCollection } from '@/data/records/useCollection';
import { useFormPerson } from '@/data/records/useFormPerson';
import { findCourseReminder } from '@/domain/reminders';

import { ReminderForm } from './ReminderForm';

/** With `courseId`, opens the person's reminder for that course if there is one. */
export function NewReminderScreen(): ReactElement {
  const params = useLocalSearchParams<{ personId?: string; courseId?: string }>();
  const person = useFormPerson(params.personId);
  const reminders = usePersonCollection('reminders', person?.id).listedRecords;
  const [reminder] = useState(() => findCourseReminder(reminders, params.courseId));

  if (!person) {
    return <NotFoundScreen />;
  }

  return <ReminderForm person={person} reminder={reminder} courseId={params.courseId} />;
}
