import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CourseRow } from '@/components/CourseRow';
import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useCatalog } from '@/data/catalog/useCatalog';
import type { QueuedWrite } from '@/data/queue/queuedWrite';
import type { PlanItemStatus } from '@/domain/models';
import { isOpenStatus } from '@/domain/planItems';
import type { CycleProgress } from '@/domain/progress';
import type { Tone } from '@/lib/theme/palettes';

import { CountedYearBadge } from './CountedYearBadge';
import { useCompleteCourse } from './useCompleteCourse';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import type { PlanRow } from './usePlanRows';

const STATUS_TONES: Record<PlanItemStatus, Tone> = {
  planned: 'primary',
  inProgress: 'event',
  done: 'success',
  dropped: 'neutral',
};

interface PlanItemRowProps {
  row: PlanRow;
  progress: CycleProgress;
  dragHandle?: ReactNode;
  onPress: () => void;
}

export function PlanItemRow(props: PlanItemRowProps): ReactElement {
  const { syncState, entry } = props.row;

  function getEditAction({ operation }: QueuedWrite): (() => void) | undefined {
    const savesEntry = operation.type === 'put' && operation.collection === 'credits';

    return entry && savesEntry ? () => router.navigate(`/credit/${entry.id}`) : undefined;
  }

  return (
    <Column gap="sm">
      <PlanItemCard {...props} />
      {syncState?.status === 'failed' && (
        <FailedWriteNotice write={syncState.write} onEdit={getEditAction(syncState.write)} />
      )}
    </Column>
  );
}

function PlanItemCard({ row, progress, dragHandle, onPress }: PlanItemRowProps): ReactElement {
  const { item, course, status, syncState } = row;
  const { t } = useTranslation('plan');
  const { isLoaded } = useCatalog();
  const completeCourse = useCompleteCourse(item.personId);
  const isNarrow = useIsNarrowLayout();

  const badges = (
    <>
      <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
      <SyncBadge state={syncState} />
    </>
  );

  if (!isLoaded) {
    return <SkeletonList rowCount={1} />;
  }

  if (!course) {
    return (
      <Card variant="flush">
        <ListRow
          icon={CloudDownload}
          tone="neutral"
          title={t('items.notDownloaded')}
          control={dragHandle}
          onPress={onPress}
        >
          <Row wrap>{badges}</Row>
        </ListRow>
      </Card>
    );
  }

  // In a narrow layout the title needs the button's width; the item's sheet has the same action.
  const controls = (
    <View style={styles.controls}>
      {isOpenStatus(status) && !(isNarrow && dragHandle) && (
        <IconButton
          icon={Check}
          variant="neutral"
          label={t('items.markDoneLabel', { title: course.title })}
          onPress={() => completeCourse(course)}
        />
      )}
      {dragHandle}
    </View>
  );

  return (
    <CourseRow isCompact course={course} control={controls} onPress={onPress}>
      {badges}
      {isOpenStatus(status) && <CountedYearBadge course={course} progress={progress} />}
    </CourseRow>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', alignItems: 'center' } });
