import type { Course, Reminder } from '@/domain/models';
import { createI18n } from '@/lib/i18n/createI18n';
import { buildCourse, buildReminder, getDateFromToday } from '@test/builders';
import type { TestServer } from '@test/server/testServer';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice, startDataLayer } from '@test/testDevice';

import { clearNotifications, reconcileReminders } from './reconcileReminders';

const options = {
  t: createI18n('en').getFixedT('en', 'reminders'),
  language: 'en',
  showsPersonName: false,
} as const;

let server: TestServer;

beforeEach(async () => {
  server = await startFakeServer();
});

/** Starts a device that allows notifications, and reconciles once. */
async function startDevice(reminderOverrides: Partial<Reminder>[]) {
  const user = await server.createSpecialist();
  const personId = user.person.id;
  const reminders = reminderOverrides.map((overrides) => buildReminder({ personId, ...overrides }));

  await user.putRecords('reminders', reminders);

  const device = await createTestDevice(server, user);
  const scope = await startDataLayer(device);
  const reconcile = () => reconcileReminders(scope, device.services, options);

  device.services.notifier.permission = 'granted';
  await scope.catalog.syncScheduler.requestSync();
  await reconcile();

  return {
    device,
    scope,
    personId,
    reminders,
    reconcile,
    scheduler: device.services.reminderScheduler,
  };
}

function buildCourseReminder(course: Course): Partial<Reminder> {
  return { type: 'upcomingCourse', courseId: course.id, rule: `${getDateFromToday()}T00:00` };
}

function getTime(dayCount: number, time: string) {
  return new Date(`${getDateFromToday(dayCount)}T${time}`).getTime();
}

it('schedules 60 occurrences of a daily reminder', async () => {
  const { scheduler } = await startDevice([{ rule: `${getDateFromToday(1)}T19:00/P1D` }]);

  expect(scheduler.listPending().map(({ firesAt }) => firesAt)).toEqual(
    Array.from({ length: 60 }, (_, index) => getTime(index + 1, '19:00')),
  );
});

it('makes no call when nothing changed', async () => {
  const { scheduler, reconcile } = await startDevice([{}, { type: 'points' }]);

  scheduler.calls = [];
  await reconcile();

  expect(scheduler.calls).toEqual([]);
});

it('reschedules only the reminder that changed', async () => {
  const breakReminder = { type: 'break', rule: `${getDateFromToday(1)}T12:00` } as const;
  const { scheduler, scope, reminders, reconcile } = await startDevice([
    breakReminder,
    breakReminder,
  ]);
  const edited = reminders[0]!;

  scheduler.calls = [];
  await scope.recordWriter.updateRecord('reminders', edited, {
    rule: `${getDateFromToday(1)}T13:00`,
  });
  await reconcile();

  expect(scheduler.calls).toEqual([{ method: 'schedule', id: edited.id }]);
});

it('stays within the budget while one reminder takes it from another', async () => {
  const { scheduler, scope, reminders, reconcile } = await startDevice([
    { rule: `${getDateFromToday(1)}T19:00/P1M` },
    { rule: `${getDateFromToday(1)}T19:00/P1D` },
  ]);

  await scope.recordWriter.updateRecord('reminders', reminders[0]!, {
    rule: `${getDateFromToday(1)}T09:00/PT1H`,
  });
  await reconcile();

  expect(scheduler.peakPendingCount).toBe(60);
});

it('refills the budget after notifications fire', async () => {
  const { scheduler, reconcile } = await startDevice([
    { rule: `${getDateFromToday(1)}T19:00/P1D` },
  ]);
  const expectedLastTime = getTime(70, '19:00');

  jest.useFakeTimers({ now: getTime(10, '20:00') });
  scheduler.fireDue(new Date());
  await reconcile().finally(jest.useRealTimers);

  expect(scheduler.listPending()[59]?.firesAt).toBe(expectedLastTime);
});

it('cancels a deleted reminder', async () => {
  const { scheduler, scope, reminders, reconcile } = await startDevice([{}]);
  const { id } = reminders[0]!;

  await scope.recordWriter.deleteRecord('reminders', id);
  await reconcile();

  expect(scheduler.calls.at(-1)).toEqual({ method: 'cancel', id });
});

it('cancels what a previous user left scheduled', async () => {
  const { scheduler, reconcile } = await startDevice([{}]);

  await scheduler.schedule({ id: 'other', notifications: scheduler.listPending().slice(0, 1) });
  await reconcile();

  expect(scheduler.calls.at(-1)).toEqual({ method: 'cancel', id: 'other' });
});

it('clears the notifications of a reconciliation that is still running', async () => {
  const { scheduler, reconcile } = await startDevice([{}]);

  await Promise.all([reconcile(), clearNotifications(scheduler)]);

  expect(scheduler.listPending()).toEqual([]);
});

it('schedules nothing after the session ends', async () => {
  const { scheduler, scope, reconcile } = await startDevice([{}]);

  scope.session.close();
  await clearNotifications(scheduler);
  await reconcile();

  expect(scheduler.listPending()).toEqual([]);
});

describe('a course reminder', () => {
  let course: Course;

  beforeEach(async () => {
    [course] = await server.importCourses([buildCourse({ startDate: getDateFromToday(14) })]);
  });

  it('follows a moved course', async () => {
    const { scheduler, scope, reconcile } = await startDevice([buildCourseReminder(course)]);
    const startDate = getDateFromToday(30);

    await server.importCourses([{ ...course, startDate, endDate: startDate }]);
    await scope.catalog.syncScheduler.requestSync();
    await reconcile();

    expect(scheduler.listPending()).toMatchObject([{ firesAt: getTime(27, '09:00') }]);
  });

  it('stops when the course is archived', async () => {
    const { scheduler, scope, reconcile } = await startDevice([buildCourseReminder(course)]);

    await server.archiveCourse(course.code);
    await scope.catalog.syncScheduler.requestSync();
    await reconcile();

    expect(scheduler.calls).toMatchObject([{ method: 'schedule' }, { method: 'cancel' }]);
  });

  it('stays scheduled, within the budget, while the catalog has not loaded', async () => {
    const { scheduler, scope, device } = await startDevice([buildCourseReminder(course), {}]);
    const loadingScope = { ...scope, catalog: { ...scope.catalog, getCourse: () => undefined } };

    scheduler.calls = [];
    await reconcileReminders(loadingScope, device.services, options);

    expect(scheduler.calls).toEqual([]);
  });
});
