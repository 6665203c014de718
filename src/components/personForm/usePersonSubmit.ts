import { useErrorMessage } from '@/components/useErrorMessage';

import type { PersonForm, PersonValues } from './usePersonForm';

/** Returns a function that validates `form` and calls `savePerson`. A rejection becomes the form's root error. */
export function usePersonSubmit(
  form: PersonForm,
  savePerson: (values: PersonValues) => Promise<void>,
): () => Promise<void> {
  const getErrorMessage = useErrorMessage();

  return form.handleSubmit(async (values) => {
    try {
      await savePerson(values);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  });
}
