import type { AccountScope } from '@/data/account/accountScope';
import type { CreditEntry } from '@/domain/models';
import { buildCourse, buildCreditEntry, getDateFromToday } from '@test/builders';
import { startSpecialistDevice } from '@test/startSpecialistDevice';

import { findRejectedItem } from './rejectedItem';

async function sendAndFindRejectedItem(app: AccountScope, entries: CreditEntry[]) {
  await app.recordWriter.createRecords('credits', entries);
  await app.syncScheduler.requestSync();

  const failure = app.writeQueue.listWrites()[0]!.failure!;

  return findRejectedItem(entries, failure, app.recordReader.getCollection('credits').records);
}

it.each([{ completedOn: getDateFromToday(5) }, { points: 51 }])(
  'finds the entry with the invalid field %j',
  async (invalidField) => {
    const { app, entry } = await startSpecialistDevice();
    const expected = buildCreditEntry({ personId: entry.personId, ...invalidField });

    expect(await sendAndFindRejectedItem(app, [entry, expected])).toEqual(expected);
  },
);

it('finds the entry whose course another device recorded first', async () => {
  const { app, server, user, entry } = await startSpecialistDevice();
  const [course] = await server.importCourses([buildCourse()]);
  const courseLink = { personId: entry.personId, courseId: course.id };
  const expected = buildCreditEntry(courseLink);
  await user.putRecords('credits', [buildCreditEntry(courseLink)]);

  expect(await sendAndFindRejectedItem(app, [entry, expected])).toEqual(expected);
});
