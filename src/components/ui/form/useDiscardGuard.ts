import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/useConfirmation';

/**
 * Asks before a screen with unsaved edits is left by its back button, a swipe or Android back.
 * Call the returned function before navigating away after a save or a deletion.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('discardEdits.title'),
      message: t('discardEdits.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discardEdits.keep'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function disableGuard(): void {
    isDisabledRef.current = true;
  };
}
