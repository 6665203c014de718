import { useRef } from 'react';

import { useErrorMessage } from '@/components/useErrorMessage';

import type { PersonForm, PersonValues } from './usePersonForm';

/** Returns a function that validates `form` and calls `savePerson`. A rejection becomes the form's root error. */
export function usePersonSubmit(
  form: PersonForm,
  savePerson: (values: PersonValues) => Promise<void>,
): () => Promise<void> {
  const getErrorMessage = useErrorMessage();

  // A second tap, during the save or while the screen closes, must not save the person again.
  const hasSubmittedRef = useRef(false);

  async function submitValues(values: PersonValues): Promise<void> {
    if (hasSubmittedRef.current) {
      return;
    }

    hasSubmittedRef.current = true;

    try {
      await savePerson(values);
    } catch (error) {
      hasSubmittedRef.current = false;
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  return () => form.handleSubmit(submitValues)();
}
