import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { useGoBack } from './useGoBack';

interface BackButtonProps {
  variant?: 'raised' | 'onGradient';
  fallbackHref?: Href;
}

export function BackButton({ variant, fallbackHref }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack(fallbackHref);

  return (
    <IconButton icon={ArrowLeft} label={t('actions.back')} variant={variant} onPress={goBack} />
  );
}
