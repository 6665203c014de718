import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { PlanItemStatus } from '@/domain/models';
import { isOpenStatus } from '@/domain/planItems';

/** Labels a catalog row "In plan" or "Completed". Shows nothing for other statuses. */
export function CoursePlanBadge({ status }: { status?: PlanItemStatus }): ReactElement | null {
  const { t } = useTranslation('catalog');

  if (status === 'done') {
    return <Badge label={t('completed')} tone="success" icon={Check} />;
  }

  return isOpenStatus(status) ? <Badge label={t('inPlan')} tone="primary" /> : null;
}
