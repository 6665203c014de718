import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  /** The cause, already translated. */
  message: string;
  isOffline?: boolean;
  isRetrying?: boolean;
  onRetry: () => void;
  secondaryAction?: ButtonAction;
}

export function ErrorState({
  title,
  message,
  isOffline,
  isRetrying,
  onRetry,
  secondaryAction,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      tone={isOffline ? 'warning' : 'danger'}
      title={title ?? t('loadFailed')}
      message={message}
      action={{
        label: t('actions.retry'),
        icon: RefreshCw,
        isLoading: isRetrying,
        onPress: onRetry,
      }}
      secondaryAction={secondaryAction}
    />
  );
}
