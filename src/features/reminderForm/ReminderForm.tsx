import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { NotificationsOffBanner } from '@/components/reminders/NotificationsOffBanner';
import { Button } from '@/components/ui/Button';
import { useDiscardGuard } from '@/components/ui/form/useDiscardGuard';
import { FormScreen } from '@/components/ui/FormScreen';
import { useGoBack } from '@/components/ui/useGoBack';
import { canSaveRecord } from '@/data/queue/queuedWrite';
import { useCollection } from '@/data/records/useCollection';
import { useNotifierPermission } from '@/data/reminders/useNotifierPermission';
import { useReminderContext } from '@/data/reminders/useReminderContext';
import { useCurrentMinute } from '@/data/useCurrentMinute';
import type { Person, Reminder } from '@/domain/models';
import { forecastReminder, isStoppedByCourse } from '@/domain/reminderForecast';

import { CourseField } from './CourseField';
import { DeleteReminderButton } from './DeleteReminderButton';
import { NextTimeSummary } from './NextTimeSummary';
import { NotificationPreview } from './NotificationPreview';
import { TimingFields } from './TimingFields';
import { TypePicker } from './TypePicker';
import { buildSettings, isFormComplete, useReminderForm } from './useReminderForm';
import { useReminderSubmit } from './useReminderSubmit';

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
  const syncState = useCollection('reminders').syncStates.get(reminder?.id ?? '');
  const form = useReminderForm(reminder, courseId);
  const { errors, isDirty, isSubmitting } = form.formState;
  const disableGuard = useDiscardGuard(isDirty);
  const goBack = useGoBack('/settings');
  const submitForm = useReminderSubmit({ form, personId: person.id, reminder, onSaved: closeForm });

  const values = useWatch({ control: form.control, compute: (currentValues) => currentValues });
  const context = useReminderContext(person, values.courseId);
  const now = useCurrentMinute();
  const forecast = isFormComplete(values)
    ? forecastReminder(buildSettings(values, now), context, now, PREVIEW_OCCURRENCE_COUNT)
    : undefined;

  const isTypeFixed = reminder !== undefined || courseId !== undefined;
  const saveLabel = reminder?.enabled ? t('common:actions.save') : t('form.saveAndEnable');

  function closeForm(): void {
    disableGuard();
    goBack();
  }

  return (
    <FormScreen
      title={isTypeFixed ? t(`types.${values.type}`) : t('form.newTitle')}
      subtitle={t('form.forPerson', { name: person.displayLabel })}
      fallbackHref="/settings"
      actions={reminder && <DeleteReminderButton reminderId={reminder.id} onDeleted={closeForm} />}
      error={errors.root?.message}
      footer={
        <>
          <NextTimeSummary forecast={forecast} />
          <Button
            label={reminder ? saveLabel : t('form.create')}
            isDisabled={!canSaveRecord(syncState) || (forecast && isStoppedByCourse(forecast))}
            isLoading={isSubmitting}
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
