import { useCallback } from 'react';

import { useToast } from './ui/useToast';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that reports a failed action that has no form to show its error. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return useCallback(
    (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
    [getErrorMessage, showToast],
  );
}
