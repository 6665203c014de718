import { filterByText } from './textSearch';

function isMatch(text: string, query: string) {
  return filterByText([text], query, String).length === 1;
}

describe('filterByText', () => {
  it.each([
    ['letter case', 'Кардиология', 'КАРДИО'],
    ['ё in the text', 'Приём пациентов', 'прием'],
    ['ё in the query', 'Прием пациентов', 'приём'],
    ['accents', 'Ménière disease', 'meniere'],
    ['a decomposed й', 'Деи\u0306ствия врача', 'действия'],
    ['word order', 'Heart Failure', 'failure heart'],
    ['extra spaces', 'Heart Failure', '  heart\u00a0 failure '],
    ['quotation marks and commas', 'Школа "Аритмии" для врачей', '«аритмии», школа'],
  ])('ignores %s', (_, text, query) => {
    expect(isMatch(text, query)).toBe(true);
  });

  it('requires every word', () => {
    expect(isMatch('Heart Failure', 'heart surgery')).toBe(false);
  });

  it('treats й and и as different letters', () => {
    expect([isMatch('мой', 'мои'), isMatch('мои', 'мой')]).toEqual([false, false]);
  });

  it('treats pattern characters as text', () => {
    expect(isMatch('Heart Failure', '.*')).toBe(false);
  });

  it('keeps every item for a blank query', () => {
    expect(filterByText(['b', 'a'], ' ', String)).toEqual(['b', 'a']);
  });
});
