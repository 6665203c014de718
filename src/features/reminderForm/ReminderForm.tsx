import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { NotificationsOffBanner } from '@/components/reminders/NotificationsOffBanner';
import { Button } from '@/components/ui/Button';
import { useFormExit } from '@/components/ui/form/useFormExit';
import { FormScreen } from '@/components/ui/FormScreen';
import type { Deletion } from '@/components/useDeletionRequest';
import { useFormSave } from '@/components/useFormSave';
import { canSaveRecord } from '@/data/queue/queuedWrite';
import { useSyncState } from '@/data/records/useCollection';
import { useNotifierPermission } from '@/data/reminders/useNotifierPermission';
import { useReminderContext } from '@/data/reminders/useReminderContext';
import { useCurrentMinute } from '@/data/useCurrentMinute';
import type { Person, Reminder } from '@/domain/models';
import { forecastReminder, isStoppedByCourse } from '@/domain/reminderForecast';

import { CourseField } from './CourseField';
import { NextTimeSummary } from './NextTimeSummary';
import { NotificationPreview } from './NotificationPreview';
import { TimingFields } from './TimingFields';
import { TypePicker } from './TypePicker';
import { buildSettings, isFormComplete, useReminderForm } from './useReminderForm';
import { useSaveReminder } from './useSaveReminder';

const PREVIEW_OCCURRENCE_COUNT = 4;

interface ReminderFormProps {
  person: Person;
  /** The reminder to edit, as it was when the screen opened. */
  reminder: Reminder | undefined;
  /** Fixes the type and the course. */
  courseId: string | undefined;
}

export function ReminderForm({ person, reminder, courseId }: ReminderFormProps): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const { permission } = useNotifierPermission();
  const syncState = useSyncState('reminders', reminder?.id);
  const form = useReminderForm(reminder, courseId);
  const { closeForm } = useFormExit(form.formState.isDirty, '/settings');
  const { isSaving, errorMessage, attemptSave } = useFormSave();
  const saveReminder = useSaveReminder(person.id, reminder);
  const submitForm = form.handleSubmit((values) =>
    attemptSave(() => saveReminder(values).then(closeForm)),
  );

  const values = useWatch({ control: form.control, compute: (currentValues) => currentValues });
  const context = useReminderContext(person, values.courseId);
  const now = useCurrentMinute();
  const forecast = isFormComplete(values)
    ? forecastReminder(buildSettings(values, now), context, now, PREVIEW_OCCURRENCE_COUNT)
    : undefined;

  const isTypeFixed = reminder !== undefined || courseId !== undefined;
  const saveLabel = reminder?.enabled ? t('common:actions.save') : t('form.saveAndEnable');

  const deletion: Deletion | undefined = reminder && {
    collection: 'reminders',
    id: reminder.id,
    title: t('deletion.title'),
    message: t('deletion.message'),
    successMessage: t('deletion.done'),
  };

  return (
    <FormScreen
      title={isTypeFixed ? t(`types.${values.type}`) : t('form.newTitle')}
      subtitle={t('common:forPerson', { name: person.displayLabel })}
      fallbackHref="/settings"
      actions={
        deletion && (
          <DeleteButton label={t('deletion.action')} deletion={deletion} onDeleted={closeForm} />
        )
      }
      error={errorMessage}
      footer={
        <>
          <NextTimeSummary forecast={forecast} />
          <Button
            label={reminder ? saveLabel : t('form.create')}
            isDisabled={!canSaveRecord(syncState) || (forecast && isStoppedByCourse(forecast))}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </>
      }
    >
      {syncState?.status === 'failed' && (
        <FailedWriteNotice isInForm write={syncState.write} onDiscarded={closeForm} />
      )}
      {permission === 'denied' && <NotificationsOffBanner />}
      {!isTypeFixed && <TypePicker form={form} />}
      {values.type === 'upcomingCourse' ? (
        <CourseField
          form={form}
          personId={person.id}
          isFixed={isTypeFixed}
          isDropped={forecast?.inactiveReason === 'courseDropped'}
        />
      ) : (
        <TimingFields form={form} />
      )}
      {forecast && <NotificationPreview person={person} occurrences={forecast.occurrences} />}
    </FormScreen>
  );
}
