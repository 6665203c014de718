import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { listEntriesWithoutCertificate } from '@/domain/entryGroups';
import type { Portfolio } from '@/domain/portfolio';

export function ArchiveContents({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation(['portfolio', 'readiness']);
  const certificates = portfolio.attachments.filter(({ source }) => source === 'certificates');
  const entriesWithoutCertificate = listEntriesWithoutCertificate(portfolio.entries);
  const [nextEntry] = entriesWithoutCertificate;

  return (
    <ListGroup title={t('contents.title')}>
      <ListRow icon={FileText} title={t('contents.pdf')} subtitle={t('contents.pdfHint')} />
      <ListRow
        icon={Table}
        tone="success"
        title={t('contents.csv')}
        subtitle={t('contents.csvHint')}
      />
      <ListRow
        icon={Paperclip}
        tone={nextEntry ? 'warning' : 'primary'}
        title={t('readiness:certificates.title')}
        subtitle={t('fileCount', { count: certificates.length })}
        onPress={nextEntry && (() => router.navigate(`/credit/${nextEntry.id}`))}
      >
        {nextEntry && (
          <Text variant="label" color="warning">
            {t('readiness:certificates.missing', { count: entriesWithoutCertificate.length })}
          </Text>
        )}
      </ListRow>
      <ListRow
        icon={GraduationCap}
        tone="event"
        title={t('document.education')}
        subtitle={t('documentCount', { count: portfolio.education.length })}
        onPress={() => router.navigate('/education')}
      />
    </ListGroup>
  );
}
