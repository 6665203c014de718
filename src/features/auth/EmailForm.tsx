import { zodResolver } from '@hookform/resolvers/zod';
import { validate as isValidEmail } from 'email-validator';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { useFieldSchemas } from '@/components/ui/form/useFieldSchemas';
import { Text } from '@/components/ui/Text';
import { MAX_LENGTHS } from '@/domain/fieldLimits';

import { useSendCode } from './useSendCode';
import { useSignInError } from './useSignInError';

export function EmailForm(): ReactElement {
  const { t } = useTranslation('auth');
  const sendCode = useSendCode();
  const signInError = useSignInError();
  const { createTextSchema } = useFieldSchemas();

  const schema = z.object({
    email: createTextSchema(MAX_LENGTHS.email, t('email.required'))
      .toLowerCase()
      .refine(isValidEmail, t('email.invalid')),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(async ({ email }) => {
    signInError.clear();

    try {
      const { resendDelaySeconds } = await sendCode(email);

      router.navigate({ pathname: '/verify', params: { email, resendDelaySeconds } });
    } catch (error) {
      signInError.show(error);
    }
  });

  return (
    <Card variant="summary">
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      {signInError.message !== undefined && <Banner tone="danger" message={signInError.message} />}
      <Button label={t('email.submit')} isLoading={formState.isSubmitting} onPress={submitForm} />
      <Text variant="caption" color="secondary" align="center">
        {t('email.hint')}
      </Text>
    </Card>
  );
}
