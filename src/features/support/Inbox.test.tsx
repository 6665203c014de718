import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { fetchThreads } from '@/api/threads';
import { renderApp, setOnline } from '@test/renderApp';
import { fillFields, pressButton } from '@test/screenSteps';
import {
  createConversation,
  createThread,
  listMessageBodies,
  postMessage,
  QUESTION_TEXT,
} from '@test/server/supportData';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice } from '@test/testDevice';

async function startInbox() {
  const conversation = await createConversation(await startFakeServer());
  const { server, user, consultant } = conversation;

  await createThread(user, 'When do I file?');

  return { ...conversation, device: await createTestDevice(server, consultant) };
}

async function openOldestThread() {
  const inbox = await startInbox();

  await renderApp(inbox.device, `/thread/${inbox.threadId}`);
  await screen.findByText(QUESTION_TEXT);

  return inbox;
}

it('starts with the open threads', async () => {
  await renderApp((await startInbox()).device, '/support');

  expect(await screen.findByRole('checkbox', { name: 'Open: 2' })).toBeChecked();
});

it('filters the threads by status', async () => {
  const { device, user, consultant } = await startInbox();
  await postMessage(consultant, await createThread(user, 'Is it free?'), 'Yes.');
  await renderApp(device, '/support');

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Answered: 1' }));

  expect(await screen.findByText('Is it free?')).toBeOnTheScreen();
  expect(screen.queryByText(QUESTION_TEXT)).toBeNull();
});

it('cannot resolve a thread while offline', async () => {
  const { device } = await openOldestThread();

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Resolve' })).toBeDisabled();
});

it('resolves a thread right after a reply that is still queued', async () => {
  const { device, user, threadId } = await openOldestThread();

  device.setServerReachable(false);
  fireEvent.changeText(screen.getByLabelText('Message'), 'They do.');
  await pressButton('Send');
  await screen.findByText('Pending');
  device.setServerReachable(true);
  await pressButton('Resolve');
  await screen.findByText('Resolved');

  expect((await fetchThreads(user.http)).find(({ id }) => id === threadId)).toMatchObject({
    status: 'resolved',
    lastMessage: { body: 'They do.' },
  });
});

it('counts the matches of a search under every status', async () => {
  const { device, user, consultant } = await startInbox();
  await postMessage(consultant, await createThread(user, 'Is it free?'), 'Yes.');
  await renderApp(device, '/support');

  fireEvent.changeText(await screen.findByRole('searchbox'), 'free');

  expect(screen.getByRole('checkbox', { name: 'Open: 0' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Answered: 1' })).toBeOnTheScreen();
});

it('sends a typed reply before it resolves the thread', async () => {
  const { user, threadId } = await openOldestThread();

  fillFields({ Message: 'They do.' });
  await pressButton('Send and resolve');
  await screen.findByText('Resolved');

  expect(await listMessageBodies(user, threadId)).toEqual([QUESTION_TEXT, 'They do.']);
});

it('keeps a thread unresolved when the reply follows a message that was not shown', async () => {
  const { user, threadId } = await openOldestThread();

  fillFields({ Message: 'They do.' });
  await postMessage(user, threadId, 'One more thing');
  fireEvent.press(screen.getByRole('button', { name: 'Send and resolve' }));

  expect(await screen.findByText('A new message has arrived. Read it first.')).toBeOnTheScreen();
});

it('keeps a thread unresolved when the server refuses the reply', async () => {
  await openOldestThread();

  fillFields({ Message: 'They do.\u0000' });
  await pressButton('Send and resolve');

  expect(await screen.findByText('Not resolved: your reply must be sent first.')).toBeOnTheScreen();
});

it('goes on to the next open thread', async () => {
  await openOldestThread();

  await pressButton('Next open question');

  expect(await screen.findByText('When do I file?')).toBeOnTheScreen();
});
