import { useRef, useState } from 'react';

import { useErrorMessage } from './useErrorMessage';

export interface FormSave {
  isSaving: boolean;
  /** Why the last save failed. */
  errorMessage: string | undefined;
  /** Runs `save`, unless an earlier one is running or has succeeded. Never rejects. */
  attemptSave: (save: () => Promise<void>) => Promise<void>;
  /** For a form that stays open after a save, to take another record. */
  allowNextSave: () => void;
}

export function useFormSave(): FormSave {
  const getErrorMessage = useErrorMessage();
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<unknown>();

  // A second tap, during the save or the closing transition, must not save the record again.
  const isLockedRef = useRef(false);

  function allowNextSave(): void {
    isLockedRef.current = false;
  }

  async function attemptSave(save: () => Promise<void>): Promise<void> {
    if (isLockedRef.current) {
      return;
    }

    isLockedRef.current = true;
    setError(undefined);
    setIsSaving(true);

    try {
      await save();
    } catch (saveError) {
      allowNextSave();
      setError(saveError);
    }

    setIsSaving(false);
  }

  return {
    isSaving,
    errorMessage: error === undefined ? undefined : getErrorMessage(error),
    attemptSave,
    allowNextSave,
  };
}
