import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import type { Upload } from '@/data/files/uploadQueue';

export function UploadBadge({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation(['attachments', 'sync']);
  const { isSyncing } = useStore(useAccountScope().attachments.uploadScheduler.store);

  return (
    <Row>
      {upload.state.status === 'failed' ? (
        <Badge label={t('sync:failed')} tone="danger" />
      ) : (
        <Badge label={t(isSyncing ? 'upload.uploading' : 'sync:pending')} tone="warning" />
      )}
    </Row>
  );
}
