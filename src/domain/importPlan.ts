import type { Schemas } from './models';

export type PersonImportRow = Schemas['PersonImportRow'];
export type CreditImportRow = Schemas['CreditImportRow'];

/** The problems that only the app can find, because they depend on the account's records. */
type MatchErrorCode =
  | 'namesakes'
  | 'shared_number'
  | 'several_specialties'
  | 'unknown_person'
  | 'name_mismatch'
  | 'repeated_credit'
  | 'cycle_overlap'
  | 'new_cycle_unavailable';

export interface ImportError extends Omit<Schemas['ImportError'], 'code' | 'message'> {
  code: Schemas['ImportErrorCode'] | MatchErrorCode;
  /** Set in place of `column` by the app, which does not know the file's headers. */
  field?:
    'displayLabel' | 'employeeNumber' | 'specialtyId' | 'cycleStart' | 'title' | 'completedOn';
  /** For `repeated_credit`, the row that has the credit first. */
  firstRow?: number;
}

export type RowOutcome = 'added' | 'changed' | 'unchanged';

/** What one valid row of a file does. `previous` is undefined for an added row. */
export interface RowResult<Values> {
  row: number;
  outcome: RowOutcome;
  previous: Values | undefined;
  next: Values;
}

export interface RecordUpdate<Item> {
  record: Item;
  changes: Partial<Item>;
  /** Sent in place of the changed record: the entries of a credit. */
  items?: Item[];
}

export interface RecordChangeSet<Item> {
  createdRecords: Item[];
  updates: RecordUpdate<Item>[];
}

export interface ImportPlan<Item, Values = Item> extends RecordChangeSet<Item> {
  results: RowResult<Values>[];
  errors: ImportError[];
}

export function createEmptyPlan<Item, Values = Item>(): ImportPlan<Item, Values> {
  return { results: [], errors: [], createdRecords: [], updates: [] };
}

/** Returns undefined if nothing changes. An undefined value is a blank cell, and erases nothing. */
export function buildUpdate<Item extends object>(
  record: Item,
  values: Partial<Item>,
): RecordUpdate<Item> | undefined {
  const changedValues = Object.entries(values).filter(
    ([field, value]) => value !== undefined && value !== record[field as keyof Item],
  );

  return changedValues.length > 0
    ? { record, changes: Object.fromEntries(changedValues) as Partial<Item> }
    : undefined;
}
