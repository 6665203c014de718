import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useToast } from '@/components/ui/useToast';

import { useCountdown } from './useCountdown';
import { useSendCode } from './useSendCode';
import type { SignInError } from './useSignInError';

interface ResendButtonProps {
  email: string;
  initialDelaySeconds: number;
  signInError: SignInError;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function ResendButton({
  email,
  initialDelaySeconds,
  signInError,
}: ResendButtonProps): ReactElement | null {
  const { t } = useTranslation('auth');
  const sendCode = useSendCode();
  const showToast = useToast();
  const countdown = useCountdown(initialDelaySeconds);
  const [isSending, setIsSending] = useState(false);

  async function resendCode(): Promise<void> {
    signInError.clear();
    setIsSending(true);

    try {
      const { isSent, resendDelaySeconds } = await sendCode(email);

      countdown.start(resendDelaySeconds);

      if (isSent) {
        showToast({ message: t('code.resent') });
      }
    } catch (error) {
      signInError.show(error);
    } finally {
      setIsSending(false);
    }
  }

  if (signInError.isLocked) {
    return null;
  }

  if (countdown.secondsLeft > 0) {
    return (
      <Text variant="caption" color="secondary" align="center" style={styles.timer}>
        {t('code.resendTimer', { time: formatCountdown(countdown.secondsLeft) })}
      </Text>
    );
  }

  return (
    <TextButton
      icon={RefreshCw}
      label={t('code.resend')}
      isDisabled={isSending}
      onPress={resendCode}
    />
  );
}

const styles = StyleSheet.create({ timer: { paddingVertical: 13, fontVariant: ['tabular-nums'] } });
