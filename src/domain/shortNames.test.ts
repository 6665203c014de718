import { isShortNameOf } from './shortNames';

const FULL_NAME = 'Сидорова Анна Олеговна';

it.each(['Сидорова А.О.', 'А. О. СИДОРОВА', 'Сидорова А.', 'Анна Сидорова', 'Сидорова Анна О.'])(
  'accepts "%s" as a short name',
  (name) => {
    expect(isShortNameOf(name, FULL_NAME)).toBe(true);
  },
);

it.each([
  'Сидорова О.А.',
  'Сидоров А.О.',
  'Сидорова Анна Петровна',
  'Сидорова',
  'Анна Анна',
  'С. А. О.',
])('rejects "%s" as a short name', (name) => {
  expect(isShortNameOf(name, FULL_NAME)).toBe(false);
});
