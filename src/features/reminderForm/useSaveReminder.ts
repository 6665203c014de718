import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { usePersonCollection } from '@/data/records/useCollection';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import { useNotifierPermission } from '@/data/reminders/useNotifierPermission';
import type { Reminder } from '@/domain/models';
import { findCourseReminder } from '@/domain/reminders';
import { useServices } from '@/platform/ServicesContext';

import { buildSettings, type ReminderFormValues } from './useReminderForm';

/** Returns a function that saves `reminder`, or a new one, and then asks for permission to notify. */
export function useSaveReminder(
  personId: string,
  reminder: Reminder | undefined,
): (values: ReminderFormValues) => Promise<void> {
  const { t } = useTranslation('reminders');
  const { createId } = useServices();
  const { createRecords, updateRecord } = useRecordWriter();
  const { requestPermission } = useNotifierPermission();
  const reminders = usePersonCollection('reminders', personId).listedRecords;
  const showToast = useToast();

  return async function saveReminder(values) {
    const settings = buildSettings(values, new Date());

    // A person has one reminder for a course, so choosing that course again updates it.
    const existingReminder = reminder ?? findCourseReminder(reminders, settings.courseId);

    if (existingReminder) {
      await updateRecord('reminders', existingReminder, settings);
    } else {
      await createRecords('reminders', [{ id: createId(), personId, ...settings }]);
    }

    if ((await requestPermission()) === 'granted') {
      showToast({ message: t('form.saved') });
    } else {
      showToast({ message: t('form.savedWithoutPermission'), tone: 'neutral' });
    }
  };
}
