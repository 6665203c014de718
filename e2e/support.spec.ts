import { fetchThreads } from '@/api/threads';
import {
  createConversation,
  createThread,
  listMessageBodies,
  postMessage,
  QUESTION_TEXT,
} from '@test/server/supportData';

import { expect, test } from './support/fixtures';

const EXACT = { exact: true };

test('acceptance check 9: a question sent offline gets a live reply', async ({
  server,
  device,
  secondDevice,
  page,
}) => {
  const user = await server.createSpecialist();
  const consultantPage = secondDevice.page;
  const pendingBadge = page.getByRole('log').getByText('Pending', EXACT);
  const receivedFrames: string[] = [];

  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => receivedFrames.push(String(payload))),
  );
  await secondDevice.openAs(await server.createUser('consultant'), '/support');
  await expect(consultantPage.getByText('No open questions')).toBeVisible();

  await device.openAs(user, '/support');
  await page.getByRole('button', { name: 'Ask a question' }).click();
  await device.setOnline(false);
  await page.getByRole('radio', { name: 'Requirements' }).click();
  await page.getByLabel('Your question').fill(QUESTION_TEXT);
  await page.getByRole('button', { name: 'Send question' }).click();
  await expect(pendingBadge).toBeVisible();

  await page.reload();
  await expect(pendingBadge).toBeVisible();

  await device.setOnline(true);
  await expect(page.getByText('Open', EXACT)).toBeVisible();
  await expect(pendingBadge).toBeHidden();

  await consultantPage.getByRole('button', { name: QUESTION_TEXT }).click();
  await consultantPage.getByRole('textbox', { name: 'Message' }).fill('They do.');
  await consultantPage.getByRole('button', { name: 'Send', ...EXACT }).click();

  await expect(page.getByText('They do.')).toBeVisible();
  await expect(page.getByText('Answered', EXACT)).toBeVisible();
  await expect.poll(() => receivedFrames.join()).toContain('thread:status');

  const [thread] = await fetchThreads(user.http);

  expect(await listMessageBodies(user, thread!.id)).toEqual([QUESTION_TEXT, 'They do.']);
});

test('a reply arrives by polling when the network blocks WebSockets', async ({
  server,
  device,
  page,
}) => {
  const { user, consultant, threadId } = await createConversation(server);

  await page.clock.install();
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await device.openAs(user, `/thread/${threadId}`);
  await expect(page.getByText(QUESTION_TEXT)).toBeVisible();

  await postMessage(consultant, threadId, 'They do.');
  await page.clock.fastForward(30_000);

  await expect(page.getByText('Answered', EXACT)).toBeVisible();
});

test('a consultant works through the inbox, oldest first', async ({ server, device, page }) => {
  const { user, consultant, threadId } = await createConversation(server);
  const rows = page.getByRole('button', { name: /Just arrived|Waiting/ });

  await createThread(user, 'When do I file?');
  await postMessage(user, threadId, 'Is anyone there?');
  await device.openAs(consultant, '/support');
  await expect(rows).toContainText([QUESTION_TEXT, 'When do I file?']);

  await rows.first().click();
  await page.getByRole('textbox', { name: 'Message' }).fill('They do.');
  await page.getByRole('button', { name: 'Send and resolve' }).click();
  await expect(page.getByRole('log').getByText('Question resolved')).toBeVisible();

  await page.getByRole('button', { name: 'Next open question' }).click();
  await expect(page.getByRole('log').getByText('When do I file?')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('checkbox', { name: 'Open: 1' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Resolved: 1' })).toBeVisible();
});

test('a message that overtakes Resolve keeps the thread open', async ({ server, device, page }) => {
  const { user, consultant, threadId } = await createConversation(server);

  await page.route('**/resolve', async (route) => {
    await postMessage(user, threadId, 'One more thing');
    await route.continue();
  });
  await device.openAs(consultant, `/thread/${threadId}`);
  await page.getByRole('button', { name: 'Resolve' }).click();

  await expect(page.getByText('A new message has arrived. Read it first.')).toBeVisible();
  await expect(page.getByText('One more thing')).toBeVisible();
  await expect(page.getByText('Open', EXACT)).toBeVisible();
});

test('an article goes from a draft to a reader who is offline', async ({
  server,
  device,
  secondDevice,
  page,
}) => {
  const { user, consultant } = await createConversation(server);
  const readerPage = secondDevice.page;
  const bodyField = page.getByRole('textbox', { name: 'Text' });

  await device.openAs(consultant, '/support?section=articles');
  await page.getByRole('button', { name: 'New article' }).click();
  await page.getByLabel('Title').fill('Filing a portfolio');
  await bodyField.pressSequentially('Deadlines');
  await page.getByRole('button', { name: 'Heading' }).click();
  await page.keyboard.type('\nFile ');
  await page.getByRole('button', { name: 'Bold' }).click();
  await page.keyboard.type('early');
  await expect(bodyField).toHaveValue('## Deadlines\nFile **early**');

  await page.getByRole('radio', { name: 'Procedure' }).click();
  await page.getByRole('radio', { name: 'Preview' }).click();
  await expect(page.getByRole('heading', { name: 'Deadlines' })).toBeVisible();

  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.getByRole('button', { name: /Filing a portfolio.*Draft/ }).click();
  await device.waitUntilSynced();
  expect(await user.listRecords('articles')).toEqual([]);

  await page.getByRole('button', { name: 'Edit article' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Article published')).toBeVisible();
  await device.waitUntilSynced();

  await secondDevice.openAs(user, '/support');
  await expect(readerPage.getByText('Filing a portfolio')).toBeVisible();
  await secondDevice.setOnline(false);
  await readerPage.getByText('Filing a portfolio').click();
  await expect(readerPage.getByRole('heading', { name: 'Deadlines' })).toBeVisible();
});
