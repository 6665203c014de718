import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { StatisticTile } from '@/components/ui/StatisticTile';
import type { PointTotals } from '@/domain/progress';

export function KindTotals({ totals }: { totals: PointTotals }): ReactElement {
  const { t } = useTranslation(['points', 'common']);

  return (
    <Row gap="md">
      <StatisticTile
        icon={GraduationCap}
        tone="primary"
        value={totals.programPoints}
        unit={t('common:pointsUnit')}
        label={t('kinds.program')}
      />
      <StatisticTile
        icon={Presentation}
        tone="event"
        value={totals.eventPoints}
        unit={t('common:pointsUnit')}
        label={t('kinds.event')}
      />
    </Row>
  );
}
