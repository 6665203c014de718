const MAX_SLUG_LENGTH = 40;

const CYRILLIC_LETTERS = 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя';

// ICAO Doc 9303, as in Russian passports.
const LATIN_SPELLINGS =
  'a,b,v,g,d,e,e,zh,z,i,i,k,l,m,n,o,p,r,s,t,u,f,kh,ts,ch,sh,shch,ie,y,,e,iu,ia'.split(',');

/** Joins `parts` into a name of ASCII letters, digits, `-` and `_`. A part without any is omitted. */
export function buildFileName(parts: readonly string[], extension: string): string {
  return `${parts.map(buildSlug).filter(Boolean).join('_')}.${extension}`;
}

function buildSlug(text: string): string {
  return text
    .toLowerCase()
    .replace(/[а-яё]/g, (letter) => LATIN_SPELLINGS[CYRILLIC_LETTERS.indexOf(letter)] ?? '')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '');
}
