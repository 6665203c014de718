import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { SyncBadge } from '@/components/SyncBadge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getSyncState, type QueuedWrite } from '@/data/queue/queuedWrite';
import { useFormatters } from '@/lib/format/useFormatters';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { useWriteDescription } from './useWriteDescription';

interface QueuedWriteRowProps {
  write: QueuedWrite;
  isBlocked: boolean;
}

export function QueuedWriteRow({ write, isBlocked }: QueuedWriteRowProps): ReactElement {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormatters();
  const { icon, title, action, personName, editHref } = useWriteDescription(write);
  const styles = useStyles();
  const subtitle = [action, personName].filter(Boolean).join(' · ');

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
        <View style={styles.notice}>
          <FailedWriteNotice
            write={write}
            onEdit={editHref ? () => router.navigate(editHref) : undefined}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { padding: spacing.md, paddingTop: 0 },
}));
