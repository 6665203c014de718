import type { Reminder } from '@/domain/models';
import { NOTIFICATION_BUDGET, selectWithinBudget } from '@/domain/notificationBudget';
import { forecastReminder, type ReminderContext } from '@/domain/reminderForecast';
import type { ScheduledReminder } from '@/platform/notifications';

import { buildNotification, type ContentOptions } from './notificationContent';

export interface ReminderWithContext {
  reminder: Reminder;
  context: ReminderContext;
}

/** Returns everything that the system should hold at `now`, given that it holds `currentSchedule`. */
export function buildSchedule(
  items: readonly ReminderWithContext[],
  currentSchedule: readonly ScheduledReminder[],
  now: Date,
  options: ContentOptions,
): ScheduledReminder[] {
  const activeItems: ReminderWithContext[] = [];
  const keptSchedule: ScheduledReminder[] = [];

  for (const item of items) {
    const { inactiveReason } = forecastReminder(item.reminder, item.context, now, 1);

    if (inactiveReason === undefined) {
      activeItems.push(item);
    } else if (inactiveReason === 'courseUnknown') {
      // The catalog is still loading, so the notification from an earlier launch stays.
      keptSchedule.push(...currentSchedule.filter(({ id }) => id === item.reminder.id));
    }
  }

  const budget = NOTIFICATION_BUDGET - keptSchedule.length;

  return [...keptSchedule, ...fillBudget(activeItems, budget, now, options)];
}

function fillBudget(
  activeItems: readonly ReminderWithContext[],
  budget: number,
  now: Date,
  options: ContentOptions,
): ScheduledReminder[] {
  // Every other active reminder takes at least one notification of the budget.
  const limit = Math.max(1, budget - (activeItems.length - 1));

  const forecasts = activeItems.map(({ reminder, context }) => ({
    id: reminder.id,
    person: context.person,
    occurrences: forecastReminder(reminder, context, now, limit).occurrences,
  }));
  const occurrenceLists = forecasts.map(({ occurrences }) => occurrences);
  const selectedOccurrences = selectWithinBudget(occurrenceLists, budget);

  const schedule = forecasts.map(({ id, person, occurrences }) => ({
    id,
    notifications: occurrences
      .filter((occurrence) => selectedOccurrences.has(occurrence))
      .map((occurrence) => buildNotification(occurrence, person, options)),
  }));

  return schedule.filter(({ notifications }) => notifications.length > 0);
}
