import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useMemo, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance } from 'react-native';

import type { Preferences } from '@/data/preferences/preferences';
import { createI18n } from '@/lib/i18n/createI18n';
import { type Language, LANGUAGES } from '@/lib/i18n/languages';
import { ThemeProvider } from '@/lib/theme/ThemeProvider';
import type { ColorScheme } from '@/lib/theme/themes';
import { useServices } from '@/platform/ServicesContext';

interface AppearanceProviderProps {
  preferences: Preferences;
  children: ReactNode;
}

/** Resolves the language and theme preferences against the system's settings. */
export function AppearanceProvider({
  preferences,
  children,
}: AppearanceProviderProps): ReactElement {
  const { setNativeColorScheme } = useServices();
  const systemLanguage = useSystemLanguage();
  const systemColorScheme = useSyncExternalStore(subscribeToAppearance, getSystemColorScheme);

  const language = preferences.language === 'system' ? systemLanguage : preferences.language;
  const colorScheme = preferences.theme === 'system' ? systemColorScheme : preferences.theme;
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => {
    setNativeColorScheme(preferences.theme);
  }, [preferences.theme, setNativeColorScheme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider colorScheme={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);

  return () => subscription.remove();
}

function getSystemColorScheme(): ColorScheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

function useSystemLanguage(): Language {
  const supportedLanguages = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );

  return supportedLanguages[0] ?? 'en';
}
