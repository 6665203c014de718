import type { Reminder, ReminderType } from './models';
import { compareCodeUnits } from './text';

export const REMINDER_TYPES: readonly ReminderType[] = [
  'points',
  'periodicStudy',
  'break',
  'upcomingCourse',
];

/** Orders by type and then by id, so an edit does not move a reminder in a list. */
export function sortReminders(reminders: readonly Reminder[]): Reminder[] {
  return [...reminders].sort(
    (first, second) =>
      REMINDER_TYPES.indexOf(first.type) - REMINDER_TYPES.indexOf(second.type) ||
      compareCodeUnits(first.id, second.id),
  );
}

/** `reminders` are one person's. */
export function findCourseReminder(
  reminders: readonly Reminder[],
  courseId: Reminder['courseId'],
): Reminder | undefined {
  return reminders.find(
    (reminder) => reminder.type === 'upcomingCourse' && reminder.courseId === courseId,
  );
}
