import Archive from 'lucide-react-native/icons/archive';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Column';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { usePersonCollection } from '@/data/records/useCollection';
import { calculateCycleEnd, type Cycle } from '@/domain/cycle';
import type { DateString } from '@/domain/dates';
import { listEntriesInRange } from '@/domain/entryGroups';
import type { CreditEntry, Person } from '@/domain/models';
import { buildCycleChange } from '@/domain/newCycle';
import { sumPointsInRange } from '@/domain/progress';
import { useFormatters } from '@/lib/format/useFormatters';

interface CycleChangePreviewProps {
  person: Person;
  startDate: DateString;
}

export function CycleChangePreview({ person, startDate }: CycleChangePreviewProps): ReactElement {
  const { t } = useTranslation('cycle');
  const { formatFullDate, formatFullDateRange } = useFormatters();
  const entries = usePersonCollection('credits', person.id).records;

  const { closedCycle, newCycle, gap } = buildCycleChange(person, startDate);
  const scheduledEnd = calculateCycleEnd(person.cycleStart);
  const movedEntryCount = listEntriesInRange(entries, newCycle).length;

  return (
    <Column gap="md">
      <ListGroup title={t('form.resultTitle')}>
        <CycleRow icon={CalendarSync} title={t('form.title')} cycle={newCycle} entries={entries} />
        <CycleRow
          icon={Archive}
          tone="neutral"
          title={t('form.keptCycle')}
          cycle={closedCycle}
          entries={entries}
        />
      </ListGroup>
      {closedCycle.endDate < scheduledEnd && (
        <Banner message={t('form.endsEarly', { date: formatFullDate(scheduledEnd) })} />
      )}
      {gap && (
        <Banner
          message={t('form.gap', { dates: formatFullDateRange(gap.startDate, gap.endDate) })}
        />
      )}
      {movedEntryCount > 0 && (
        <Banner tone="primary" message={t('form.movedEntries', { count: movedEntryCount })} />
      )}
    </Column>
  );
}

interface CycleRowProps extends Pick<ListRowProps, 'icon' | 'tone' | 'title'> {
  cycle: Cycle;
  entries: readonly CreditEntry[];
}

function CycleRow({ cycle, entries, ...props }: CycleRowProps): ReactElement {
  const { t } = useTranslation('cycle');
  const { formatFullDateRange } = useFormatters();
  const { earnedPoints } = sumPointsInRange(entries, cycle);

  return (
    <ListRow {...props} subtitle={formatFullDateRange(cycle.startDate, cycle.endDate)}>
      <Text variant="label">{t('form.total', { earnedPoints, target: cycle.cycleTarget })}</Text>
    </ListRow>
  );
}
