import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { UnsentUpload } from '@/data/files/useUnsentUploads';
import { useCollection } from '@/data/records/useCollection';
import { useFormatters } from '@/lib/format/useFormatters';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { FailedUploadNotice } from './FailedUploadNotice';
import { UploadBadge } from './UploadBadge';

export function UnsentUploadRow({ upload }: { upload: UnsentUpload }): ReactElement {
  const { t } = useTranslation('attachments');
  const { formatDateTime } = useFormatters();
  const styles = useStyles();
  const { record } = upload;
  const person = useCollection('people').listedRecords.find(({ id }) => id === record.personId);

  const isFailed = upload.state.status === 'failed';
  const href = 'issuedOn' in record ? `/education/${record.id}` : `/credit/${record.id}`;
  const subtitle = [t('upload.subject'), person?.displayLabel, formatDateTime(upload.createdAtMs)]
    .filter(Boolean)
    .join(' · ');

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
        <View style={styles.notice}>
          <FailedUploadNotice upload={upload} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { padding: spacing.md, paddingTop: 0 },
}));
