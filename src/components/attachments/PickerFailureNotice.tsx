import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useOpenSystemSettings } from '@/components/useOpenSystemSettings';
import { InvalidAttachmentError } from '@/data/files/readAttachment';
import { CameraPermissionError } from '@/platform/files';

import type { PickerFailure } from './useAttachmentPicker';

export function PickerFailureNotice({ error, counts }: PickerFailure): ReactElement {
  const { t } = useTranslation('attachments');
  const openSystemSettings = useOpenSystemSettings();
  const getErrorMessage = useErrorMessage();

  if (error instanceof CameraPermissionError) {
    return (
      <Banner
        icon={CameraOff}
        title={t('cameraDenied.title')}
        message={t('cameraDenied.message')}
        actions={[
          {
            label: t('cameraDenied.action'),
            onPress: openSystemSettings,
          },
        ]}
      />
    );
  }

  const message =
    error instanceof InvalidAttachmentError ? t(`invalid.${error.reason}`) : getErrorMessage(error);

  return <Banner tone="danger" title={counts && t('skippedPhotos', counts)} message={message} />;
}
