import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSheet } from '@/components/LanguageSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSheet } from '@/components/ui/useSheet';
import { useAccount } from '@/data/account/useAccount';
import { LANGUAGE_NAMES } from '@/lib/i18n/languages';
import { useLanguage } from '@/lib/i18n/useLanguage';

import { SyncRow } from './SyncRow';
import { ThemeRow } from './ThemeRow';

export function AppLinks(): ReactElement {
  const { t } = useTranslation('profile');
  const language = useLanguage();
  const languageSheet = useSheet();
  const hasReminders = useAccount().role !== 'consultant';

  return (
    <>
      <ListGroup title={t('appSection')}>
        <ListRow
          icon={Settings}
          title={t('settings')}
          subtitle={t(hasReminders ? 'settingsDescription' : 'consultant.settingsDescription')}
          onPress={() => router.navigate('/settings')}
        />
        <SyncRow />
        <ListRow
          icon={Globe}
          title={t('language')}
          value={LANGUAGE_NAMES[language]}
          onPress={languageSheet.open}
        />
        <ThemeRow />
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          subtitle={t('privacy.subtitle')}
          onPress={() => router.navigate('/privacy')}
        />
      </ListGroup>
      <LanguageSheet {...languageSheet.props} />
    </>
  );
}
