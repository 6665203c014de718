import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import type { CourseSummary } from './courses';
import { toDateString } from './dates';
import type { CreditEntry, Person, PlanItem, Reminder } from './models';
import { deriveCourseStatuses } from './planItems';
import { parseReminderRule, type ReminderRule, toInstant } from './reminderRule';
import { listShortfallRanges, type StatedShortfall } from './reminderShortfall';
import { findCourseReminderTime, listRuleTimes } from './reminderTimes';

export type ReminderSettings = Pick<Reminder, 'type' | 'rule' | 'courseId' | 'enabled'>;

/** The records that decide when a reminder fires. The lists hold only the person's records. */
export interface ReminderContext {
  person: Person;
  entries: readonly CreditEntry[];
  planItems: readonly PlanItem[];
  /** Undefined while the catalog on the device lacks the reminder's course. */
  course: CourseSummary | undefined;
}

export type ReminderOccurrence = { firesAt: Date } & (
  | { type: 'break' | 'periodicStudy' }
  | { type: 'points'; shortfall: StatedShortfall }
  | { type: 'upcomingCourse'; course: CourseSummary }
);

const COURSE_STOP_REASONS = [
  'courseArchived',
  'courseDropped',
  'courseCompleted',
  'courseStarted',
] as const;

export type InactiveReason =
  'disabled' | 'elapsed' | 'noShortfall' | 'courseUnknown' | (typeof COURSE_STOP_REASONS)[number];

export interface ReminderForecast {
  occurrences: ReminderOccurrence[];
  /** Set exactly when `occurrences` is empty. */
  inactiveReason?: InactiveReason;
}

/** Lists at most `limit` occurrences after `now`, assuming that `context` does not change. */
export function forecastReminder(
  reminder: ReminderSettings,
  context: ReminderContext,
  now: Date,
  limit: number,
): ReminderForecast {
  const { type } = reminder;
  const rule = parseReminderRule(reminder.rule);

  if (!reminder.enabled) {
    return buildInactiveForecast('disabled');
  }
  if (type === 'points') {
    return forecastPoints(rule, context, now, limit);
  }
  if (type === 'upcomingCourse') {
    return forecastCourse(reminder.courseId, toInstant(rule), context, now);
  }

  const occurrences = listRuleTimes(rule, now, limit).map((firesAt) => ({ type, firesAt }));

  return occurrences.length > 0 ? { occurrences } : buildInactiveForecast('elapsed');
}

/** A reminder that has fired for the last time counts as off, so switching it on restarts it. */
export function isSwitchedOn({ inactiveReason }: ReminderForecast): boolean {
  return inactiveReason !== 'disabled' && inactiveReason !== 'elapsed';
}

/** Tells whether the course's state rules out any occurrence, whatever the rule. */
export function isStoppedByCourse({ inactiveReason }: ReminderForecast): boolean {
  return COURSE_STOP_REASONS.some((reason) => reason === inactiveReason);
}

function forecastPoints(
  rule: ReminderRule,
  { person, entries }: ReminderContext,
  now: Date,
  limit: number,
): ReminderForecast {
  const today = toDateString(now);
  const ranges = listShortfallRanges(person, entries).filter(({ endDate }) => endDate >= today);
  const occurrences: ReminderOccurrence[] = [];

  for (const { startDate, endDate, shortfall } of ranges) {
    const after = startDate > today ? endOfDay(subDays(parseISO(startDate), 1)) : now;
    const rangeEnd = endOfDay(parseISO(endDate));

    for (const firesAt of listRuleTimes(rule, after, limit - occurrences.length)) {
      if (firesAt <= rangeEnd) {
        occurrences.push({ type: 'points', firesAt, shortfall });
      }
    }

    if (occurrences.length === limit) {
      break;
    }
  }

  return occurrences.length > 0 ? { occurrences } : buildInactiveForecast('noShortfall');
}

function forecastCourse(
  courseId: Reminder['courseId'],
  enabledAt: Date,
  { entries, planItems, course }: ReminderContext,
  now: Date,
): ReminderForecast {
  const status = deriveCourseStatuses(planItems, entries).get(courseId ?? '');

  if (status === 'done') {
    return buildInactiveForecast('courseCompleted');
  }
  if (status === 'dropped') {
    return buildInactiveForecast('courseDropped');
  }
  if (!course) {
    return buildInactiveForecast('courseUnknown');
  }
  if (course.status === 'archived') {
    return buildInactiveForecast('courseArchived');
  }

  const firesAt = findCourseReminderTime(course.startDate, enabledAt);

  if (firesAt && firesAt > now) {
    return { occurrences: [{ type: 'upcomingCourse', firesAt, course }] };
  }

  const canFireAgain = findCourseReminderTime(course.startDate, now) !== undefined;

  return buildInactiveForecast(canFireAgain ? 'elapsed' : 'courseStarted');
}

function buildInactiveForecast(inactiveReason: InactiveReason): ReminderForecast {
  return { occurrences: [], inactiveReason };
}
