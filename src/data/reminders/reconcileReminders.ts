import { getCachedAccount } from '@/data/account/accountCache';
import type { AccountScope } from '@/data/account/accountScope';
import { groupByPerson } from '@/domain/grouping';
import { createSerialExecutor } from '@/lib/serialExecutor';
import {
  getNotificationKey,
  type ReminderScheduler,
  type ScheduledReminder,
} from '@/platform/notifications';
import type { Services } from '@/platform/services';

import { buildSchedule, type ReminderWithContext } from './buildSchedule';
import type { ContentOptions } from './notificationContent';

// The device has one list of notifications, so changes to it never overlap, across sessions too.
const runSerially = createSerialExecutor();

/** Makes the system's notifications match the account's reminders. */
export function reconcileReminders(
  scope: AccountScope,
  { notifier, reminderScheduler }: Services,
  options: ContentOptions,
): Promise<void> {
  return runSerially(async () => {
    if (scope.signal.aborted) {
      return;
    }

    await notifier.registerChannel(options.t('title'));

    const isAllowed = (await notifier.getPermission()) === 'granted';
    const currentSchedule = await reminderScheduler.listScheduled();
    const items = isAllowed ? listRemindersWithContext(scope) : [];
    const schedule = buildSchedule(items, currentSchedule, new Date(), options);

    await applySchedule(reminderScheduler, currentSchedule, schedule);
  });
}

/** Waits for a running reconciliation, so that none of its notifications outlives a sign-out. */
export function clearNotifications(scheduler: ReminderScheduler): Promise<void> {
  return runSerially(scheduler.clearAll);
}

function listRemindersWithContext(scope: AccountScope): ReminderWithContext[] {
  // A user who has become a consultant may still have cached reminders.
  if (getCachedAccount(scope.queryClient)?.account.role === 'consultant') {
    return [];
  }

  const { getCollection } = scope.recordReader;
  const remindersByPerson = groupByPerson(getCollection('reminders').records);
  const entriesByPerson = groupByPerson(getCollection('credits').records);
  const planItemsByPerson = groupByPerson(getCollection('plan').records);

  return getCollection('people').records.flatMap((person) =>
    (remindersByPerson.get(person.id) ?? []).map((reminder) => ({
      reminder,
      context: {
        person,
        entries: entriesByPerson.get(person.id) ?? [],
        planItems: planItemsByPerson.get(person.id) ?? [],
        course: reminder.courseId ? scope.catalog.getCourse(reminder.courseId) : undefined,
      },
    })),
  );
}

async function applySchedule(
  scheduler: ReminderScheduler,
  currentSchedule: readonly ScheduledReminder[],
  schedule: readonly ScheduledReminder[],
): Promise<void> {
  const currentById = new Map(currentSchedule.map((reminder) => [reminder.id, reminder]));
  const removed = currentSchedule.filter(({ id }) => !schedule.some((other) => other.id === id));
  const changed = schedule.filter(
    (reminder) => getScheduleKey(reminder) !== getScheduleKey(currentById.get(reminder.id)),
  );

  function countAddedNotifications({ id, notifications }: ScheduledReminder): number {
    return notifications.length - (currentById.get(id)?.notifications.length ?? 0);
  }

  // Shrinking reminders go before growing ones, so that no step exceeds the system's limit.
  changed.sort((first, second) => countAddedNotifications(first) - countAddedNotifications(second));

  for (const { id } of removed) {
    await scheduler.cancel(id);
  }

  for (const reminder of changed) {
    await scheduler.schedule(reminder);
  }
}

function getScheduleKey(reminder: ScheduledReminder | undefined): string | undefined {
  return reminder?.notifications.map(getNotificationKey).join();
}
