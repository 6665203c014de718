import { ApiError } from '@/api/apiError';
import { useSession } from '@/data/session/useSession';
import { useLanguage } from '@/lib/i18n/useLanguage';

const RESEND_DELAY_SECONDS = 60;

interface SendCodeResult {
  /** False when the server refused because the previous code is still unused. */
  isSent: boolean;
  resendDelaySeconds: number;
}

export function useSendCode(): (email: string) => Promise<SendCodeResult> {
  const session = useSession();
  const language = useLanguage();

  return async function sendCode(email: string): Promise<SendCodeResult> {
    try {
      await session.requestCode(email, language);

      return { isSent: true, resendDelaySeconds: RESEND_DELAY_SECONDS };
    } catch (error) {
      if (error instanceof ApiError && error.code === 'code_rate_limited') {
        return {
          isSent: false,
          resendDelaySeconds: error.retryAfterSeconds ?? RESEND_DELAY_SECONDS,
        };
      }

      throw error;
    }
  };
}
