import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { useCatalog } from '@/data/catalog/useCatalog';
import { useCourseStatuses } from '@/data/plan/useCourseStatuses';
import { useToday } from '@/data/useToday';
import { countDaysBetween } from '@/domain/dates';
import type { Person } from '@/domain/models';
import type { CycleProgress, YearProgress } from '@/domain/progress';
import { sumPlannedPoints } from '@/domain/recommendations';
import { useTheme } from '@/lib/theme/useTheme';

import { CycleSummary } from './CycleSummary';
import { RingSummary } from './RingSummary';

interface ProgressCardProps {
  person: Person;
  progress: CycleProgress;
}

export function ProgressCard({ person, progress }: ProgressCardProps): ReactElement {
  const year = progress.phase === 'notStarted' ? progress.years[0] : progress.currentYear;

  return (
    <Card variant="summary">
      {year ? <YearTotals person={person} year={year} /> : <FinalTotals progress={progress} />}
      <Divider />
      <CycleSummary person={person} progress={progress} />
    </Card>
  );
}

function YearTotals({ person, year }: { person: Person; year: YearProgress }): ReactElement {
  const { t } = useTranslation('plan');
  const { colors, tones } = useTheme();
  const { index } = useCatalog();
  const statuses = useCourseStatuses(person.id);
  const today = useToday();

  const plannedPoints = sumPlannedPoints(index, statuses, year.endDate);
  const hasStarted = year.startDate <= today;
  const daysLeft = countDaysBetween(today, year.endDate);
  const timeLeft = daysLeft === 0 ? t('ring.lastDay') : t('ring.daysLeft', { count: daysLeft });
  const earnedTone = year.shortfall === 0 ? tones.success : tones.primary;

  return (
    <RingSummary
      period={year}
      periodLabel={t(hasStarted ? 'ring.thisYear' : 'ring.firstYear')}
      target={person.yearlyTarget}
      plannedPoints={plannedPoints}
      timeLeft={hasStarted ? timeLeft : undefined}
      legend={[
        { label: t('ring.earned'), points: year.earnedPoints, color: earnedTone.bar },
        { label: t('ring.planned'), points: plannedPoints, color: colors.planned },
      ]}
    />
  );
}

function FinalTotals({ progress }: { progress: CycleProgress }): ReactElement {
  const { t } = useTranslation('plan');

  return (
    <RingSummary
      period={progress}
      periodLabel={t('ring.finalTotal')}
      target={progress.cycleTarget}
      legend={[
        { label: t('ring.programs'), points: progress.programPoints },
        { label: t('ring.events'), points: progress.eventPoints },
      ]}
    />
  );
}
