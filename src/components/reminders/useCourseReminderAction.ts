import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/ActionSheet';
import { useCourseStatuses } from '@/data/plan/useCourseStatuses';
import { usePersonCollection } from '@/data/records/useCollection';
import { useCurrentMinute } from '@/data/useCurrentMinute';
import type { CourseSummary } from '@/domain/courses';
import { findCourseReminder } from '@/domain/reminders';
import { findCourseReminderTime } from '@/domain/reminderTimes';

/** Returns the action that opens the person's reminder for `course`, if one can still fire. */
export function useCourseReminderAction(
  course: CourseSummary | undefined,
  personId: string | undefined,
): SheetAction | undefined {
  const { t } = useTranslation('catalog');
  const statuses = useCourseStatuses(personId);
  const reminders = usePersonCollection('reminders', personId).records;
  const now = useCurrentMinute();

  if (!course || !personId) {
    return undefined;
  }

  const status = statuses.get(course.id);
  const isSet = findCourseReminder(reminders, course.id)?.enabled;
  const canFire =
    course.status === 'active' &&
    status !== 'done' &&
    status !== 'dropped' &&
    findCourseReminderTime(course.startDate, now) !== undefined;

  if (!canFire) {
    return undefined;
  }

  return {
    icon: isSet ? BellRing : BellPlus,
    label: t(isSet ? 'course.reminderSet' : 'course.remind'),
    onPress: () =>
      router.navigate({ pathname: '/reminder/new', params: { personId, courseId: course.id } }),
  };
}
