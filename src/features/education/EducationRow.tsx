import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBadge } from '@/components/SyncBadge';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import type { SyncState } from '@/data/queue/queuedWrite';
import type { EducationRecord } from '@/domain/models';
import { useFormatters } from '@/lib/format/useFormatters';

import { EDUCATION_APPEARANCE } from './educationKinds';

interface EducationRowProps {
  record: EducationRecord;
  syncState: SyncState | undefined;
}

export function EducationRow({ record, syncState }: EducationRowProps): ReactElement {
  const { t } = useTranslation('education');
  const { formatFullDate } = useFormatters();

  return (
    <ListRow
      {...EDUCATION_APPEARANCE[record.kind]}
      title={record.title}
      subtitle={record.institution}
      onPress={() => router.navigate(`/education/${record.id}`)}
    >
      <Row gap="md" wrap>
        <IconLabel icon={Calendar} label={formatFullDate(record.issuedOn)} />
        {record.scanUri ? <IconLabel icon={Paperclip} label={t('fields.scan')} /> : null}
        <SyncBadge state={syncState} />
      </Row>
    </ListRow>
  );
}
