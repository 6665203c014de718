import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import { useSession } from '@/data/session/useSession';
import { useLanguage } from '@/lib/i18n/useLanguage';

import { CODE_LENGTH } from './CodeInput';
import type { SignInError } from './useSignInError';

interface CodeVerification {
  code: string;
  /** What is wrong with the typed code. */
  codeError: string | undefined;
  isVerifying: boolean;
  /** Submits the code once it is complete. */
  changeCode: (code: string) => void;
  submitCode: () => void;
}

export function useCodeVerification(email: string, signInError: SignInError): CodeVerification {
  const { t } = useTranslation('auth');
  const session = useSession();
  const language = useLanguage();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);

  async function verifyCode(submittedCode: string): Promise<void> {
    signInError.clear();
    setIsVerifying(true);

    try {
      await session.verifyCode(email, submittedCode, language);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'invalid_code') {
        setCode('');
        setCodeError(t('code.invalid'));
      } else {
        signInError.show(error);
      }
    } finally {
      setIsVerifying(false);
    }
  }

  function changeCode(newCode: string): void {
    if (isVerifying || newCode === code) {
      return;
    }

    setCode(newCode);
    setCodeError(undefined);

    if (newCode.length === CODE_LENGTH) {
      void verifyCode(newCode);
    }
  }

  function submitCode(): void {
    if (code.length === CODE_LENGTH) {
      void verifyCode(code);
    } else {
      setCodeError(t('code.incomplete'));
    }
  }

  return { code, codeError, isVerifying, changeCode, submitCode };
}
