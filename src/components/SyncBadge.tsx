import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncState } from '@/data/queue/queuedWrite';

import { Badge } from './ui/Badge';

/** Shows nothing for a record that the server has. */
export function SyncBadge({ state }: { state: SyncState | undefined }): ReactElement | null {
  const { t } = useTranslation('sync');

  if (!state) {
    return null;
  }

  return <Badge label={t(state.status)} tone={state.status === 'failed' ? 'danger' : 'warning'} />;
}
