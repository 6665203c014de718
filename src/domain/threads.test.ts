import { buildMessage, buildThread } from '@test/threadBuilders';

import { appendMessage, findNextOpenThread, isThreadUnread, listInboxThreads } from './threads';

describe('appendMessage', () => {
  it('keeps the waiting time after a follow-up', () => {
    const thread = buildThread();

    const actual = appendMessage(thread, buildMessage({ sentAt: '2027-03-02T09:00:00Z' }));

    expect(actual.waitingSince).toBe(thread.waitingSince);
  });

  it('reopens a resolved thread', () => {
    const thread = buildThread({ status: 'resolved', waitingSince: undefined });
    const message = buildMessage({ sentAt: '2027-03-02T09:00:00Z' });

    expect(appendMessage(thread, message)).toMatchObject({
      status: 'open',
      waitingSince: message.sentAt,
    });
  });

  it('ends the wait with a reply', () => {
    const actual = appendMessage(buildThread(), buildMessage({ authorRole: 'consultant' }));

    expect(actual).toMatchObject({ status: 'answered', waitingSince: undefined });
  });
});

describe('isThreadUnread', () => {
  const thread = buildThread({
    lastMessage: buildMessage({ id: 'reply', authorRole: 'consultant' }),
  });

  it('is true until the last message has been shown', () => {
    expect(isThreadUnread(thread, 'user', { thread: 'earlier' })).toBe(true);
    expect(isThreadUnread(thread, 'user', { thread: 'reply' })).toBe(false);
  });

  it("is false for the reader's own message", () => {
    expect(isThreadUnread(thread, 'consultant', {})).toBe(false);
  });
});

describe('the inbox order', () => {
  // As text, the time with a fraction would sort first.
  const threads = [
    buildThread({ id: 'second', waitingSince: '2027-03-01T09:00:00.5Z' }),
    buildThread({ id: 'answered', status: 'answered', waitingSince: undefined }),
    buildThread({ id: 'third', waitingSince: '2027-03-02T09:00:00Z' }),
    buildThread({ id: 'first', waitingSince: '2027-03-01T09:00:00Z' }),
  ];

  it('lists open threads longest waiting first', () => {
    expect(listInboxThreads(threads, 'open').map(({ id }) => id)).toEqual([
      'first',
      'second',
      'third',
    ]);
  });

  it.each([
    ['answered', 'first'],
    ['first', 'second'],
    ['third', 'first'],
  ])('goes from the %s thread to the %s', (currentId, expectedId) => {
    expect(findNextOpenThread(threads, currentId)?.id).toBe(expectedId);
  });

  it('has no next thread after the only open one', () => {
    expect(findNextOpenThread([buildThread()], 'thread')).toBeUndefined();
  });
});
