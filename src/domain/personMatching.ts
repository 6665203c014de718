import { groupBy } from './grouping';
import type { ImportError } from './importPlan';
import type { Person } from './models';
import { isInitial, splitNameWords } from './shortNames';

export type IdentityField = 'employeeNumber' | 'displayLabel';

type PersonIdentity = Partial<Record<IdentityField, string>> & { specialtyIds?: readonly string[] };

export interface PersonMatch {
  /** More than one means that the identity is ambiguous. */
  candidates: readonly Person[];
  matchedField: IdentityField;
}

/** Ignores letter case, ё against е, and word order. Initials keep their order. */
export function getNameKey({ displayLabel = '' }: PersonIdentity): string {
  const words = splitNameWords(displayLabel);

  return [...words.filter((word) => !isInitial(word)).sort(), ...words.filter(isInitial)].join(' ');
}

/** Ignores leading zeros, which Excel drops. The key is empty for a person without a number. */
export function getNumberKey({ employeeNumber = '' }: PersonIdentity): string {
  return employeeNumber.toLowerCase().replace(/^0+(?=\d+$)/, '');
}

/** An employee who is accredited in several specialties has a profile, and a row, for each. */
export function isOneEmployee(identities: readonly PersonIdentity[]): boolean {
  return (
    identities.every(({ employeeNumber }) => employeeNumber) &&
    new Set(identities.map(getNumberKey)).size === 1 &&
    new Set(identities.map(getNameKey)).size === 1
  );
}

/**
 * Returns a function that finds a person by employee number, or else by name.
 * The specialty chooses among the profiles of one employee.
 */
export function createPersonMatcher(
  people: readonly Person[],
): (identity: PersonIdentity) => PersonMatch {
  const peopleByNumber = groupBy(people, getNumberKey);
  const peopleByName = groupBy(people, getNameKey);

  return (identity) => {
    const numberMatches = identity.employeeNumber && peopleByNumber.get(getNumberKey(identity));

    return numberMatches
      ? { candidates: filterBySpecialty(numberMatches, identity), matchedField: 'employeeNumber' }
      : buildNameMatch(peopleByName.get(getNameKey(identity)) ?? [], identity);
  };
}

export function buildNameMatch(
  namesakes: readonly Person[],
  identity: PersonIdentity,
): PersonMatch {
  // A namesake with another employee number is another person.
  const people = namesakes.filter((person) => !identity.employeeNumber || !person.employeeNumber);

  return { candidates: filterBySpecialty(people, identity), matchedField: 'displayLabel' };
}

function filterBySpecialty(
  people: readonly Person[],
  { specialtyIds = [] }: PersonIdentity,
): readonly Person[] {
  const profiles = people.filter(({ specialtyId }) => specialtyIds.includes(specialtyId));

  return people.length > 1 && profiles.length > 0 && isOneEmployee(people) ? profiles : people;
}

export function buildAmbiguityError(
  row: PersonIdentity & { row: number },
  field: IdentityField,
): ImportError {
  const code = field === 'employeeNumber' ? 'shared_number' : 'namesakes';

  return { code, row: row.row, field, value: row[field] };
}
