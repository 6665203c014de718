import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import { useErrorMessage } from '@/components/useErrorMessage';

import { useCountdown } from './useCountdown';

export interface SignInError {
  message: string | undefined;
  isLocked: boolean;
  show: (error: unknown) => void;
  clear: () => void;
}

/** The last failure of a sign-in request. The message of a lock counts its minutes down, then disappears. */
export function useSignInError(): SignInError {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const lockCountdown = useCountdown();
  const [requestError, setRequestError] = useState<unknown>();
  const isLocked = lockCountdown.secondsLeft > 0;
  const requestMessage = requestError === undefined ? undefined : getErrorMessage(requestError);

  return {
    isLocked,
    message: isLocked
      ? t('locked', { count: Math.ceil(lockCountdown.secondsLeft / 60) })
      : requestMessage,

    show: (error) => {
      if (error instanceof ApiError && error.code === 'email_locked' && error.retryAfterSeconds) {
        lockCountdown.start(error.retryAfterSeconds);
      } else {
        setRequestError(error);
      }
    },

    clear: () => {
      lockCountdown.start(0);
      setRequestError(undefined);
    },
  };
}
