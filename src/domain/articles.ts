import type { Article, ArticleTopic } from './models';
import { filterByText } from './textSearch';
import { ARTICLE_TOPICS } from './threads';

const WORDS_PER_MINUTE = 180;

export interface ArticleGroup {
  topic: ArticleTopic;
  articles: Article[];
}

/** Groups the articles whose title or text matches `query` by topic, newest first. */
export function groupArticles(articles: readonly Article[], query: string): ArticleGroup[] {
  const matches = filterByText(articles, query, ({ title, body }) => `${title} ${body}`)
    .sort((first, second) => getPublicationTime(first) - getPublicationTime(second))
    .reverse();

  return ARTICLE_TOPICS.map((topic) => ({
    topic,
    articles: matches.filter((article) => article.topic === topic),
  })).filter((group) => group.articles.length > 0);
}

export function estimateReadingMinutes(body: string): number {
  return Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
}

// Drafts and unsent articles have no publication time, and count as the newest.
function getPublicationTime({ publishedAt }: Article): number {
  return publishedAt ? Date.parse(publishedAt) : Number.MAX_SAFE_INTEGER;
}
