import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind } from '@/api/imports';
import { SyncBanner } from '@/components/SyncBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

import type { RowCounts } from './previewItems';

interface ImportDoneProps {
  title: string;
  kind: ImportKind;
  counts: RowCounts;
}

export function ImportDone({ title, kind, counts }: ImportDoneProps): ReactElement {
  const { t } = useTranslation('staffImport');
  const summary = t('done.summary', { added: counts.added, changed: counts.changed });
  const skippedNote = counts.invalid > 0 && t('done.skipped', { count: counts.invalid });
  const creditsAction = {
    label: t('done.importCredits'),
    onPress: () => router.setParams({ kind: 'credits' }),
  };

  useAnnouncement(summary);

  return (
    <StackScreen title={title} fallbackHref="/staff">
      <SyncBanner />
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('done.title')}
        message={[summary, skippedNote].filter(Boolean).join('\n')}
        action={{ label: t('done.openStaff'), onPress: () => router.dismissTo('/staff') }}
        secondaryAction={kind === 'people' ? creditsAction : undefined}
      />
    </StackScreen>
  );
}
