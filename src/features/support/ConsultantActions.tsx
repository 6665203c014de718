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
import { useMessageDraft } from '@/data/support/useMessageDraft';
import { useResolveThread } from '@/data/support/useResolveThread';
import { useThreadMessages } from '@/data/support/useThreadMessages';
import { useThreads } from '@/data/support/useThreads';
import { useIsOnline } from '@/data/sync/useIsOnline';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { findLastUserMessage, findNextOpenThread } from '@/domain/threads';
import { countCodePoints } from '@/lib/countCodePoints';

import { useSendDraft } from './useSendDraft';

export function ConsultantActions({ thread }: { thread: ListedThread }): ReactElement | null {
  const { t } = useTranslation(['support', 'common', 'errors']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const resolution = useResolveThread(thread.id);
  const { messages } = useThreadMessages(thread);
  const sendDraft = useSendDraft(thread);
  const [draft] = useMessageDraft(thread.id);
  const draftLength = countCodePoints(draft.trim());
  const nextThread = findNextOpenThread(useThreads(), thread.id);
  const isResolved = thread.status === 'resolved';
  const failureMessage = getFailureMessage();

  useAnnouncement(resolution.data === 'resolved' ? t('inbox.resolved') : undefined);

  function getFailureMessage(): string | undefined {
    switch (resolution.data) {
      case 'replyUnsent':
        return t('inbox.replyUnsent');
      case 'newerMessage':
        return t('errors:codes.newer_message_exists');
      default:
        return resolution.error ? getErrorMessage(resolution.error) : undefined;
    }
  }

  async function sendAndResolve(): Promise<void> {
    const shownMessage = findLastUserMessage(messages) ?? thread.lastMessage;

    if (draftLength === 0 || (await sendDraft())) {
      resolution.mutate(shownMessage.id);
    }
  }

  if (isResolved && !nextThread) {
    return null;
  }

  return (
    <>
      {failureMessage !== undefined && isOnline && (
        <Banner
          tone="danger"
          message={failureMessage}
          actions={[{ label: t('common:actions.close'), onPress: resolution.reset }]}
        />
      )}
      <ButtonRow>
        {!isResolved && (
          <Button
            variant="secondary"
            size="compact"
            icon={Check}
            label={t(draftLength > 0 ? 'inbox.sendAndResolve' : 'inbox.resolve')}
            isDisabled={!isOnline || draftLength > MAX_LENGTHS.messageBody}
            isLoading={resolution.isPending}
            onPress={sendAndResolve}
          />
        )}
        {nextThread && (isResolved || draftLength === 0) && (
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
