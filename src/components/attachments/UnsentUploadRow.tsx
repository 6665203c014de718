import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowNotice } from '@/components/ui/RowNotice';
import type { UnsentUpload } from '@/data/files/useUnsentUploads';
import { useCollection } from '@/data/records/useCollection';
import { joinDetails } from '@/lib/format/joinDetails';
import { useFormatters } from '@/lib/format/useFormatters';

import { FailedUploadNotice } from './FailedUploadNotice';
import { UploadBadge } from './UploadBadge';

export function UnsentUploadRow({ upload }: { upload: UnsentUpload }): ReactElement {
  const { t } = useTranslation('attachments');
  const { formatDateTime } = useFormatters();
  const { record } = upload;
  const person = useCollection('people').listedRecords.find(({ id }) => id === record.personId);

  const isFailed = upload.state.status === 'failed';
  const href = 'issuedOn' in record ? `/education/${record.id}` : `/credit/${record.id}`;
  const subtitle = joinDetails([
    t('upload.subject'),
    person?.displayLabel,
    formatDateTime(upload.createdAtMs),
  ]);

  return (
    <Card variant="flush">
      <ListRow
        icon={Paperclip}
        title={record.title}
        subtitle={subtitle}
        onPress={() => router.navigate(href)}
      >
        <UploadBadge upload={upload} />
      </ListRow>
      {isFailed && (
        <RowNotice>
          <FailedUploadNotice upload={upload} />
        </RowNotice>
      )}
    </Card>
  );
}
