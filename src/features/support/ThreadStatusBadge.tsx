import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { ThreadStatus } from '@/domain/models';
import type { Tone } from '@/lib/theme/palettes';

export const STATUS_TONES: Record<ThreadStatus, Tone> = {
  open: 'primary',
  answered: 'success',
  resolved: 'neutral',
};

export function ThreadStatusBadge({ status }: { status: ThreadStatus }): ReactElement {
  const { t } = useTranslation('support');

  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
