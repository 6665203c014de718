import { useMemo } from 'react';

import { useAccountScope } from '@/data/account/AccountScopeContext';

import { createPlanActions, type PlanActions } from './planActions';

export function usePlanActions(): PlanActions {
  const { recordReader, recordWriter } = useAccountScope();

  return useMemo(() => createPlanActions(recordReader, recordWriter), [recordReader, recordWriter]);
}
