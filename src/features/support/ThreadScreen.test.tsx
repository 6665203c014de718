import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { fetchThreads } from '@/api/threads';
import { renderApp, restartApp, setOnline, waitUntilSynced } from '@test/renderApp';
import { fillFields, pressButton, pressRadio } from '@test/screenSteps';
import {
  createConversation,
  listMessageBodies,
  postMessage,
  QUESTION_TEXT,
} from '@test/server/supportData';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice } from '@test/testDevice';

const REJECTED_TEXT = 'The server rejects \u0000';

async function startConversation() {
  const conversation = await createConversation(await startFakeServer());

  return {
    ...conversation,
    device: await createTestDevice(conversation.server, conversation.user),
  };
}

async function openThread() {
  const conversation = await startConversation();

  await renderApp(conversation.device, `/thread/${conversation.threadId}`);
  await screen.findByText(QUESTION_TEXT);

  return conversation;
}

async function sendMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

describe('a new question', () => {
  it('is Pending offline, and is sent with its topic on reconnect', async () => {
    const { device, user } = await startConversation();

    await renderApp(device, '/thread/new');
    await pressRadio('Current orders');
    await setOnline(device, false);
    fireEvent.changeText(screen.getByLabelText('Your question'), ' Which order applies? ');
    await pressButton('Send question');
    await screen.findByText('Pending');
    await setOnline(device, true);
    await waitUntilSynced(device);

    expect(await fetchThreads(user.http)).toContainEqual(
      expect.objectContaining({ topic: 'orders', subject: 'Which order applies?' }),
    );
  });

  it('needs a topic and a text', async () => {
    await renderApp((await startConversation()).device, '/thread/new');
    await pressButton('Send question');

    expect(await screen.findByText('Choose a topic')).toBeOnTheScreen();
    expect(screen.getByText('Write your question')).toBeOnTheScreen();
  });

  it('returns to the list when it Failed and is discarded', async () => {
    await renderApp((await startConversation()).device, '/thread/new?topic=types');
    fireEvent.changeText(await screen.findByLabelText('Your question'), REJECTED_TEXT);
    await pressButton('Send question');
    await pressButton('Discard');
    await screen.findByRole('button', { name: 'Cancel' });
    await pressButton('Discard');

    expect(await screen.findByRole('radio', { name: 'My questions' })).toBeChecked();
  });

  it('is kept as a draft across a restart', async () => {
    const { device } = await startConversation();

    await renderApp(device, '/thread/new?topic=types');
    fireEvent.changeText(await screen.findByLabelText('Your question'), 'Which type');
    await restartApp(device, '/thread/new');

    expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('Which type');
    expect(screen.getByRole('radio', { name: 'Accreditation types' })).toBeChecked();
  });
});

describe('a thread', () => {
  it('shows a reply as it arrives', async () => {
    const { consultant, threadId } = await openThread();

    await act(() => postMessage(consultant, threadId, 'They do.'));

    expect(await screen.findByText('They do.')).toBeOnTheScreen();
    expect(await screen.findByText('Answered')).toBeOnTheScreen();
  });

  it('separates the messages of the current day with "Today"', async () => {
    await openThread();

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('keeps the draft across a restart', async () => {
    const { device, threadId } = await openThread();

    fireEvent.changeText(screen.getByLabelText('Message'), 'It was in');
    await restartApp(device, `/thread/${threadId}`);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('It was in');
  });

  it('counts an emoji as one character', async () => {
    await openThread();

    fillFields({ Message: '😀'.repeat(2000) });

    expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('refuses a message over 2,000 characters', async () => {
    await openThread();

    fillFields({ Message: 'a'.repeat(2001) });

    expect(screen.getByText('Too long: 2,001 / 2,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('sends a Failed message after it is edited', async () => {
    const { device, user, threadId } = await openThread();

    await sendMessage(REJECTED_TEXT);
    await screen.findByText('Failed');
    await pressButton('Edit');
    await sendMessage('Corrected');
    await waitUntilSynced(device);

    expect(await listMessageBodies(user, threadId)).toEqual([QUESTION_TEXT, 'Corrected']);
  });

  it('keeps the text when the device cannot store the message', async () => {
    const { device } = await openThread();

    jest.spyOn(console, 'warn').mockImplementation();
    device.services.storage.capacityBytes = 0;
    await sendMessage('It was in March');

    expect(await screen.findByDisplayValue('It was in March')).toBeOnTheScreen();
    expect(screen.queryByText('Pending')).toBeNull();
  });

  it('is unread in the list and on the tab until it is opened', async () => {
    const { device, consultant, threadId } = await startConversation();

    await postMessage(consultant, threadId, 'They do.');
    await renderApp(device, '/support');
    await screen.findByRole('tab', { name: 'Support, new: 1' });
    await userEvent.press(await screen.findByLabelText('Unread'));
    await pressButton('Back');

    expect(await screen.findByRole('radio', { name: 'My questions' })).toBeChecked();
    expect(screen.queryByLabelText(/Unread|new: 1/)).toBeNull();
  });
});
