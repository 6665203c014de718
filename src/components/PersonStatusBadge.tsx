import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PersonStatus } from '@/domain/personStatus';
import type { Tone } from '@/lib/theme/palettes';

import { Badge } from './ui/Badge';

export const PERSON_STATUS_TONES: Record<PersonStatus, Tone> = {
  expired: 'danger',
  atRisk: 'danger',
  behind: 'warning',
  noRecords: 'neutral',
  onTrack: 'success',
  complete: 'primary',
};

export function PersonStatusBadge({ status }: { status: PersonStatus }): ReactElement {
  const { t } = useTranslation('cycle');

  return <Badge label={t(`status.${status}`)} tone={PERSON_STATUS_TONES[status]} />;
}
