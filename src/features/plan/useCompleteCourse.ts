import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { openCreditForm } from '@/components/navigation/openCreditForm';
import { useToast } from '@/components/ui/useToast';
import { useErrorToast } from '@/components/useErrorToast';
import { usePersonCollection } from '@/data/records/useCollection';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import { useToday } from '@/data/useToday';
import type { CourseSummary } from '@/domain/courses';
import { buildCourseCredit } from '@/domain/credits';
import { createDuplicateCheck } from '@/domain/duplicateCredits';
import { canCompleteAtOnce } from '@/domain/planItems';
import { playSuccessHaptic } from '@/lib/haptics';
import { useServices } from '@/platform/ServicesContext';

/** Returns a function that records a course's entry, or opens the form if it needs the user. */
export function useCompleteCourse(personId: string): (course: CourseSummary) => Promise<void> {
  const { t } = useTranslation(['credits', 'common']);
  const { createId } = useServices();
  const { createRecords, deleteRecord } = useRecordWriter();
  const entries = usePersonCollection('credits', personId).records;
  const today = useToday();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  // A second tap before the write is stored would record the course twice.
  const isSavingRef = useRef(false);

  async function recordEntry(course: CourseSummary): Promise<void> {
    const entry = { ...buildCourseCredit(course, personId, today), id: createId() };

    await createRecords('credits', [entry]);

    playSuccessHaptic();
    showToast({
      message: t('recorded', { points: t('common:points', { count: entry.points }) }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => deleteRecord('credits', entry.id).catch(showErrorToast),
      },
    });
  }

  return async (course) => {
    // A typed or imported entry has no `courseId`. The form warns before it is recorded twice.
    const checkDuplicate = createDuplicateCheck(entries.filter((entry) => !entry.courseId));
    const isDuplicate = checkDuplicate(buildCourseCredit(course, personId, today));

    if (isDuplicate || !canCompleteAtOnce(course, today)) {
      openCreditForm(personId, course.id);
    } else if (!isSavingRef.current) {
      isSavingRef.current = true;
      await recordEntry(course).catch(showErrorToast);
      isSavingRef.current = false;
    }
  };
}
