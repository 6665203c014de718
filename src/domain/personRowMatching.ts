import { groupBy } from './grouping';
import type { PersonImportRow } from './importPlan';
import type { Person } from './models';
import {
  buildNameMatch,
  createPersonMatcher,
  getNameKey,
  getNumberKey,
  type IdentityField,
  isOneEmployee,
  type PersonMatch,
} from './personMatching';
import { isShortNameOf } from './shortNames';

export interface MatchedRow {
  row: PersonImportRow;
  /** Undefined for a new person. */
  person: Person | undefined;
  ambiguousField: IdentityField | undefined;
}

type RowMatch = PersonMatch & { row: PersonImportRow };

/** Finds the profile that each row of a staff file is about. */
export function matchPersonRows(
  fileRows: readonly PersonImportRow[],
  people: readonly Person[],
): MatchedRow[] {
  const matchPerson = createRowMatcher(people);
  const rows = completeNames(fileRows, matchPerson);
  const rowsByNumber = groupBy(rows, getNumberKey);

  function listRowsWithSameNumber(row: PersonImportRow): PersonImportRow[] {
    const group = row.employeeNumber ? rowsByNumber.get(getNumberKey(row)) : undefined;

    return (group ?? []).filter((other) => other !== row);
  }

  function matchRow(row: PersonImportRow): RowMatch {
    const otherIds = listRowsWithSameNumber(row).flatMap(({ specialtyIds }) => specialtyIds);

    if (otherIds.length === 0) {
      return { ...matchPerson(row), row };
    }

    // The profile of an employee's other specialty belongs to that specialty's row.
    const possiblePeople = people.filter((person) =>
      getNumberKey(person) === getNumberKey(row)
        ? !otherIds.includes(person.specialtyId)
        : row.specialtyIds.includes(person.specialtyId),
    );

    return { ...createRowMatcher(possiblePeople)(row), row };
  }

  const matches = rows.map(matchRow);
  const matchesByName = groupBy(matches, ({ row }) => getNameKey(row));
  const matchesByPerson = groupBy(matches, ({ candidates }) => candidates[0]);

  function findAmbiguousField({
    row,
    candidates,
    matchedField,
  }: RowMatch): IdentityField | undefined {
    const [person] = candidates;

    if (!listRowsWithSameNumber(row).every((other) => isAnotherSpecialty(other, row))) {
      return 'employeeNumber';
    }
    if (!row.employeeNumber && matchesByName.get(getNameKey(row))?.length !== 1) {
      return 'displayLabel';
    }

    // A match by number takes precedence over another row's match by name.
    const hasCompetingRow = (person ? matchesByPerson.get(person) : undefined)?.some(
      (other) =>
        other.row !== row &&
        (matchedField === 'displayLabel' || other.matchedField === 'employeeNumber'),
    );

    return candidates.length > 1 || hasCompetingRow ? matchedField : undefined;
  }

  return matches.map((match) => ({
    row: match.row,
    person: match.candidates[0],
    ambiguousField: findAmbiguousField(match),
  }));
}

function createRowMatcher(people: readonly Person[]): (row: PersonImportRow) => PersonMatch {
  const matchPerson = createPersonMatcher(people);

  return (row) => {
    const exactMatch = matchPerson(row);

    return exactMatch.candidates.length > 0 ? exactMatch : matchShortName(row, people);
  };
}

/** Replaces a short name by the full name of its profile, in each row of that employee. */
function completeNames(
  rows: readonly PersonImportRow[],
  matchPerson: (row: PersonImportRow) => PersonMatch,
): PersonImportRow[] {
  const rowsByEmployee = groupBy(rows, (row) => getNumberKey(row) || row.row);

  const completedRows = [...rowsByEmployee.values()].flatMap((employeeRows) => {
    const profiles = [...new Set(employeeRows.flatMap((row) => matchPerson(row).candidates))];
    const profile = profiles.length === 1 || isOneEmployee(profiles) ? profiles[0] : undefined;

    return employeeRows.map((row) =>
      profile && isShortened(row, profile) ? { ...row, displayLabel: profile.displayLabel } : row,
    );
  });

  return completedRows.sort((first, second) => first.row - second.row);
}

function isShortened(row: PersonImportRow, person: Person): boolean {
  return (
    getNameKey(row) !== getNameKey(person) && isShortNameOf(row.displayLabel, person.displayLabel)
  );
}

function isAnotherSpecialty(first: PersonImportRow, second: PersonImportRow): boolean {
  return (
    !first.specialtyIds.some((id) => second.specialtyIds.includes(id)) &&
    isOneEmployee([first, second])
  );
}

/** A short and a full name are one person only if the specialty and the cycle start agree too. */
function matchShortName(row: PersonImportRow, people: readonly Person[]): PersonMatch {
  const namesakes = people.filter(
    ({ displayLabel, specialtyId, cycleStart }) =>
      cycleStart === row.cycleStart &&
      row.specialtyIds.includes(specialtyId) &&
      (isShortNameOf(displayLabel, row.displayLabel) ||
        isShortNameOf(row.displayLabel, displayLabel)),
  );

  return buildNameMatch(namesakes, row);
}
