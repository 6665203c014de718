import { useTranslation } from 'react-i18next';

import { useCollection } from '@/data/records/useCollection';
import { listSplitGroup } from '@/domain/credits';
import type { CreditEntry } from '@/domain/models';

/** Describes the split group of `entry`, which is only that entry if it was not split. */
export function useSplitGroup(entry: CreditEntry): { ids: string[]; pointsText: string } {
  const { t } = useTranslation();
  const parts = listSplitGroup(useCollection('credits').listedRecords, entry);

  return {
    ids: parts.map((part) => part.id),
    pointsText: t('points', { count: parts.reduce((sum, part) => sum + part.points, 0) }),
  };
}
