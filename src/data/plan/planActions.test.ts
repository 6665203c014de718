import { buildCourse, buildCreditEntry, buildPerson } from '@test/builders';
import { buildPlanItems } from '@test/planBuilders';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice, startDataLayer } from '@test/testDevice';

import { sortPlanItems } from '@/domain/planItems';

import { createPlanActions } from './planActions';

describe('createPlanActions', () => {
  it('adds a course only for the people who have neither planned nor completed it', async () => {
    const server = await startFakeServer();
    const user = await server.createUser('hr');
    const [course] = await server.importCourses([buildCourse()]);
    const people = [buildPerson(), buildPerson(), buildPerson()] as const;

    await user.putRecords('people', [...people]);
    await user.putRecords('plan', buildPlanItems(people[0].id, [course]));
    await user.putRecords('credits', [
      buildCreditEntry({ personId: people[1].id, courseId: course.id }),
    ]);
    const scope = await startDataLayer(await createTestDevice(server, user));
    const { addCourses } = createPlanActions(scope.recordReader, scope.recordWriter);

    const addedItems = await addCourses(
      people.map(({ id }) => id),
      [course.id],
    );
    await scope.syncScheduler.requestSync();

    expect(addedItems).toMatchObject([{ personId: people[2].id }]);
    expect(await user.listRecords('plan')).toHaveLength(2);
  });

  it("keeps another device's status change when a stale device reorders", async () => {
    const server = await startFakeServer();
    const user = await server.createSpecialist();
    const courses = await server.importCourses([buildCourse(), buildCourse()]);
    const items = buildPlanItems(user.person.id, courses);

    await user.putRecords('plan', items);
    const scope = await startDataLayer(await createTestDevice(server, user));
    await user.putRecords('plan', buildPlanItems(user.person.id, courses, ['inProgress']));

    await createPlanActions(scope.recordReader, scope.recordWriter).moveItem(items, 0, 1);
    await scope.syncScheduler.requestSync();

    expect(sortPlanItems(await user.listRecords('plan'))).toMatchObject([
      { courseId: courses[1].id, status: 'planned' },
      { courseId: courses[0].id, status: 'inProgress' },
    ]);
  });
});
