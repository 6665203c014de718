import { router } from 'expo-router';
import { type ReactElement, type ReactNode, startTransition, useOptimistic, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { Column } from '@/components/ui/Column';
import { Disclosure } from '@/components/ui/Disclosure';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useBottomInsets } from '@/components/ui/useBottomInsets';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { useSheet } from '@/components/ui/useSheet';
import { useErrorToast } from '@/components/useErrorToast';
import { useCatalogRefresh } from '@/data/catalog/useCatalogRefresh';
import { usePlanActions } from '@/data/plan/usePlanActions';
import type { CycleProgress } from '@/domain/progress';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { createListGesture, DragHandle } from './DragHandle';
import { NoPlanItems } from './NoPlanItems';
import { PlanItemRow } from './PlanItemRow';
import { PlanItemSheet } from './PlanItemSheet';
import { type PlanRow, usePlanRows } from './usePlanRows';

const CELL_ANIMATIONS = { opacity: 1 };

interface PlanListProps {
  personId: string;
  progress: CycleProgress;
  /** Content that scrolls above and below the plan items. */
  header: ReactNode;
  footer: ReactNode;
}

export function PlanList({ personId, progress, header, footer }: PlanListProps): ReactElement {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const scrollProps = useScrollProps(useCatalogRefresh());
  const { tabBarInset } = useBottomInsets();
  const { moveItem } = usePlanActions();
  const showErrorToast = useErrorToast();
  const sheet = useSheet();
  const [selectedItemId, setSelectedItemId] = useState<string>();
  const [listGesture] = useState(createListGesture);

  const period = progress.currentYear ?? progress;
  const { currentRows, historyRows } = usePlanRows(personId, period.startDate);
  const selectedRow = [...currentRows, ...historyRows].find(
    (row) => row.item.id === selectedItemId,
  );

  // A released row must keep its new index while the write is being stored.
  const [rows, setOptimisticRows] = useOptimistic(currentRows);

  function moveRow(fromIndex: number, toIndex: number): void {
    const items = rows.map((row) => row.item);

    startTransition(async () => {
      setOptimisticRows(reorderItems(rows, fromIndex, toIndex));
      await moveItem(items, fromIndex, toIndex).catch(showErrorToast);
    });
  }

  function renderRow(row: PlanRow, dragHandle?: ReactNode): ReactElement {
    return (
      <PlanItemRow
        key={row.item.id}
        row={row}
        progress={progress}
        dragHandle={dragHandle}
        onPress={() => {
          setSelectedItemId(row.item.id);
          sheet.open();
        }}
      />
    );
  }

  return (
    <>
      <ReorderableList
        {...scrollProps}
        data={rows}
        keyExtractor={(row) => row.item.id}
        renderItem={({ item: row }) => (
          <Column style={styles.block}>
            {renderRow(row, rows.length > 1 && <DragHandle listGesture={listGesture} />)}
          </Column>
        )}
        onReorder={({ from, to }) => moveRow(from, to)}
        panGesture={listGesture}
        cellAnimations={CELL_ANIMATIONS}
        autoscrollThresholdOffset={{ end: tabBarInset }}
        ListHeaderComponent={
          <Column gap="md" style={styles.block}>
            {header}
            <SectionHeader
              title={t('items.title')}
              action={{ label: t('items.add'), onPress: () => router.navigate('/catalog') }}
            />
            {rows.length === 0 && <NoPlanItems />}
          </Column>
        }
        ListFooterComponent={
          <Column gap="md">
            {footer}
            {historyRows.length > 0 && (
              <Disclosure title={t('items.history', { total: historyRows.length })}>
                <Column gap="md">{historyRows.map((row) => renderRow(row))}</Column>
              </Disclosure>
            )}
          </Column>
        }
      />
      {selectedRow && (
        <PlanItemSheet {...sheet.props} row={selectedRow} rows={currentRows} onMove={moveRow} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  block: { paddingBottom: spacing.md },
}));
