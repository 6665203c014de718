import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderLabels } from '@/components/reminders/useReminderLabels';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ReminderForecast } from '@/domain/reminderForecast';

/** `forecast` is undefined while the form is incomplete. */
export function NextTimeSummary({
  forecast,
}: {
  forecast: ReminderForecast | undefined;
}): ReactElement {
  const { t } = useTranslation('reminders');
  const { formatForecast } = useReminderLabels();

  return (
    <Row wrap accessible aria-live="polite" justify="space-between">
      {forecast?.inactiveReason ? (
        <IconLabel icon={BellOff} color="warning" label={formatForecast(forecast)} />
      ) : (
        <>
          <IconLabel icon={BellRing} label={t('form.next')} />
          <Text variant="rowTitle" color={forecast ? 'text' : 'secondary'}>
            {forecast ? formatForecast(forecast) : t('form.incomplete')}
          </Text>
        </>
      )}
    </Row>
  );
}
