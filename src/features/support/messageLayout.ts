import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { ListedMessage } from '@/data/support/queuedMessages';

const MAX_GROUP_GAP_MINUTES = 5;

/** A group is a run of messages that shares one author label and one time. */
export interface MessageLayout {
  message: ListedMessage;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
}

/** `messages` is in the order of the conversation. */
export function buildMessageLayouts(messages: readonly ListedMessage[]): MessageLayout[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const next = messages[index + 1];

    return {
      message,
      startsDay: !previous || !isSameDay(previous.sentAt, message.sentAt),
      startsGroup: !previous || !isSameGroup(previous, message),
      endsGroup: !next || !isSameGroup(message, next),
    };
  });
}

function isSameGroup(earlier: ListedMessage, later: ListedMessage): boolean {
  return (
    earlier.authorRole === later.authorRole &&
    earlier.syncState?.status !== 'failed' &&
    isSameDay(earlier.sentAt, later.sentAt) &&
    differenceInMinutes(later.sentAt, earlier.sentAt) < MAX_GROUP_GAP_MINUTES
  );
}
