import { createI18n } from '@/lib/i18n/createI18n';
import type { Language } from '@/lib/i18n/languages';
import { en } from '@/lib/i18n/locales/en';

type Namespace = keyof typeof en;

const i18n = createI18n('en');

/** Returns one of the app's texts in the language of the running test. */
export const t = i18n.getFixedT(null, Object.keys(en) as [Namespace, ...Namespace[]]);

export async function setTestLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
}

/** Matches a name that starts with `text`, such as that of a row or a picker field. */
export function buildPrefixPattern(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}
