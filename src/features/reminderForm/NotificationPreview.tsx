import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Field } from '@/components/ui/Field';
import { PentadMark } from '@/components/ui/PentadMark';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { buildNotification } from '@/data/reminders/notificationContent';
import { useContentOptions } from '@/data/reminders/useContentOptions';
import type { Person } from '@/domain/models';
import type { ReminderOccurrence } from '@/domain/reminderForecast';
import { useFormatters } from '@/lib/format/useFormatters';

interface NotificationPreviewProps {
  person: Person;
  occurrences: readonly ReminderOccurrence[];
}

/** Shows the next notification as it will read, and the next few times. */
export function NotificationPreview({
  person,
  occurrences,
}: NotificationPreviewProps): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { formatDate, formatTime } = useFormatters();
  const options = useContentOptions();
  const [next] = occurrences;

  if (!next) {
    return null;
  }

  const { title, body, firesAt } = buildNotification(next, person, options);
  const dates = occurrences.map((occurrence) => formatDate(occurrence.firesAt));
  const formatFiringTime = new Set(dates).size === dates.length ? formatDate : formatTime;
  const times = occurrences.map((occurrence) => formatFiringTime(occurrence.firesAt)).join(', ');

  return (
    <Field
      label={t('form.preview')}
      hint={occurrences.length > 1 ? t('form.upcoming', { times }) : undefined}
    >
      <Card>
        <Row gap="md" align="flex-start">
          <Tile size={40}>
            <PentadMark size={26} />
          </Tile>
          <Column flex={1}>
            <Row align="flex-start">
              <Column flex={1}>
                <Text variant="rowTitle">{title}</Text>
              </Column>
              <Text variant="caption" color="secondary">
                {formatTime(firesAt)}
              </Text>
            </Row>
            <Text variant="caption" color="secondary" numberOfLines={4}>
              {body}
            </Text>
          </Column>
        </Row>
      </Card>
    </Field>
  );
}
