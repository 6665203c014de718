import { createI18n } from './createI18n';
import { en } from './locales/en';
import { ru } from './locales/ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(locale: object) {
  return [
    ...new Set(flattenMessages(locale).map(([key]) => key.replace(PLURAL_SUFFIX, ''))),
  ].sort();
}

function listPlaceholders(locale: object) {
  const placeholders = flattenMessages(locale).flatMap(([key, message]) =>
    [...message.matchAll(/{{(\w+)/g)].map(
      (match) => `${key.replace(PLURAL_SUFFIX, '')}: ${match[1]}`,
    ),
  );

  return [...new Set(placeholders)].sort();
}

it('has the same keys in both languages', () => {
  expect(listBaseKeys(ru)).toEqual(listBaseKeys(en));
});

it('has the same placeholders in both languages', () => {
  expect(listPlaceholders(ru)).toEqual(listPlaceholders(en));
});

it.each([
  ['English', en, ['one', 'other']],
  ['Russian', ru, ['one', 'few', 'many', 'other']],
])('has every %s plural form', (_language, locale, forms) => {
  const keys = flattenMessages(locale).map(([key]) => key);
  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

it.each([
  [1, '1\u00a0балл'],
  [3, '3\u00a0балла'],
  [12, '12\u00a0баллов'],
  [21, '21\u00a0балл'],
])('selects the Russian plural form for %i', (count, expected) => {
  expect(createI18n('ru').t('points', { count })).toBe(expected);
});
