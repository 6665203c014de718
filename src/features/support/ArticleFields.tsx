import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form/FormTextField';
import { ARTICLE_TOPICS } from '@/domain/threads';

import { MarkdownField } from './MarkdownField';
import { TopicField } from './TopicField';
import type { ArticleValues } from './useArticleForm';

export function ArticleFields({ control }: { control: Control<ArticleValues> }): ReactElement {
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
