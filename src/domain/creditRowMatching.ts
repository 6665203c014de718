import { groupBy } from './grouping';
import type { CreditImportRow, ImportError } from './importPlan';
import type { Person } from './models';
import {
  buildAmbiguityError,
  buildNameMatch,
  createPersonMatcher,
  getNumberKey,
  isOneEmployee,
  type PersonMatch,
} from './personMatching';
import { isShortNameOf } from './shortNames';

/** Returns a function that finds the profile that a row of a credit file is about. */
export function createPersonResolver(
  rows: readonly CreditImportRow[],
  people: readonly Person[],
): (row: CreditImportRow) => Person | ImportError {
  const matchPerson = createPersonMatcher(people);
  const matchShortName = createShortNameMatcher(people);

  function matchRow(row: CreditImportRow): PersonMatch {
    const exactMatch = matchPerson(row);

    return exactMatch.candidates.length > 0 ? exactMatch : matchShortName(row);
  }

  // Rows with different numbers are namesakes, even if only one of them has a profile.
  const numberedRows = rows.filter((row) => row.employeeNumber);
  const ambiguousPeople = new Set(
    [...groupBy(numberedRows, (row) => matchRow(row).candidates[0])]
      .filter(([, personRows]) => new Set(personRows.map(getNumberKey)).size > 1)
      .map(([person]) => person),
  );

  return (row) => {
    const { candidates, matchedField } = matchRow(row);
    const [person] = candidates;

    if (!person) {
      const field = row.employeeNumber ? 'employeeNumber' : 'displayLabel';

      return { code: 'unknown_person', row: row.row, field, value: row[field] };
    }
    if (candidates.length > 1 && isOneEmployee(candidates)) {
      return { ...buildAmbiguityError(row, matchedField), code: 'several_specialties' };
    }
    if (candidates.length > 1 || ambiguousPeople.has(person)) {
      return buildAmbiguityError(row, matchedField);
    }

    const nameMatches = matchRow({ ...row, employeeNumber: undefined }).candidates;

    return nameMatches.length > 0 && !nameMatches.includes(person)
      ? { code: 'name_mismatch', row: row.row, field: 'employeeNumber', value: row.employeeNumber }
      : person;
  };
}

/** Results are cached by name, because a file repeats each name for every credit. */
function createShortNameMatcher(people: readonly Person[]): (row: CreditImportRow) => PersonMatch {
  const namesakesByName = new Map<string, Person[]>();

  return (row) => {
    const name = row.displayLabel ?? '';
    const namesakes =
      namesakesByName.get(name) ??
      people.filter(({ displayLabel }) => isShortNameOf(name, displayLabel));

    namesakesByName.set(name, namesakes);

    return buildNameMatch(namesakes, row);
  };
}
