import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { useFieldSchemas } from '@/components/ui/form/useFieldSchemas';
import { useFormScroll } from '@/components/ui/form/useFormScroll';
import { FormScreen } from '@/components/ui/FormScreen';
import { useFormSave } from '@/components/useFormSave';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import { EMPTY_DRAFTS, type QuestionDraft } from '@/data/support/supportScope';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { THREAD_TOPICS } from '@/domain/threads';
import { useServices } from '@/platform/ServicesContext';

import { CharacterCounter } from './CharacterCounter';
import { TopicField } from './TopicField';

/** The form is kept as a draft, so leaving it loses nothing and needs no confirmation. */
export function NewQuestionScreen(): ReactElement {
  const { t } = useTranslation('support');
  const params = useLocalSearchParams<{ topic?: string }>();
  const { createId } = useServices();
  const { recordWriter, support } = useAccountScope();
  const { createTextSchema } = useFieldSchemas();
  const { scrollRef, scrollToTop } = useFormScroll();
  const { isSaving, errorMessage, attemptSave } = useFormSave();

  const schema = z.object({
    topic: z.enum(THREAD_TOPICS, t('topicRequired')),
    body: createTextSchema(MAX_LENGTHS.messageBody, t('newQuestion.required')),
  });
  const { control, handleSubmit } = useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: buildInitialQuestion(support.draftStore.getState().question, params.topic),
  });
  const [topic, body] = useWatch({ control, name: ['topic', 'body'] });

  useEffect(() => {
    support.draftStore.setState({ question: { topic, body } });
  }, [support, topic, body]);

  async function sendQuestion(question: z.infer<typeof schema>): Promise<void> {
    const threadId = createId();

    await recordWriter.sendMessage(threadId, { id: createId(), ...question });
    support.draftStore.setState({ question: EMPTY_DRAFTS.question });
    router.replace(`/thread/${threadId}`);
  }

  const submitForm = handleSubmit(
    (question) => attemptSave(() => sendQuestion(question)),
    scrollToTop,
  );

  return (
    <FormScreen
      title={t('newQuestion.title')}
      subtitle={t('subtitle')}
      fallbackHref="/support"
      scrollRef={scrollRef}
      error={errorMessage}
      footer={<Button label={t('newQuestion.send')} isLoading={isSaving} onPress={submitForm} />}
    >
      <ConnectionBanner />
      <Controller
        control={control}
        name="topic"
        render={({ field, fieldState }) => (
          <TopicField
            topics={THREAD_TOPICS}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Column gap="xs">
        <FormTextField
          multiline
          control={control}
          name="body"
          label={t('newQuestion.label')}
          placeholder={t('newQuestion.placeholder')}
          style={styles.body}
        />
        <CharacterCounter text={body} maxLength={MAX_LENGTHS.messageBody} />
      </Column>
      <Banner tone="neutral" icon={ShieldCheck} message={t('newQuestion.privacy')} />
    </FormScreen>
  );
}

/** A started question keeps its own topic. Otherwise the topic is that of the article being read. */
function buildInitialQuestion(draft: QuestionDraft, topicParam: string | undefined): QuestionDraft {
  return draft.body
    ? draft
    : { body: '', topic: THREAD_TOPICS.find((topic) => topic === topicParam) };
}

const styles = StyleSheet.create({ body: { minHeight: 160, maxHeight: 240 } });
