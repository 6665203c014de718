import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { useErrorToast } from '@/components/useErrorToast';
import { useMessageDraft } from '@/data/support/useMessageDraft';
import type { Message, Thread } from '@/domain/models';

import { Composer } from './Composer';
import { useSendDraft } from './useSendDraft';
import { useSendMessage } from './useSendMessage';

export function DraftComposer({ thread }: { thread: Thread }): ReactElement {
  const [draft, setDraft] = useMessageDraft(thread.id);
  const sendDraft = useSendDraft(thread);

  return <Composer text={draft} onChangeText={setDraft} onSend={sendDraft} />;
}

interface FailedMessageComposerProps {
  thread: Thread;
  message: Message;
  onClose: () => void;
}

/** Corrects a Failed message, and leaves the thread's draft as it is. */
export function FailedMessageComposer({
  thread,
  message,
  onClose,
}: FailedMessageComposerProps): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const sendMessage = useSendMessage(thread);
  const showErrorToast = useErrorToast();
  const [text, setText] = useState(message.body);

  return (
    <>
      <Row justify="space-between">
        <IconLabel icon={Pencil} label={t('chat.editing')} color="primary" />
        <TextButton isInline label={t('common:actions.cancel')} onPress={onClose} />
      </Row>
      <Composer
        autoFocus
        text={text}
        onChangeText={setText}
        onSend={(body) => sendMessage(message.id, body).then(onClose, showErrorToast)}
      />
    </>
  );
}
