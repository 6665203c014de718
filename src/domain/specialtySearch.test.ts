import { buildSpecialty } from '@test/builders';

import { filterSpecialties, findSimilarSpecialty } from './specialtySearch';

const NAMES = [
  'Cardiology Кардиология',
  'Psychotherapy Психотерапия',
  'Internal Medicine Терапия',
  'Nursing Сестринское дело',
  'Surgery Хирургия',
  'Ultrasound Diagnostics Ультразвуковая диагностика',
];

it.each([
  ['cardiologist', 'Cardiology'],
  ['врач-кардиолог', 'Cardiology'],
  ['терапевт', 'Internal Medicine'],
  ['nurse', 'Nursing'],
  ['медсестра', 'Nursing'],
  ['surgeon', 'Surgery'],
  ['УЗД', 'Ultrasound'],
])('finds for "%s" %s first', (query, expected) => {
  expect(filterSpecialties(NAMES, query, String)[0]).toContain(expected);
});

it('finds nothing for an unrelated word', () => {
  expect(filterSpecialties(NAMES, 'astrologer', String)).toEqual([]);
});

describe('findSimilarSpecialty', () => {
  const specialties = ['Детская кардиология', 'Кардиология', 'Терапия'].map((nameRu) =>
    buildSpecialty({ name: nameRu, nameRu }),
  );

  it('prefers the general specialty', () => {
    expect(findSimilarSpecialty(specialties, 'Врач-кардиолог')?.nameRu).toBe('Кардиология');
  });

  it.each(['Врач', 'Бухгалтер'])('suggests nothing for "%s"', (query) => {
    expect(findSimilarSpecialty(specialties, query)).toBeUndefined();
  });
});
