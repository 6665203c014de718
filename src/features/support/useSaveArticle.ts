import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import type { Article } from '@/domain/models';
import { useServices } from '@/platform/ServicesContext';

import type { ArticleValues } from './useArticleForm';

/** Returns a function that saves `article`, or creates one when it is undefined. */
export function useSaveArticle(
  article: Article | undefined,
): (values: ArticleValues, isDraft: boolean) => Promise<void> {
  const { t } = useTranslation('support');
  const { createId } = useServices();
  const { createRecords, updateRecord } = useRecordWriter();
  const showToast = useToast();

  function describeSave(isDraft: boolean): string {
    if (isDraft) {
      return t('editor.savedDraft');
    }

    return t(article && !article.isDraft ? 'editor.savedChanges' : 'editor.savedPublished');
  }

  return async function saveArticle(values, isDraft) {
    if (article) {
      // The server omits a false `isDraft`, which must not count as a change.
      await updateRecord('articles', { isDraft: false, ...article }, { ...values, isDraft });
    } else {
      await createRecords('articles', [{ id: createId(), ...values, isDraft }]);
    }

    showToast({ message: describeSave(isDraft) });
  };
}
