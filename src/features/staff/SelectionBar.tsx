import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoursePickerSheet } from '@/components/CoursePickerSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheet } from '@/components/ui/useSheet';
import { useErrorToast } from '@/components/useErrorToast';
import { usePlanActions } from '@/data/plan/usePlanActions';
import type { CourseSummary } from '@/domain/courses';
import type { Person } from '@/domain/models';

import type { BulkResult } from './BulkResultSheet';
import { RecordCourseForm } from './RecordCourseForm';

interface SelectionBarProps {
  people: Person[];
  onDone: (result: BulkResult) => void;
}

export function SelectionBar({ people, onDone }: SelectionBarProps): ReactElement {
  const { t } = useTranslation('staff');
  const planActions = usePlanActions();
  const showErrorToast = useErrorToast();
  const planPicker = useSheet();
  const recordPicker = useSheet();
  const recordSheet = useSheet();
  const [courseToRecord, setCourseToRecord] = useState<CourseSummary>();

  const isEmpty = people.length === 0;
  const summary = isEmpty ? t('selection.empty') : t('selection.count', { count: people.length });

  async function addToPlans(course: CourseSummary): Promise<void> {
    const addedItems = await planActions.addCourses(
      people.map(({ id }) => id),
      [course.id],
    );
    const addedPersonIds = new Set(addedItems.map(({ personId }) => personId));

    onDone({
      action: 'plan',
      course,
      eligible: people.filter(({ id }) => addedPersonIds.has(id)),
      duplicate: people.filter(({ id }) => !addedPersonIds.has(id)),
      overLimit: [],
    });
  }

  function openRecordForm(course: CourseSummary): void {
    setCourseToRecord(course);
    recordSheet.open();
  }

  return (
    <>
      <Text variant="rowTitle" color={isEmpty ? 'secondary' : 'text'} aria-live="polite">
        {summary}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('bulk.plan.action')}
          isDisabled={isEmpty}
          onPress={planPicker.open}
        />
        <Button label={t('bulk.record.action')} isDisabled={isEmpty} onPress={recordPicker.open} />
      </ButtonRow>

      <CoursePickerSheet
        {...planPicker.props}
        title={t('bulk.plan.title')}
        subtitle={summary}
        onSelect={(course) => addToPlans(course).catch(showErrorToast)}
      />
      <CoursePickerSheet
        {...recordPicker.props}
        title={t('bulk.record.title')}
        subtitle={summary}
        onSelect={openRecordForm}
      />
      {courseToRecord && (
        <Sheet {...recordSheet.props} title={t('bulk.record.title')} subtitle={summary}>
          <RecordCourseForm
            course={courseToRecord}
            people={people}
            onRecorded={(recipients) =>
              onDone({ action: 'record', course: courseToRecord, ...recipients })
            }
          />
        </Sheet>
      )}
    </>
  );
}
