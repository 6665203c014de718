import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFieldSchemas } from '@/components/ui/form/useFieldSchemas';
import type { Reminder, ReminderType } from '@/domain/models';
import type { ReminderSettings } from '@/domain/reminderForecast';
import {
  buildReminderRule,
  getDefaultTiming,
  getReminderTiming,
  hasElapsed,
  type ReminderTiming,
} from '@/domain/reminderPresets';
import { REMINDER_TYPES } from '@/domain/reminders';
import { parseTypedDate } from '@/lib/format/parseTypedDate';

// The API accepts rules only in these years.
const RULE_YEAR_PATTERN = /^20\d\d-/;

export interface ReminderFormValues {
  type: ReminderType;
  timing: ReminderTiming;
  /** Empty until a course is chosen. */
  courseId: string;
}

export type ReminderFormApi = UseFormReturn<ReminderFormValues>;

export function useReminderForm(reminder: Reminder | undefined, courseId = ''): ReminderFormApi {
  const { t } = useTranslation('reminders');
  const { createDateSchema } = useFieldSchemas();
  const [defaultValues] = useState(() => buildDefaultValues(reminder, courseId));

  const timingSchema = z
    .object({
      preset: z.string(),
      date: createDateSchema().regex(RULE_YEAR_PATTERN, t('form.yearRange')),
      time: z.string(),
    })
    .refine((timing) => !hasElapsed(timing, new Date()), {
      path: ['time'],
      error: t('form.pastTime'),
    });

  const schema = z
    .object({ type: z.enum(REMINDER_TYPES), timing: timingSchema, courseId: z.string() })
    .refine((values) => !isCourseMissing(values), {
      path: ['courseId'],
      error: t('form.courseRequired'),
    });

  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** Tells whether `values` hold enough to compute the reminder's next time. */
export function isFormComplete(values: ReminderFormValues): boolean {
  return !isCourseMissing(values) && parseTypedDate(values.timing.date) === values.timing.date;
}

export function buildSettings(
  { type, timing, courseId }: ReminderFormValues,
  now: Date,
): ReminderSettings {
  return {
    type,
    rule: buildReminderRule(timing, now),
    courseId: type === 'upcomingCourse' ? courseId : null,
    enabled: true,
  };
}

function isCourseMissing({ type, courseId }: ReminderFormValues): boolean {
  return type === 'upcomingCourse' && courseId === '';
}

function buildDefaultValues(reminder: Reminder | undefined, courseId: string): ReminderFormValues {
  if (reminder) {
    return { type: reminder.type, timing: getReminderTiming(reminder), courseId };
  }

  const type = courseId ? 'upcomingCourse' : 'points';

  return { type, timing: getDefaultTiming(type, new Date()), courseId };
}
