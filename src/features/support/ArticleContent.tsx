import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import type { Article } from '@/domain/models';

import { MarkdownText } from './MarkdownText';
import { useArticleCaption } from './useArticleCaption';

interface ArticleContentProps {
  article: Pick<Article, 'title' | 'body' | 'updatedAt'>;
}

/** An article as readers see it, and as the editor previews it. */
export function ArticleContent({ article }: ArticleContentProps): ReactElement {
  const caption = useArticleCaption(article);

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {article.title}
        </Text>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      </Column>
      <MarkdownText source={article.body} />
    </Column>
  );
}
