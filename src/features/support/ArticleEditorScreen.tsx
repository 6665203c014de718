import { useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCollection } from '@/data/records/useCollection';
import type { Article } from '@/domain/models';
import { ARTICLE_TOPICS } from '@/domain/threads';

import { ArticleContent } from './ArticleContent';
import { MarkdownField } from './MarkdownField';
import { ARTICLES_HREF } from './supportHrefs';
import { TopicField } from './TopicField';
import { type ArticleValues, useArticleForm } from './useArticleForm';
import { useIsConsultant } from './useIsConsultant';

const MODES = ['write', 'preview'] as const;

export function ArticleEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { listedRecords } = useCollection('articles');
  const isConsultant = useIsConsultant();

  // The editor keeps the article that it opened with, so it sends only the fields edited here.
  const [article] = useState(() => listedRecords.find((candidate) => candidate.id === id));

  return isConsultant && (article || !id) ? (
    <ArticleEditor article={article} />
  ) : (
    <NotFoundScreen />
  );
}

function ArticleEditor({ article }: { article: Article | undefined }): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const { form, saveArticle, confirmDeletion } = useArticleForm(article);
  const [mode, setMode] = useState<(typeof MODES)[number]>('write');
  const isPublished = article !== undefined && !article.isDraft;
  const isSaving = form.formState.isSubmitting || form.formState.isSubmitSuccessful;

  function submitForm(isDraft: boolean): Promise<void> {
    return form.handleSubmit(
      (values) => saveArticle(values, isDraft),
      () => setMode('write'),
    )();
  }

  return (
    <FormScreen
      title={t(article ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={t(isPublished ? 'editor.published' : 'draft')}
      fallbackHref={ARTICLES_HREF}
      error={form.formState.errors.root?.message}
      actions={
        article && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('editor.delete')}
            onPress={() => confirmDeletion(article)}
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

function ArticleFields({ control }: { control: Control<ArticleValues> }): ReactElement {
  const { t } = useTranslation('support');

  return (
    <>
      <Controller
        control={control}
        name="topic"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <TopicField
            topics={ARTICLE_TOPICS}
            value={value}
            error={error?.message}
            onChange={onChange}
          />
        )}
      />
      <FormTextField
        multiline
        submitBehavior="blurAndSubmit"
        control={control}
        name="title"
        label={t('editor.titleLabel')}
      />
      <Controller
        control={control}
        name="body"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <MarkdownField value={value} error={error?.message} onChange={onChange} />
        )}
      />
    </>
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
