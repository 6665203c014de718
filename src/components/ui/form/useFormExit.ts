import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/useConfirmation';
import { useGoBack } from '@/components/ui/useGoBack';

/** Ways to leave a form after a save or a deletion, without the question about unsaved edits. */
interface FormExit {
  closeForm: () => void;
  /** Also closes the screens between the form and `href`. */
  closeFormTo: (href: string) => void;
}

/** Asks before a form with unsaved edits is left by its back button, a swipe or Android back. */
export function useFormExit(hasUnsavedEdits: boolean, fallbackHref?: string): FormExit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack(fallbackHref);
  const requestConfirmation = useConfirmation();
  const isClosingRef = useRef(false);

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
    if (isClosingRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  // A second tap during the closing transition must not close the previous screen too.
  function navigateOnce(navigate: () => void): void {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      navigate();
    }
  }

  return {
    closeForm: () => navigateOnce(goBack),
    closeFormTo: (href) => navigateOnce(() => router.dismissTo(href)),
  };
}
