import { useTranslation } from 'react-i18next';

import { estimateReadingMinutes } from '@/domain/articles';
import type { Article } from '@/domain/models';
import { joinDetails } from '@/lib/format/joinDetails';
import { useFormatters } from '@/lib/format/useFormatters';

/** "Updated 3 Jan · 2 min read". An unsent article has no update time. */
export function useArticleCaption({
  body,
  updatedAt,
}: Pick<Article, 'body' | 'updatedAt'>): string {
  const { t } = useTranslation('support');
  const { formatDate } = useFormatters();
  const readingTime = t('articles.readingTime', { minutes: estimateReadingMinutes(body) });

  return joinDetails([
    updatedAt && t('articles.updated', { date: formatDate(updatedAt) }),
    readingTime,
  ]);
}
