import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { useErrorMessage } from '@/components/useErrorMessage';
import { usePersonCollection } from '@/data/records/useCollection';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import { useNotifierPermission } from '@/data/reminders/useNotifierPermission';
import type { Reminder } from '@/domain/models';
import type { ReminderSettings } from '@/domain/reminderForecast';
import { findCourseReminder } from '@/domain/reminders';
import { useServices } from '@/platform/ServicesContext';

import { buildSettings, type ReminderFormApi } from './useReminderForm';

interface SubmitOptions {
  form: ReminderFormApi;
  personId: string;
  reminder: Reminder | undefined;
  onSaved: () => void;
}

/** Returns a function that validates the form, saves the reminder and then asks for permission. */
export function useReminderSubmit({
  form,
  personId,
  reminder,
  onSaved,
}: SubmitOptions): () => Promise<void> {
  const { t } = useTranslation('reminders');
  const { createId } = useServices();
  const { createRecords, updateRecord } = useRecordWriter();
  const { requestPermission } = useNotifierPermission();
  const reminders = usePersonCollection('reminders', personId).listedRecords;
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const hasSubmittedRef = useRef(false);

  function saveReminder(settings: ReminderSettings): Promise<void> {
    // A person has one reminder for a course, so choosing that course again updates it.
    const existing = reminder ?? findCourseReminder(reminders, settings.courseId);

    return existing
      ? updateRecord('reminders', existing, settings)
      : createRecords('reminders', [{ id: createId(), personId, ...settings }]);
  }

  async function submitSettings(settings: ReminderSettings): Promise<void> {
    // The button is enabled again while the screen slides away.
    if (hasSubmittedRef.current) {
      return;
    }

    hasSubmittedRef.current = true;

    try {
      await saveReminder(settings);
    } catch (error) {
      hasSubmittedRef.current = false;
      form.setError('root', { message: getErrorMessage(error) });

      return;
    }

    if ((await requestPermission()) === 'granted') {
      showToast({ message: t('form.saved') });
    } else {
      showToast({ message: t('form.savedWithoutPermission'), tone: 'neutral' });
    }

    onSaved();
  }

  return () => form.handleSubmit((values) => submitSettings(buildSettings(values, new Date())))();
}
