import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { openCreditForm } from '@/components/navigation/openCreditForm';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/ScreenList';
import { Text } from '@/components/ui/Text';
import type { Collection } from '@/data/records/collections';
import { usePullToRefresh } from '@/data/sync/usePullToRefresh';
import { useToday } from '@/data/useToday';
import type { CreditEntry, Person } from '@/domain/models';
import type { CycleProgress } from '@/domain/progress';

import { EntryRow } from './EntryRow';
import { UncountedHeader, YearHeader } from './GroupHeaders';
import { buildPointsListItems, type PointsListItem } from './pointsListItems';

interface PointsListProps {
  person: Person;
  progress: CycleProgress;
  credits: Collection<CreditEntry>;
  /** Scrolls above the entries. */
  children: ReactNode;
}

export function PointsList({
  person,
  progress,
  credits: { listedRecords, syncStates },
  children,
}: PointsListProps): ReactElement {
  const { t } = useTranslation('points');
  const today = useToday();
  const refresh = usePullToRefresh();
  const items = useMemo(
    () => buildPointsListItems(person, progress, listedRecords, today),
    [person, progress, listedRecords, today],
  );

  function renderItem({ item, index }: { item: PointsListItem; index: number }): ReactElement {
    switch (item.type) {
      case 'yearHeader':
        return <YearHeader year={item.year} target={progress.yearlyTarget} isFirst={index === 0} />;
      case 'uncountedHeader':
        return <UncountedHeader />;
      case 'entry':
        return (
          <EntryRow
            item={item}
            syncState={syncStates.get(item.entry.id)}
            onPress={() => router.navigate(`/credit/${item.entry.id}`)}
          />
        );
      case 'emptyYear':
        return (
          <Card>
            <Text variant="caption" color="secondary" align="center">
              {t('emptyYear')}
            </Text>
          </Card>
        );
    }
  }

  return (
    <ScreenList
      isGrouped
      header={children}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      refresh={refresh}
      ListEmptyComponent={
        <EmptyState
          icon={Award}
          title={t('emptyCycle.title')}
          message={t('emptyCycle.message')}
          action={{
            label: t('emptyCycle.action'),
            icon: Plus,
            onPress: () => openCreditForm(person.id),
          }}
        />
      }
    />
  );
}
