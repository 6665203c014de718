import { Redirect, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useGoBack } from '@/components/ui/useGoBack';

import { AuthScreen } from './AuthScreen';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { useCodeVerification } from './useCodeVerification';
import { useSignInError } from './useSignInError';

export function VerifyScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { email = '', resendDelaySeconds } = useLocalSearchParams<{
    email?: string;
    resendDelaySeconds?: string;
  }>();
  const goBack = useGoBack('/sign-in');
  const signInError = useSignInError();
  const { code, codeError, isVerifying, changeCode, submitCode } = useCodeVerification(
    email,
    signInError,
  );

  if (email === '') {
    return <Redirect href="/sign-in" />;
  }

  return (
    <AuthScreen hasBackButton>
      <Column gap="md" align="center">
        <IconTile icon={MailCheck} size={72} />
        <Text role="heading" variant="title" align="center">
          {t('code.title')}
        </Text>
        <View style={styles.recipient}>
          <Text color="secondary" align="center">
            {t('code.sentTo')}
          </Text>
          <Text variant="rowTitle" align="center">
            {email}
          </Text>
        </View>
      </Column>
      <Column gap="sm">
        <Card variant="summary">
          <Field label={t('code.label')} error={codeError}>
            <CodeInput
              label={t('code.label')}
              value={code}
              onChange={changeCode}
              isInvalid={codeError !== undefined}
              isReadOnly={signInError.isLocked}
            />
          </Field>
          {signInError.message !== undefined && (
            <Banner tone="danger" message={signInError.message} />
          )}
          <Button
            label={t('code.submit')}
            isLoading={isVerifying}
            isDisabled={signInError.isLocked}
            onPress={submitCode}
          />
          <Text variant="caption" color="secondary" align="center">
            {t('code.hint')}
          </Text>
        </Card>
        <View>
          <ResendButton
            email={email}
            initialDelaySeconds={Number(resendDelaySeconds ?? 0)}
            signInError={signInError}
          />
          <TextButton label={t('code.changeEmail')} onPress={goBack} />
        </View>
      </Column>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({ recipient: { alignSelf: 'stretch' } });
