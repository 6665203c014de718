import type { TFunction } from 'i18next';

import { countDaysBetween, toDateString } from '@/domain/dates';
import type { Person } from '@/domain/models';
import type { ReminderOccurrence } from '@/domain/reminderForecast';
import type { StatedShortfall } from '@/domain/reminderShortfall';
import { formatFullDate } from '@/lib/format/formatters';
import type { Language } from '@/lib/i18n/languages';
import type { LocalNotification } from '@/platform/notifications';

export interface ContentOptions {
  t: TFunction<'reminders'>;
  language: Language;
  /** True for an account with several people. */
  showsPersonName: boolean;
}

interface Content {
  title: string;
  body: string;
  href: string;
}

export function buildNotification(
  occurrence: ReminderOccurrence,
  person: Person,
  options: ContentOptions,
): LocalNotification {
  const { t, showsPersonName } = options;
  const { title, body, href } = buildContent(occurrence, options);
  const name = person.displayLabel;

  return {
    firesAt: occurrence.firesAt.getTime(),
    title,
    body: showsPersonName ? t('notification.forPerson', { name, text: body }) : body,
    target: { personId: person.id, href },
  };
}

function buildContent(occurrence: ReminderOccurrence, options: ContentOptions): Content {
  const { t } = options;

  if (occurrence.type === 'points') {
    return buildPointsContent(occurrence.shortfall, options);
  }

  if (occurrence.type === 'upcomingCourse') {
    const { course, firesAt } = occurrence;
    const dayCount = countDaysBetween(toDateString(firesAt), course.startDate);

    return {
      title: formatCourseTitle(dayCount, t),
      body: course.title,
      href: `/course/${course.id}`,
    };
  }

  return {
    title: t(`notification.${occurrence.type}.title`),
    body: t(`notification.${occurrence.type}.body`),
    href: occurrence.type === 'break' ? '/settings' : '/plan',
  };
}

function buildPointsContent(shortfall: StatedShortfall, { t, language }: ContentOptions): Content {
  const year = { count: shortfall.yearPoints, date: formatFullDate(shortfall.yearEnd, language) };
  const cycle = {
    count: shortfall.cyclePoints,
    date: formatFullDate(shortfall.cycleEnd, language),
  };

  if (year.count === 0) {
    return {
      title: t('notification.cycleTitle', cycle),
      body: t('notification.cycleBody', cycle),
      href: '/plan?scope=cycle',
    };
  }

  const yearBody = t('notification.yearBody', year);

  return {
    title: t('notification.yearTitle', year),
    body: cycle.count > 0 ? `${yearBody} ${t('notification.cycleNote', cycle)}` : yearBody,
    href: '/plan',
  };
}

function formatCourseTitle(dayCount: number, t: ContentOptions['t']): string {
  if (dayCount > 1) {
    return t('notification.courseInDays', { count: dayCount });
  }

  return t(dayCount === 1 ? 'notification.courseTomorrow' : 'notification.courseToday');
}
