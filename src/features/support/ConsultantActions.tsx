import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useErrorMessage } from '@/components/useErrorMessage';
import type { ListedThread } from '@/data/support/queuedMessages';
import { useResolveThread } from '@/data/support/useResolveThread';
import { useThreads } from '@/data/support/useThreads';
import { useIsOnline } from '@/data/sync/useIsOnline';
import { findNextOpenThread } from '@/domain/threads';

export function ConsultantActions({ thread }: { thread: ListedThread }): ReactElement | null {
  const { t } = useTranslation(['support', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const resolution = useResolveThread();
  const nextThread = findNextOpenThread(useThreads(), thread.id);
  const isResolved = thread.status === 'resolved';

  useAnnouncement(resolution.isSuccess ? t('inbox.resolved') : undefined);

  if (isResolved && !nextThread) {
    return null;
  }

  return (
    <>
      {resolution.error && isOnline && (
        <Banner
          tone="danger"
          message={getErrorMessage(resolution.error)}
          actions={[{ label: t('common:actions.close'), onPress: resolution.reset }]}
        />
      )}
      <ButtonRow>
        {!isResolved && (
          <Button
            variant="secondary"
            size="compact"
            icon={Check}
            label={t('inbox.resolve')}
            isDisabled={!isOnline}
            isLoading={resolution.isPending}
            onPress={() => resolution.mutate(thread)}
          />
        )}
        {nextThread && (
          <Button
            variant={thread.status === 'open' ? 'secondary' : 'primary'}
            size="compact"
            icon={ArrowRight}
            label={t('inbox.next')}
            aria-label={t('inbox.nextLabel')}
            onPress={() => router.replace(`/thread/${nextThread.id}`)}
          />
        )}
      </ButtonRow>
    </>
  );
}
