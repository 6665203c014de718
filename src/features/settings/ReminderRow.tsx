import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { REMINDER_APPEARANCE } from '@/components/reminders/reminderAppearance';
import { useReminderLabels } from '@/components/reminders/useReminderLabels';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Row';
import { RowNotice } from '@/components/ui/RowNotice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useErrorToast } from '@/components/useErrorToast';
import type { SyncState } from '@/data/queue/queuedWrite';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import { useNotifierPermission } from '@/data/reminders/useNotifierPermission';
import { useReminderContext } from '@/data/reminders/useReminderContext';
import { useCurrentMinute } from '@/data/useCurrentMinute';
import type { CourseSummary } from '@/domain/courses';
import type { Person, Reminder } from '@/domain/models';
import { forecastReminder, isSwitchedOn } from '@/domain/reminderForecast';
import { getReminderTiming, getRuleOnEnable, isIntradayPreset } from '@/domain/reminderPresets';
import { useFormatters } from '@/lib/format/useFormatters';

interface ReminderRowProps {
  reminder: Reminder;
  person: Person;
  syncState: SyncState | undefined;
}

export function ReminderRow({ reminder, person, syncState }: ReminderRowProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { formatForecast } = useReminderLabels();
  const { permission } = useNotifierPermission();
  const setEnabled = useReminderSwitch(reminder);
  const context = useReminderContext(person, reminder.courseId);
  const subtitle = useSubtitle(reminder, context.course);
  const forecast = forecastReminder(reminder, context, useCurrentMinute(), 1);

  const { icon, tone } = REMINDER_APPEARANCE[reminder.type];
  const isActive = forecast.inactiveReason === undefined;
  const isBlocked = isActive && permission !== undefined && permission !== 'granted';
  const willFire = isActive && !isBlocked;

  function openForm(): void {
    router.navigate(`/reminder/${reminder.id}`);
  }

  return (
    <View>
      <SwitchRow
        icon={icon}
        tone={isActive ? tone : 'neutral'}
        title={context.course?.title ?? t(`types.${reminder.type}`)}
        subtitle={subtitle}
        value={isSwitchedOn(forecast)}
        onChange={setEnabled}
        onPress={openForm}
      >
        <Row wrap>
          {syncState?.status !== 'failed' && (
            <IconLabel
              icon={willFire ? Bell : BellOff}
              color={willFire ? 'primary' : 'secondary'}
              label={formatForecast(forecast)}
            />
          )}
          {isBlocked && <Badge tone="warning" label={t('permission.offBadge')} />}
          <SyncBadge state={syncState} />
        </Row>
      </SwitchRow>
      {syncState?.status === 'failed' && (
        <RowNotice>
          <FailedWriteNotice write={syncState.write} onEdit={openForm} />
        </RowNotice>
      )}
    </View>
  );
}

function useSubtitle(reminder: Reminder, course: CourseSummary | undefined): string | undefined {
  const { t } = useTranslation('reminders');
  const { formatDate } = useFormatters();
  const { formatPreset } = useReminderLabels();
  const { preset, time } = getReminderTiming(reminder);
  const repeat = formatPreset(preset);

  if (reminder.type === 'upcomingCourse') {
    return course && t('courseStart', { date: formatDate(course.startDate) });
  }

  return isIntradayPreset(preset) ? repeat : t('repeatAt', { repeat, time });
}

function useReminderSwitch(reminder: Reminder): (enabled: boolean) => Promise<void> {
  const { updateRecord } = useRecordWriter();
  const { requestPermission } = useNotifierPermission();
  const showErrorToast = useErrorToast();

  return async function setEnabled(enabled) {
    const rule = enabled ? getRuleOnEnable(reminder, new Date()) : reminder.rule;

    try {
      await updateRecord('reminders', reminder, { enabled, rule });

      if (enabled) {
        await requestPermission();
      }
    } catch (error) {
      showErrorToast(error);
    }
  };
}
