import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Article } from '@/domain/models';
import { renderApp, waitUntilSynced } from '@test/renderApp';
import { pressButton, pressRadio } from '@test/screenSteps';
import { buildArticle, createConversation } from '@test/server/supportData';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice } from '@test/testDevice';

async function renderWithArticles(reader: 'user' | 'consultant', articles: Article[], url: string) {
  const conversation = await createConversation(await startFakeServer());
  const device = await createTestDevice(conversation.server, conversation[reader]);

  await conversation.consultant.putRecords('articles', articles);
  await renderApp(device, url);

  return { ...conversation, device };
}

async function readArticle(body: string) {
  const article = buildArticle({ body });

  await renderWithArticles('user', [article], `/article/${article.id}`);
  await screen.findByRole('heading', { name: article.title });
}

async function editArticle(article: Article) {
  const context = await renderWithArticles(
    'consultant',
    [article],
    `/article-editor?id=${article.id}`,
  );

  await screen.findByDisplayValue(article.title);

  return context;
}

describe('reading', () => {
  it('finds an article by words of its text', async () => {
    const articles = [buildArticle(), buildArticle({ title: 'Приказы', body: 'Ещё один приказ' })];

    await renderWithArticles('user', articles, '/support');
    fireEvent.changeText(await screen.findByRole('searchbox'), 'ОДИН еще');

    expect(await screen.findByText('Приказы')).toBeOnTheScreen();
    expect(screen.queryByText('Filing a portfolio')).toBeNull();
  });

  it('shows raw HTML as text', async () => {
    await readArticle('<script>alert(1)</script>');

    expect(screen.getByText('<script>alert(1)</script>')).toBeOnTheScreen();
  });

  it('opens a web link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await readArticle('[Portal](https://example.com/a)');

    await userEvent.press(screen.getByRole('link'));

    expect(openUrl).toHaveBeenCalledWith('https://example.com/a');
  });

  it('makes no link of another scheme', async () => {
    await readArticle('[call](tel:112), [app](pentad://sync)');

    expect(screen.queryByRole('link')).toBeNull();
  });

  it('loads an image only when it is tapped', async () => {
    await readArticle('![A sample report](https://example.com/report.png)');
    expect(screen.queryByRole('img', { name: 'A sample report' })).toBeNull();

    await pressButton(/A sample report/);

    expect(screen.getByRole('img', { name: 'A sample report' })).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('is closed to users', async () => {
    await renderWithArticles('user', [], '/article-editor');

    expect(await screen.findByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  });

  it('leaves the preview to show what is missing', async () => {
    await renderWithArticles('consultant', [], '/article-editor');
    await pressRadio('Preview');
    await pressButton('Publish');

    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
    expect(screen.getByText("Write the article's text")).toBeOnTheScreen();
    expect(screen.getByText('Choose a topic')).toBeOnTheScreen();
  });

  it("keeps a colleague's edit of another field", async () => {
    const article = buildArticle();
    const { device, consultant } = await editArticle(article);

    await act(() => consultant.putRecords('articles', [{ ...article, body: 'A newer text' }]));
    fireEvent.changeText(screen.getByLabelText('Title'), 'A newer title');
    await pressButton('Save');
    await screen.findByText('Changes saved');
    await waitUntilSynced(device);

    expect(await consultant.listRecords('articles')).toMatchObject([
      { title: 'A newer title', body: 'A newer text' },
    ]);
  });

  it('refuses a link without an address', async () => {
    await editArticle(buildArticle({ body: 'Open [the portal](https://)' }));

    await pressButton('Save');

    expect(await screen.findByText(/^A link has no address/)).toBeOnTheScreen();
  });

  it('takes an unpublished article away from users', async () => {
    const { device, user } = await editArticle(buildArticle());

    await pressButton('Unpublish');
    await screen.findByText('Saved as a draft');
    await waitUntilSynced(device);

    expect(await user.listRecords('articles')).toEqual([]);
  });

  it('deletes an article after a confirmation that names it', async () => {
    const { device, consultant } = await editArticle(buildArticle());

    await pressButton('Delete article');
    await screen.findByText(/“Filing a portfolio” will be removed/);
    await pressButton('Delete');
    await screen.findByText('No articles yet');
    await waitUntilSynced(device);

    expect(await consultant.listRecords('articles')).toEqual([]);
  });
});
