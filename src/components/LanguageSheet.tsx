import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/OptionList';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { SheetVisibility } from '@/components/ui/useSheet';
import type { Preferences } from '@/data/preferences/preferences';
import { usePreferences } from '@/data/preferences/usePreferences';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n/languages';

export function LanguageSheet(props: SheetVisibility): ReactElement {
  const { t } = useTranslation('profile');
  const { language, setPreferences } = usePreferences();

  const options: Option<Preferences['language']>[] = [
    { value: 'system', label: t('systemDefault') },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];

  return (
    <OptionSheet
      {...props}
      title={t('language')}
      options={options}
      value={language}
      onChange={(value) => setPreferences({ language: value })}
    />
  );
}
