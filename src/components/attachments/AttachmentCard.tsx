import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { useToast } from '@/components/ui/useToast';
import { useAttachmentFile } from '@/data/files/useAttachmentFile';
import { useUnsentUploads } from '@/data/files/useUnsentUploads';
import { useFormatters } from '@/lib/format/useFormatters';
import { useServices } from '@/platform/ServicesContext';

import { DownloadFailureNotice } from './DownloadFailureNotice';
import { FailedUploadNotice } from './FailedUploadNotice';
import { PhotoPreview } from './PhotoPreview';
import { UploadBadge } from './UploadBadge';

interface AttachmentCardProps {
  fileUri: string;
  onReplace: () => void;
  onRemove: () => void;
}

export function AttachmentCard({
  fileUri,
  onReplace,
  onRemove,
}: AttachmentCardProps): ReactElement {
  const { t } = useTranslation(['attachments', 'common']);
  const { fileStore } = useServices();
  const { formatNumber } = useFormatters();
  const showToast = useToast();
  const { file, error, retry } = useAttachmentFile(fileUri);
  const upload = useUnsentUploads().find((candidate) => candidate.fileUri === fileUri);

  function formatSize(sizeBytes: number): string {
    const kilobytes = Math.ceil(sizeBytes / 1024);

    return kilobytes < 1024
      ? t('kilobytes', { size: kilobytes })
      : t('megabytes', { size: formatNumber(Number((kilobytes / 1024).toFixed(1))) });
  }

  function openPdf(uri: string): void {
    fileStore.openPdf(uri).catch(() => showToast({ message: t('openFailed'), tone: 'danger' }));
  }

  function describeFile(): ListRowProps {
    if (!file) {
      const subtitle = error ? undefined : t('common:loading');

      return { icon: Paperclip, tone: 'neutral', title: t('file'), subtitle };
    }

    const subtitle = formatSize(file.sizeBytes);

    return file.contentType === 'image/jpeg'
      ? { icon: ImageIcon, title: t('photo'), subtitle }
      : { icon: FileText, title: t('openPdf'), subtitle, onPress: () => openPdf(file.uri) };
  }

  return (
    <Column gap="md">
      <Card variant="flush">
        {file?.contentType === 'image/jpeg' && <PhotoPreview uri={file.uri} />}
        <ListRow
          {...describeFile()}
          control={
            <Row gap="xs">
              <IconButton variant="plain" icon={Pencil} label={t('replace')} onPress={onReplace} />
              <IconButton
                variant="plain"
                icon={X}
                label={t('common:actions.remove')}
                onPress={onRemove}
              />
            </Row>
          }
        >
          {upload && <UploadBadge upload={upload} />}
        </ListRow>
      </Card>
      {upload && <FailedUploadNotice upload={upload} />}
      {error !== undefined && <DownloadFailureNotice error={error} onRetry={retry} />}
    </Column>
  );
}
