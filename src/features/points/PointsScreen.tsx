import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CyclePhaseBanner } from '@/components/CyclePhaseBanner';
import { openCreditForm } from '@/components/navigation/openCreditForm';
import { NoPersonState } from '@/components/NoPersonState';
import { PersonSwitcher } from '@/components/PersonSwitcher';
import { SyncBanner } from '@/components/SyncBanner';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useActivePerson } from '@/data/account/useActivePerson';
import { usePersonCollection } from '@/data/records/useCollection';
import { useToday } from '@/data/useToday';
import { getCurrentCycle } from '@/domain/cycle';
import type { DateString } from '@/domain/dates';
import type { Person } from '@/domain/models';
import { calculateCycleProgress } from '@/domain/progress';

import { CycleChips } from './CycleChips';
import { KindTotals } from './KindTotals';
import { PointsList } from './PointsList';
import { YearChart } from './YearChart';

export function PointsScreen(): ReactElement {
  const { t } = useTranslation();
  const person = useActivePerson();

  if (!person) {
    return (
      <TabScreen title={t('tabs.points')}>
        <SyncBanner />
        <NoPersonState />
      </TabScreen>
    );
  }

  return <PersonPoints person={person} />;
}

function PersonPoints({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['points', 'common']);
  const today = useToday();
  const credits = usePersonCollection('credits', person.id);

  // A selection applies until the person or their current cycle changes.
  const selectionKey = `${person.id}:${person.cycleStart}`;
  const [selectedStarts, setSelectedStarts] = useState<Record<string, DateString>>({});
  const previousCycle = person.previousCycles.find(
    (cycle) => cycle.startDate === selectedStarts[selectionKey],
  );

  const progress = useMemo(
    () => calculateCycleProgress(previousCycle ?? getCurrentCycle(person), credits.records, today),
    [previousCycle, person, credits.records, today],
  );
  const subtitleValues = { name: person.displayLabel, points: progress.earnedPoints };

  return (
    <TabScreen
      hasList
      title={t('common:tabs.points')}
      subtitle={t(previousCycle ? 'earnedInPreviousCycle' : 'earnedInCycle', subtitleValues)}
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('addEntry')}
          onPress={() => openCreditForm(person.id)}
        />
      }
    >
      <PointsList person={person} progress={progress} credits={credits}>
        <SyncBanner />
        <PersonSwitcher />
        <CycleChips
          person={person}
          selectedStart={progress.startDate}
          onSelect={(startDate) => setSelectedStarts({ [selectionKey]: startDate })}
        />
        {!previousCycle && <CyclePhaseBanner personId={person.id} progress={progress} />}
        {credits.listedRecords.length > 0 && <KindTotals totals={progress} />}
        {progress.earnedPoints > 0 && <YearChart progress={progress} />}
      </PointsList>
    </TabScreen>
  );
}
