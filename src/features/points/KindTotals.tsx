import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_APPEARANCE } from '@/components/courseAppearance';
import { Row } from '@/components/ui/Row';
import { StatisticTile } from '@/components/ui/StatisticTile';
import type { PointTotals } from '@/domain/progress';

export function KindTotals({ totals }: { totals: PointTotals }): ReactElement {
  const { t } = useTranslation(['points', 'common']);

  return (
    <Row gap="md">
      <StatisticTile
        {...KIND_APPEARANCE.program}
        value={totals.programPoints}
        unit={t('common:pointsUnit')}
        label={t('kinds.program')}
      />
      <StatisticTile
        {...KIND_APPEARANCE.event}
        value={totals.eventPoints}
        unit={t('common:pointsUnit')}
        label={t('kinds.event')}
      />
    </Row>
  );
}
