import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { Option } from '@/components/ui/OptionList';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useSheet } from '@/components/ui/useSheet';
import type { Preferences } from '@/data/preferences/preferences';
import { usePreferences } from '@/data/preferences/usePreferences';

export function ThemeRow(): ReactElement {
  const { t } = useTranslation('profile');
  const { theme, setPreferences } = usePreferences();
  const sheet = useSheet();

  const options: Option<Preferences['theme']>[] = [
    { value: 'system', icon: SunMoon, label: t('theme.system'), description: t('systemDefault') },
    { value: 'light', icon: Sun, label: t('theme.light') },
    { value: 'dark', icon: Moon, label: t('theme.dark') },
  ];

  return (
    <>
      <ListRow
        icon={SunMoon}
        title={t('theme.title')}
        value={t(`theme.${theme}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('theme.title')}
        options={options}
        value={theme}
        onChange={(value) => setPreferences({ theme: value })}
      />
    </>
  );
}
