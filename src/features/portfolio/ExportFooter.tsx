import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

import type { ExportProgress } from './exportContext';
import type { PortfolioExport } from './usePortfolioExport';

const STAGE_PERCENTS = {
  collecting: { start: 0, end: 35 },
  printing: { start: 35, end: 80 },
  archiving: { start: 85, end: 100 },
};

export function ExportFooter({
  portfolioExport: { state, startExport, resetExport },
}: {
  portfolioExport: PortfolioExport;
}): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);

  if (state.status === 'running') {
    return (
      <Column gap="lg">
        <ExportProgressBar {...state.progress} />
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={resetExport} />
      </Column>
    );
  }

  return (
    <>
      {state.status === 'failed' && (
        <Banner tone="danger" title={t('failure.title')} message={t('failure.message')} />
      )}
      {state.status === 'finished' && <Banner tone="success" title={t('finished')} />}
      <Button
        icon={Share}
        label={t(state.status === 'failed' ? 'common:actions.retry' : 'share')}
        onPress={startExport}
      />
    </>
  );
}

function ExportProgressBar({ stage, fraction }: ExportProgress): ReactElement {
  const { t } = useTranslation('portfolio');
  const { start, end } = STAGE_PERCENTS[stage];
  const percent = Math.round(start + (end - start) * fraction);
  const label = t(`stages.${stage}`);

  useAnnouncement(label);

  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <Text variant="label">{label}</Text>
        <Text variant="label" color="secondary">{`${percent}%`}</Text>
      </Row>
      <ProgressBar value={percent} max={100} label={label} />
    </Column>
  );
}
