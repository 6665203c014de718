import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import { Banner } from '@/components/ui/Banner';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useIsOnline } from '@/data/sync/useIsOnline';

interface DownloadFailureNoticeProps {
  error: unknown;
  onRetry: () => void;
}

export function DownloadFailureNotice({
  error,
  onRetry,
}: DownloadFailureNoticeProps): ReactElement {
  const { t } = useTranslation(['attachments', 'common']);
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  if (!isOnline) {
    return <Banner icon={CloudOff} message={t('download.offline')} />;
  }

  const isNotUploaded = error instanceof ApiError && error.status === 404;

  return (
    <Banner
      tone={isNotUploaded ? 'warning' : 'danger'}
      message={isNotUploaded ? t('download.notUploaded') : getErrorMessage(error)}
      actions={[{ label: t('common:actions.retry'), onPress: onRetry }]}
    />
  );
}
