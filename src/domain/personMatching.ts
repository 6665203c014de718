import { groupBy } from './grouping';
import type { ImportError } from './importPlan';
import type { Person } from './models';
import { splitSearchWords } from './textSearch';

export type IdentityField = 'employeeNumber' | 'displayLabel';

type PersonIdentity = Partial<Record<IdentityField, string>>;

export interface PersonMatch {
  /** More than one means that the identity is ambiguous. */
  candidates: readonly Person[];
  matchedField: IdentityField;
}

/** Ignores letter case, ё against е, and word order. */
export function getNameKey({ displayLabel = '' }: PersonIdentity): string {
  return splitSearchWords(displayLabel).sort().join(' ');
}

/** Ignores leading zeros, which Excel drops. The key is empty for a person without a number. */
export function getNumberKey({ employeeNumber = '' }: PersonIdentity): string {
  return employeeNumber.toLowerCase().replace(/^0+(?=\d+$)/, '');
}

/** Returns a function that finds a person by employee number, or else by name. */
export function createPersonMatcher(
  people: readonly Person[],
): (identity: PersonIdentity) => PersonMatch {
  const peopleByNumber = groupBy(people, getNumberKey);
  const peopleByName = groupBy(people, getNameKey);

  return (identity) => {
    const numberMatches = identity.employeeNumber && peopleByNumber.get(getNumberKey(identity));

    if (numberMatches) {
      return { candidates: numberMatches, matchedField: 'employeeNumber' };
    }

    // A namesake with another employee number is another person.
    const candidates = (peopleByName.get(getNameKey(identity)) ?? []).filter(
      (person) => !identity.employeeNumber || !person.employeeNumber,
    );

    return { candidates, matchedField: 'displayLabel' };
  };
}

export function buildAmbiguityError(
  row: PersonIdentity & { row: number },
  field: IdentityField,
): ImportError {
  const code = field === 'employeeNumber' ? 'shared_number' : 'namesakes';

  return { code, row: row.row, field, value: row[field] };
}
