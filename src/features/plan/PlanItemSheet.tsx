import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourseReminderAction } from '@/components/reminders/useCourseReminderAction';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { SheetVisibility } from '@/components/ui/useSheet';
import { usePlanEditor } from '@/components/usePlanEditor';
import { isOpenStatus } from '@/domain/planItems';

import { useCompleteCourse } from './useCompleteCourse';
import type { PlanRow } from './usePlanRows';

interface PlanItemSheetProps extends SheetVisibility {
  row: PlanRow;
  /** The reorderable rows. `row` cannot move unless it is one of them. */
  rows: readonly PlanRow[];
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function PlanItemSheet({ row, rows, onMove, ...sheet }: PlanItemSheetProps): ReactElement {
  const { item, course, entry, status } = row;
  const { t } = useTranslation('plan');
  const { addCourses, removeItem, setItemStatus } = usePlanEditor(item.personId);
  const completeCourse = useCompleteCourse(item.personId);
  const reminderAction = useCourseReminderAction(course, item.personId);

  const index = rows.indexOf(row);
  const isOpen = isOpenStatus(status);
  const canComplete = isOpen && course !== undefined;
  const canMoveDown = index >= 0 && index < rows.length - 1;

  const actions: (SheetAction | false | undefined)[] = [
    course && {
      icon: BookOpen,
      label: t('actions.openCourse'),
      onPress: () => router.navigate(`/course/${course.id}`),
    },
    entry && {
      icon: Award,
      label: t('actions.openEntry'),
      onPress: () => router.navigate(`/credit/${entry.id}`),
    },
    status === 'planned' && {
      icon: Play,
      tone: 'event',
      label: t('actions.start'),
      onPress: () => setItemStatus(item, 'inProgress'),
    },
    status === 'inProgress' && {
      icon: CalendarClock,
      label: t('actions.postpone'),
      onPress: () => setItemStatus(item, 'planned'),
    },
    status === 'dropped' && {
      icon: Plus,
      label: t('actions.restore'),
      onPress: () => addCourses([item.courseId]),
    },
    canComplete && {
      icon: Check,
      tone: 'success',
      label: t('actions.markDone'),
      onPress: () => completeCourse(course),
    },
    reminderAction,
    index > 0 && {
      icon: ArrowUp,
      tone: 'neutral',
      label: t('actions.moveUp'),
      onPress: () => onMove(index, index - 1),
    },
    canMoveDown && {
      icon: ArrowDown,
      tone: 'neutral',
      label: t('actions.moveDown'),
      onPress: () => onMove(index, index + 1),
    },
    isOpen && {
      icon: X,
      isDestructive: true,
      label: t('actions.remove'),
      onPress: () => removeItem(item),
    },
  ];

  return (
    <ActionSheet
      {...sheet}
      title={course?.title ?? t('items.notDownloaded')}
      subtitle={t(`status.${status}`)}
      actions={actions.filter((action) => typeof action === 'object')}
    />
  );
}
