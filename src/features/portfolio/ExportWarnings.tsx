import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/data/sync/useIsOnline';
import { useSyncStatus } from '@/data/sync/useSyncStatus';

import type { MissingFile } from './collectFiles';
import type { DocumentContext } from './exportContext';
import { describeMissingFile } from './portfolioLabels';

interface ExportWarningsProps {
  context: DocumentContext;
  missingFiles: MissingFile[];
}

/** Names everything that the archive lacks or may lack. */
export function ExportWarnings({ context, missingFiles }: ExportWarningsProps): ReactElement {
  const { portfolio, t } = context;
  const isOnline = useIsOnline();
  const { failedCount } = useSyncStatus();

  return (
    <>
      {failedCount > 0 && (
        <Banner
          tone="danger"
          message={t('failedChanges.message')}
          actions={[{ label: t('failedChanges.action'), onPress: () => router.navigate('/sync') }]}
        />
      )}
      {!isOnline && portfolio.attachments.length > 0 && (
        <Banner icon={CloudOff} title={t('offline.title')} message={t('offline.message')} />
      )}
      {missingFiles.length > 0 && (
        <Banner icon={FileX} title={t('missing.title', { count: missingFiles.length })}>
          {missingFiles.map((file) => (
            <Text key={file.fileUri} variant="caption" color="warning">
              {describeMissingFile(context, file)}
            </Text>
          ))}
        </Banner>
      )}
    </>
  );
}
