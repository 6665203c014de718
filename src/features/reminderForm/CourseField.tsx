import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CatalogPlaceholder } from '@/components/CatalogPlaceholder';
import { CoursePickerSheet } from '@/components/CoursePickerSheet';
import { CourseRow } from '@/components/CourseRow';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import { useSheet } from '@/components/ui/useSheet';
import { useErrorToast } from '@/components/useErrorToast';
import { useCatalog, useCourse } from '@/data/catalog/useCatalog';
import { usePlanActions } from '@/data/plan/usePlanActions';

import type { ReminderFormApi } from './useReminderForm';

interface CourseFieldProps {
  form: ReminderFormApi;
  personId: string;
  /** Shows the course without a way to change it. */
  isFixed: boolean;
  /** True if the person removed the course from the plan, which stops its reminder. */
  isDropped: boolean;
}

export function CourseField({
  form,
  personId,
  isFixed,
  isDropped,
}: CourseFieldProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { field, fieldState } = useController({ control: form.control, name: 'courseId' });
  const { isComplete } = useCatalog();
  const { addCourses } = usePlanActions();
  const course = useCourse(field.value);
  const sheet = useSheet();
  const showErrorToast = useErrorToast();

  return (
    <>
      {isFixed ? (
        <Field label={t('form.course')} hint={t('typeHints.upcomingCourse')}>
          {course && <CourseRow course={course} />}
          {!course && !isComplete && <CatalogPlaceholder rowCount={1} />}
        </Field>
      ) : (
        <PickerField
          label={t('form.course')}
          placeholder={t('form.chooseCourse')}
          valueText={course?.title}
          error={fieldState.error?.message}
          onPress={sheet.open}
        />
      )}
      {isDropped && (
        <Button
          variant="tinted"
          label={t('form.restoreCourse')}
          onPress={() => addCourses([personId], [field.value]).catch(showErrorToast)}
        />
      )}
      <CoursePickerSheet
        {...sheet.props}
        title={t('form.chooseCourse')}
        personId={personId}
        onSelect={({ id }) => field.onChange(id)}
      />
    </>
  );
}
