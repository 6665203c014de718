import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import type { CreditEntry } from '@/domain/models';
import { useFormatters } from '@/lib/format/useFormatters';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

interface CertificateRowProps {
  entriesWithoutCertificate: CreditEntry[];
}

export function CertificateRow({
  entriesWithoutCertificate: entries,
}: CertificateRowProps): ReactElement {
  const { t } = useTranslation('readiness');
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const title = t('certificates.title');

  if (entries.length === 0) {
    return (
      <ListRow icon={Check} tone="success" title={title} subtitle={t('certificates.complete')} />
    );
  }

  return (
    <>
      <ListRow
        icon={Paperclip}
        tone="warning"
        title={title}
        subtitle={t('certificates.missing', { count: entries.length })}
      />
      {entries.slice(0, visibleCount).map((entry) => (
        <EntryLink key={entry.id} entry={entry} />
      ))}
      {entries.length > visibleCount && (
        <>
          <Divider isInset />
          <TextButton
            label={t('certificates.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        </>
      )}
    </>
  );
}

function EntryLink({ entry }: { entry: CreditEntry }): ReactElement {
  const { t } = useTranslation('readiness');
  const { formatFullDate } = useFormatters();
  const date = formatFullDate(entry.completedOn);

  return (
    <View style={styles.nestedRow}>
      <Divider isInset />
      <ListRow
        title={entry.title}
        subtitle={date}
        aria-label={t('certificates.attach', { title: entry.title, date })}
        trailing={<Icon icon={CirclePlus} color="primary" />}
        onPress={() => router.navigate(`/credit/${entry.id}`)}
      />
    </View>
  );
}

// The indent is the width of the parent row's icon and gap.
const styles = StyleSheet.create({ nestedRow: { marginLeft: 52 } });
