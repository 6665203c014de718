import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { SyncBadge } from '@/components/SyncBadge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { RowNotice } from '@/components/ui/RowNotice';
import { Text } from '@/components/ui/Text';
import { getSyncState, type QueuedWrite } from '@/data/queue/queuedWrite';
import { joinDetails } from '@/lib/format/joinDetails';
import { useFormatters } from '@/lib/format/useFormatters';

import { useWriteDescription } from './useWriteDescription';

interface QueuedWriteRowProps {
  write: QueuedWrite;
  isBlocked: boolean;
}

export function QueuedWriteRow({ write, isBlocked }: QueuedWriteRowProps): ReactElement {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormatters();
  const { icon, title, action, personName, editHref } = useWriteDescription(write);
  const subtitle = joinDetails([action, personName]);

  return (
    <Card variant="flush">
      <ListRow icon={icon} title={title} subtitle={subtitle}>
        <Row wrap>
          <Text variant="caption" color="secondary">
            {formatDateTime(write.createdAt)}
          </Text>
          <SyncBadge state={getSyncState(write)} />
          {isBlocked && (
            <Text variant="caption" color="secondary">
              {t('waitsForFailed')}
            </Text>
          )}
        </Row>
      </ListRow>
      {write.failure && (
        <RowNotice>
          <FailedWriteNotice
            write={write}
            onEdit={editHref ? () => router.navigate(editHref) : undefined}
          />
        </RowNotice>
      )}
    </Card>
  );
}
