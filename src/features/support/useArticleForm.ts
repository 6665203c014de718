import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFieldSchemas } from '@/components/ui/form/useFieldSchemas';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import type { Article } from '@/domain/models';
import { ARTICLE_TOPICS } from '@/domain/threads';

// As the toolbar's Link button leaves it: `[label]()` or `[label](https://)`.
const INCOMPLETE_LINK = /\]\((https:\/\/)?\)/;

export type ArticleValues = Pick<Article, 'topic' | 'title' | 'body'>;

/** The form of `article`, or of a new article when it is undefined. */
export function useArticleForm(article: Article | undefined): UseFormReturn<ArticleValues> {
  const { t } = useTranslation('support');
  const { createTextSchema } = useFieldSchemas();

  const schema = z.object({
    topic: z.enum(ARTICLE_TOPICS, t('topicRequired')),
    title: createTextSchema(MAX_LENGTHS.title, t('editor.titleRequired')),
    body: createTextSchema(MAX_LENGTHS.articleBody, t('editor.bodyRequired')).refine(
      (body) => !INCOMPLETE_LINK.test(body),
      t('editor.linkIncomplete'),
    ),
  });

  return useForm<ArticleValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      topic: article?.topic,
      title: article?.title ?? '',
      body: article?.body ?? '',
    },
  });
}
