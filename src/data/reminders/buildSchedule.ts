import type { Reminder } from '@/domain/models';
import { NOTIFICATION_BUDGET, selectWithinBudget } from '@/domain/notificationBudget';
import {
  forecastReminder,
  type ReminderContext,
  type ReminderForecast,
} from '@/domain/reminderForecast';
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
  const nextForecasts = addForecasts(items, now, 1);
  const activeForecasts = nextForecasts.filter(({ inactiveReason }) => !inactiveReason);

  // While the catalog loads, a course keeps the notification that an earlier launch scheduled.
  const keptSchedule = nextForecasts
    .filter(({ inactiveReason }) => inactiveReason === 'courseUnknown')
    .flatMap(({ reminder }) => currentSchedule.filter(({ id }) => id === reminder.id));

  const budget = NOTIFICATION_BUDGET - keptSchedule.length;
  const spareCount = budget - activeForecasts.length;
  const forecasts =
    spareCount > 0 ? addForecasts(activeForecasts, now, 1 + spareCount) : activeForecasts;
  const occurrenceLists = forecasts.map(({ occurrences }) => occurrences);
  const selectedOccurrences = selectWithinBudget(occurrenceLists, budget);

  const schedule = forecasts.map(({ reminder, context, occurrences }) => ({
    id: reminder.id,
    notifications: occurrences
      .filter((occurrence) => selectedOccurrences.has(occurrence))
      .map((occurrence) => buildNotification(occurrence, context.person, options)),
  }));

  return [...keptSchedule, ...schedule.filter(({ notifications }) => notifications.length > 0)];
}

function addForecasts(
  items: readonly ReminderWithContext[],
  now: Date,
  limit: number,
): (ReminderWithContext & ReminderForecast)[] {
  return items.map(({ reminder, context }) => ({
    reminder,
    context,
    ...forecastReminder(reminder, context, now, limit),
  }));
}
