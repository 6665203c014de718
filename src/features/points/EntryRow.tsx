import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KIND_APPEARANCE } from '@/components/courseAppearance';
import { SyncBadge } from '@/components/SyncBadge';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListGroupItem } from '@/components/ui/ListGroupItem';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { SyncState } from '@/data/queue/queuedWrite';
import { useFormatters } from '@/lib/format/useFormatters';

import type { EntryItem } from './pointsListItems';

interface EntryRowProps {
  item: EntryItem;
  syncState: SyncState | undefined;
  onPress: () => void;
}

export function EntryRow({ item, syncState, onPress }: EntryRowProps): ReactElement {
  const { t } = useTranslation(['points', 'common', 'sync']);
  const { formatFullDate } = useFormatters();
  const { entry } = item;
  const dateText = formatFullDate(entry.completedOn);
  const isCounted = item.isInCycle && syncState?.status !== 'failed';

  const accessibleName = [
    entry.title,
    t(`common:kind.${entry.kind}`),
    t('common:points', { count: entry.points }),
    dateText,
    entry.certificateUri && t('certificate'),
    syncState && t(`sync:${syncState.status}`),
    !isCounted && t('uncounted.title'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      <ListRow
        title={entry.title}
        aria-label={accessibleName}
        {...KIND_APPEARANCE[entry.kind]}
        onPress={onPress}
        trailing={
          <Text
            variant="section"
            color={isCounted ? 'text' : 'secondary'}
            style={[styles.points, !isCounted && styles.uncounted]}
          >
            {isCounted ? `+${entry.points}` : entry.points}
          </Text>
        }
      >
        <Row wrap>
          <Text variant="caption" color="secondary">
            {dateText}
          </Text>
          {entry.certificateUri ? <IconLabel icon={Paperclip} label={t('certificate')} /> : null}
          <SyncBadge state={syncState} />
        </Row>
      </ListRow>
    </ListGroupItem>
  );
}

const styles = StyleSheet.create({
  points: { fontVariant: ['tabular-nums'] },
  uncounted: { textDecorationLine: 'line-through' },
});
