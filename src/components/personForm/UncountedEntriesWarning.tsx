import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { usePersonCollection } from '@/data/records/useCollection';
import { getCurrentCycle } from '@/domain/cycle';
import { type DateString, isDateInRange } from '@/domain/dates';
import type { Person } from '@/domain/models';

interface UncountedEntriesWarningProps {
  person: Person;
  cycleStart: DateString;
}

/** Warns when moving the cycle's start to `cycleStart` would leave counted entries outside every cycle. */
export function UncountedEntriesWarning({
  person,
  cycleStart,
}: UncountedEntriesWarningProps): ReactElement | null {
  const { t } = useTranslation('person');
  const entries = usePersonCollection('credits', person.id).records;
  const savedCycle = getCurrentCycle(person);
  const editedCycle = getCurrentCycle({ ...person, cycleStart });

  const count = entries.filter(
    ({ completedOn }) =>
      isDateInRange(completedOn, savedCycle) && !isDateInRange(completedOn, editedCycle),
  ).length;

  return count > 0 ? <Banner message={t('uncountedEntries', { count })} /> : null;
}
