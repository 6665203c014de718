import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from './ui/useToast';

/** Returns a function that opens `url` in the browser or the mail app. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('errors');
  const showToast = useToast();

  return (url) => {
    openURL(url).catch(() => showToast({ message: t('link'), tone: 'danger' }));
  };
}
