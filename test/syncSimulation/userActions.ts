import { randomUUID } from 'node:crypto';

import type { AccountScope } from '@/data/account/accountScope';

import { buildCreditEntry, buildPerson } from '../builders';

interface ActionInput {
  scope: AccountScope;
  /** Selects the record to act on. */
  index: number;
  courseId: string;
}

/** Resolves to a value that only this change stores, or to undefined if nothing was saved. */
type UserAction = (input: ActionInput) => Promise<string | undefined>;

function pickRecord<Name extends 'people' | 'credits'>({ scope, index }: ActionInput, name: Name) {
  const records = scope.recordReader.getCollection(name).listedRecords;

  return records[index % records.length];
}

async function createPerson({ scope }: ActionInput) {
  const displayLabel = randomUUID();

  await scope.recordWriter.createRecords('people', [buildPerson({ displayLabel })]);

  return displayLabel;
}

async function createEntry(input: ActionInput, courseId?: string) {
  const person = pickRecord(input, 'people');
  const title = randomUUID();

  if (!person) {
    return createPerson(input);
  }

  await input.scope.recordWriter.createRecords('credits', [
    buildCreditEntry({ personId: person.id, title, courseId }),
  ]);

  return title;
}

async function editEntry(input: ActionInput, field: 'title' | 'provider') {
  const entry = pickRecord(input, 'credits');
  const value = randomUUID();

  if (!entry) {
    return createEntry(input);
  }

  const { syncStates } = input.scope.recordReader.getCollection('credits');

  await input.scope.recordWriter.updateRecord('credits', entry, { [field]: value });

  // The edit of a Failed record joins that record's write, which was already shown as Failed.
  return syncStates.get(entry.id)?.status === 'failed' ? undefined : value;
}

async function deleteRecord(input: ActionInput, name: 'people' | 'credits') {
  const record = pickRecord(input, name);

  if (record) {
    await input.scope.recordWriter.deleteRecord(name, record.id);
  }

  return record && `deleted ${record.id}`;
}

async function discardFailedWrite({ scope }: ActionInput) {
  const write = scope.writeQueue.listWrites().find(({ failure }) => failure);

  if (write) {
    await scope.recordWriter.discardWrite(write);
  }

  return undefined;
}

export const USER_ACTIONS: Record<string, UserAction> = {
  createPerson,
  createEntry,
  createCourseEntry: (input) => createEntry(input, input.courseId),
  editTitle: (input) => editEntry(input, 'title'),
  editProvider: (input) => editEntry(input, 'provider'),
  deleteEntry: (input) => deleteRecord(input, 'credits'),
  deletePerson: (input) => deleteRecord(input, 'people'),
  discardFailedWrite,
};
