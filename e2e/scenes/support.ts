import {
  buildArticle,
  createConversation,
  createThread,
  postMessage,
} from '@test/server/supportData';

import { t } from '../support/appTexts';
import { LONG_TITLE } from '../support/longTitle';
import { test } from '../support/scenes';

const EVERY_MARKDOWN_FORMAT = `A [link](https://example.com), *emphasis*, ~~an old rule~~, \`a code\` and <b>raw HTML</b>.

![A sample report](https://example.com/report.png)

### A nested list

- Documents
  1. Diploma
  2. Certificates

---

| Year | Courses | Events | Total |
| --- | --- | --- | --- |
| First | 36 | 14 | 50 |

\`\`\`
ABC-2027-0142
\`\`\``;

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('articles and questions', async ({ device, page, captureScene }) => {
    await device.openAs({ email: 'specialist@pentad.example' }, '/support');
    await page.getByLabel(t('support:questions.unread')).waitFor();
    await captureScene('support-questions');

    await page.getByRole('radio', { name: t('support:sections.articles') }).click();
    await captureScene('support-articles');

    await page.getByText('How many points you need in a cycle').click();
    await page.getByText('The usual targets').waitFor();
    await captureScene('article');

    await page.getByRole('button', { name: t('support:ask.title') }).click();
    await captureScene('question-new');

    await page.goto('/support?section=threads');
    await page.getByLabel(t('support:questions.unread')).click();
    await device.setOnline(false);
    await page.getByRole('textbox').fill('Thank you. It was 15 March 2024.');
    await page.getByRole('button', { name: t('support:chat.send') }).click();
    await captureScene('thread-pending');
  });

  test('inbox and editor', async ({ device, page, captureScene }) => {
    await device.openAs({ email: 'consultant@pentad.example' }, '/support');
    await page.getByText(t('support:inbox.oldestFirst')).waitFor();
    await captureScene('inbox');

    await page
      .getByRole('button', { name: t('support:inbox.waiting', { time: '' }) })
      .first()
      .click();
    await page
      .getByRole('textbox')
      .fill(
        'You can file now. Attach the certificates that you have, and add the last one when it arrives.',
      );
    await captureScene('inbox-thread');

    await page.getByRole('button', { name: t('support:inbox.sendAndResolve') }).click();
    await page.getByText(t('support:inbox.resolved')).waitFor();
    await captureScene('inbox-thread-resolved');

    await page.goto('/support?section=articles');
    await page.getByText('A checklist for HR').click();
    await captureScene('article-draft');

    await page.getByRole('button', { name: t('support:editor.editTitle') }).click();
    await captureScene('article-editor');

    await page.getByRole('radio', { name: t('support:editor.preview') }).click();
    await captureScene('article-editor-preview');

    await page.getByRole('button', { name: t('support:editor.delete') }).click();
    await captureScene('article-delete');
  });
});

test('empty support', async ({ server, device, page, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/support');
  await page.getByText(t('support:articles.emptyTitle')).waitFor();
  await captureScene('support-articles-empty');

  await page.getByRole('radio', { name: t('support:sections.questions') }).click();
  await captureScene('support-questions-empty');

  await page.getByRole('button', { name: t('support:ask.action') }).click();
  await page.getByRole('button', { name: t('support:newQuestion.send') }).click();
  await captureScene('question-new-errors');

  await device.openAs(await server.createUser('consultant'), '/support');
  await page.getByText(t('support:inbox.empty.open.title')).waitFor();
  await captureScene('inbox-empty');
});

test('long texts and every Markdown format', async ({ server, device, page, captureScene }) => {
  const { user, consultant } = await createConversation(server);
  const threadId = await createThread(user, LONG_TITLE);

  await consultant.putRecords('articles', [
    buildArticle({ title: LONG_TITLE }),
    buildArticle({ title: 'Formats', body: EVERY_MARKDOWN_FORMAT }),
  ]);
  await postMessage(consultant, threadId, `${LONG_TITLE}\n\nhttps://example.com/${'a'.repeat(60)}`);

  await device.openAs(user, '/support?section=articles');
  await page.getByRole('searchbox').fill('vaccination');
  await captureScene('support-articles-no-match');

  await page.getByRole('button', { name: t('support:articles.showAll') }).click();
  await device.setOnline(false);
  await captureScene('support-articles-offline');

  await page.getByText('Formats').click();
  await captureScene('article-formats');

  await device.setOnline(true);
  await page.goto(`/thread/${threadId}`);
  await page.getByRole('textbox').fill(LONG_TITLE.repeat(9));
  await captureScene('thread-too-long');

  // The server rejects U+0000.
  await page.getByRole('textbox').fill('It was 15 March 2024.\u0000');
  await page.getByRole('button', { name: t('support:chat.send') }).click();
  await page.getByRole('button', { name: t('common:actions.edit') }).click();
  await captureScene('thread-failed');
});

test('a thread that does not load', async ({ server, device, page, captureScene }) => {
  const { consultant, threadId } = await createConversation(server);

  await page.route('**/messages', () => undefined);
  await device.openAs(consultant, `/thread/${threadId}`);
  await page.getByRole('log').getByRole('progressbar').waitFor();
  await captureScene('thread-loading');

  await page.route('**/messages', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await page.getByText(t('support:chat.historyFailed')).waitFor();
  await captureScene('thread-error');

  await device.setOnline(false);
  await captureScene('thread-offline');
});
