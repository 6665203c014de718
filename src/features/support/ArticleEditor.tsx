import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormExit } from '@/components/ui/form/useFormExit';
import { useFormScroll } from '@/components/ui/form/useFormScroll';
import { FormScreen } from '@/components/ui/FormScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Deletion } from '@/components/useDeletionRequest';
import { useFormSave } from '@/components/useFormSave';
import type { Article } from '@/domain/models';

import { ArticleContent } from './ArticleContent';
import { ArticleFields } from './ArticleFields';
import { ARTICLES_HREF } from './supportHrefs';
import { type ArticleValues, useArticleForm } from './useArticleForm';
import { useSaveArticle } from './useSaveArticle';

const MODES = ['write', 'preview'] as const;

export function ArticleEditor({ article }: { article: Article | undefined }): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const form = useArticleForm(article);
  const { closeForm, closeFormTo } = useFormExit(form.formState.isDirty, ARTICLES_HREF);
  const { isSaving, errorMessage, attemptSave } = useFormSave();
  const { scrollRef, scrollToTop } = useFormScroll();
  const saveArticle = useSaveArticle(article);
  const [mode, setMode] = useState<(typeof MODES)[number]>('write');
  const isPublished = article !== undefined && !article.isDraft;

  const deletion: Deletion | undefined = article && {
    collection: 'articles',
    id: article.id,
    title: t('editor.deleteTitle'),
    message: t('editor.deleteMessage', { title: article.title }),
    successMessage: t('editor.deleted'),
  };

  function showErrors(errors: FieldErrors<ArticleValues>): void {
    setMode('write');

    if (errors.topic) {
      scrollToTop();
    }
  }

  function submitForm(isDraft: boolean): Promise<void> {
    return form.handleSubmit(
      (values) => attemptSave(() => saveArticle(values, isDraft).then(closeForm)),
      showErrors,
    )();
  }

  return (
    <FormScreen
      title={t(article ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={t(isPublished ? 'editor.published' : 'draft')}
      fallbackHref={ARTICLES_HREF}
      scrollRef={scrollRef}
      error={errorMessage}
      actions={
        deletion && (
          <DeleteButton
            label={t('editor.delete')}
            deletion={deletion}
            onDeleted={() => closeFormTo(ARTICLES_HREF)}
          />
        )
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(isPublished ? 'editor.unpublish' : 'editor.saveDraft')}
            isDisabled={isSaving}
            onPress={() => submitForm(true)}
          />
          <Button
            label={t(isPublished ? 'common:actions.save' : 'editor.publish')}
            isDisabled={isSaving}
            onPress={() => submitForm(false)}
          />
        </ButtonRow>
      }
    >
      <SegmentedControl
        label={t('editor.mode')}
        options={MODES.map((value) => ({ value, label: t(`editor.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'write' ? (
        <ArticleFields control={form.control} />
      ) : (
        <ArticlePreview values={form.getValues()} />
      )}
    </FormScreen>
  );
}

function ArticlePreview({ values }: { values: ArticleValues }): ReactElement {
  const { t } = useTranslation('support');

  return values.body.trim() ? (
    <ArticleContent article={values} />
  ) : (
    <EmptyState
      icon={Eye}
      tone="neutral"
      title={t('editor.previewEmptyTitle')}
      message={t('editor.previewEmptyMessage')}
    />
  );
}
