import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useErrorToast } from '@/components/useErrorToast';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import type { Upload } from '@/data/files/uploadQueue';

/** Shows nothing unless the server rejected the upload. */
export function FailedUploadNotice({ upload }: { upload: Upload }): ReactElement | null {
  const { t } = useTranslation(['attachments', 'common', 'errors']);
  const { retryUpload } = useAccountScope().attachments;
  const showErrorToast = useErrorToast();

  if (upload.state.status !== 'failed') {
    return null;
  }

  return (
    <Banner
      tone="danger"
      title={t([`errors:codes.${upload.state.code}`, 'errors:unknown'])}
      message={t('upload.rejected')}
      actions={[
        {
          label: t('common:actions.retry'),
          onPress: () => retryUpload(upload.fileUri).catch(showErrorToast),
        },
      ]}
    />
  );
}
