// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { type Language, LANGUAGES } from './languages';
import { en } from './locales/en';
import { ru } from './locales/ru';

export function createI18n(language: Language): i18n {
  const instance = createInstance();

  // With bundled resources and `initAsync: false`, initialization completes before `init` returns.
  void instance.init({
    lng: language,
    supportedLngs: LANGUAGES,
    fallbackLng: 'en',
    defaultNS: 'common',
    ns: Object.keys(en),
    resources: { en, ru },
    initAsync: false,
    interpolation: { escapeValue: false },
  });

  return instance;
}
