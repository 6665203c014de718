import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDiscardGuard } from '@/components/ui/form/useDiscardGuard';
import { useFieldSchemas } from '@/components/ui/form/useFieldSchemas';
import { useConfirmation } from '@/components/ui/useConfirmation';
import { useGoBack } from '@/components/ui/useGoBack';
import { useToast } from '@/components/ui/useToast';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import type { Article } from '@/domain/models';
import { ARTICLE_TOPICS } from '@/domain/threads';
import { useServices } from '@/platform/ServicesContext';

import { ARTICLES_HREF } from './supportHrefs';

export type ArticleValues = Pick<Article, 'topic' | 'title' | 'body'>;

interface ArticleForm {
  form: UseFormReturn<ArticleValues>;
  saveArticle: (values: ArticleValues, isDraft: boolean) => Promise<void>;
  confirmDeletion: (article: Article) => Promise<void>;
}

/** Without `article`, saving creates one. A stored change leaves the screen; a failed one sets the root error. */
export function useArticleForm(article: Article | undefined): ArticleForm {
  const { t } = useTranslation(['support', 'common']);
  const { createId } = useServices();
  const { createRecords, updateRecord, deleteRecords } = useRecordWriter();
  const { createTextSchema } = useFieldSchemas();
  const requestConfirmation = useConfirmation();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const goBack = useGoBack(ARTICLES_HREF);

  const schema = z.object({
    topic: z.enum(ARTICLE_TOPICS, t('topicRequired')),
    title: createTextSchema(MAX_LENGTHS.title, t('editor.titleRequired')),
    body: createTextSchema(MAX_LENGTHS.articleBody, t('editor.bodyRequired')),
  });
  const form = useForm<ArticleValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      topic: article?.topic,
      title: article?.title ?? '',
      body: article?.body ?? '',
    },
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function finishWrite(
    write: Promise<void>,
    message: string,
    leave: () => void,
  ): Promise<void> {
    try {
      await write;
      disableGuard();
      showToast({ message });
      leave();
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  function describeSave(isDraft: boolean): string {
    if (isDraft) {
      return t('editor.savedDraft');
    }

    return t(article && !article.isDraft ? 'editor.savedChanges' : 'editor.savedPublished');
  }

  function saveArticle(values: ArticleValues, isDraft: boolean): Promise<void> {
    // The server omits a false `isDraft`, which must not count as a change.
    const write = article
      ? updateRecord('articles', { isDraft: false, ...article }, { ...values, isDraft })
      : createRecords('articles', [{ id: createId(), ...values, isDraft }]);

    return finishWrite(write, describeSave(isDraft), goBack);
  }

  async function confirmDeletion({ id, title }: Article): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage', { title }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await finishWrite(deleteRecords('articles', [id]), t('editor.deleted'), () =>
        router.dismissTo(ARTICLES_HREF),
      );
    }
  }

  return { form, saveArticle, confirmDeletion };
}
