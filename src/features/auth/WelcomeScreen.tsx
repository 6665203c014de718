import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSheet } from '@/components/LanguageSheet';
import { Column } from '@/components/ui/Column';
import { TextButton } from '@/components/ui/TextButton';
import { useSheet } from '@/components/ui/useSheet';
import { LANGUAGE_NAMES } from '@/lib/i18n/languages';
import { useLanguage } from '@/lib/i18n/useLanguage';

import { AuthScreen } from './AuthScreen';
import { EmailForm } from './EmailForm';
import { WelcomeIntro } from './WelcomeIntro';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const languageSheet = useSheet();

  return (
    <AuthScreen>
      <WelcomeIntro />
      <Column gap="sm">
        <EmailForm />
        <TextButton
          icon={Globe}
          label={languageName}
          aria-label={t('changeLanguage', { language: languageName })}
          onPress={languageSheet.open}
        />
      </Column>
      <LanguageSheet {...languageSheet.props} />
    </AuthScreen>
  );
}
