import { useMemo } from 'react';

import { usePersonCollection } from '@/data/records/useCollection';
import { useToday } from '@/data/useToday';
import { getCurrentCycle } from '@/domain/cycle';
import type { Person } from '@/domain/models';
import { calculateCycleProgress, type CycleProgress } from '@/domain/progress';

export function useCycleProgress(person: Person): CycleProgress {
  const entries = usePersonCollection('credits', person.id).records;
  const today = useToday();

  return useMemo(
    () => calculateCycleProgress(getCurrentCycle(person), entries, today),
    [person, entries, today],
  );
}
