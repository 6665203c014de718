import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CoursePickerSheet } from '@/components/CoursePickerSheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { PickerField } from '@/components/ui/PickerField';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { useSheet } from '@/components/ui/useSheet';
import { useCourse } from '@/data/catalog/useCatalog';
import { useToday } from '@/data/useToday';
import type { CourseSummary } from '@/domain/courses';
import { buildCourseCredit } from '@/domain/credits';
import type { CreditEntry } from '@/domain/models';

import { buildFormValues, type CreditFormControls } from './creditFormValues';

const PREFILLED_FIELDS = ['title', 'kind', 'points', 'completedOn', 'provider'] as const;

interface CreditCourseFieldProps {
  form: CreditFormControls;
  personId: string;
  isEditing: boolean;
  /** Another entry for the linked course. */
  courseEntry: CreditEntry | undefined;
  /** Offered when the form's certificate would otherwise be lost. */
  onMoveCertificate: ((target: CreditEntry) => void) | undefined;
}

export function CreditCourseField({
  form,
  personId,
  isEditing,
  courseEntry,
  onMoveCertificate,
}: CreditCourseFieldProps): ReactElement {
  const { t } = useTranslation('credits');
  const today = useToday();
  const sheet = useSheet();
  const [courseId, certificateUri] = useWatch({
    control: form.control,
    name: ['courseId', 'certificateUri'],
  });
  const linkedCourse = useCourse(courseId);
  const canTakeCertificate = certificateUri !== null && courseEntry && !courseEntry.certificateUri;

  // A course fills only the fields that the user has neither typed nor saved before.
  function linkCourse(course: CourseSummary): void {
    const courseValues = buildFormValues(buildCourseCredit(course, personId, today));
    const automaticValues = linkedCourse
      ? buildFormValues(buildCourseCredit(linkedCourse, personId, today))
      : form.formState.defaultValues;

    for (const name of PREFILLED_FIELDS) {
      const value = form.getValues(name);

      if (value === '' || (!isEditing && value === automaticValues?.[name])) {
        form.setValue(name, courseValues[name], { shouldDirty: true, shouldValidate: true });
      }
    }

    form.setValue('courseId', course.id, { shouldDirty: true });
  }

  return (
    <Column gap="sm">
      <PickerField
        label={t('fields.course')}
        isOptional
        placeholder={t('fields.coursePlaceholder')}
        valueText={courseId ? (linkedCourse?.title ?? t('fields.courseUnavailable')) : undefined}
        error={courseEntry && t('alreadyRecorded.message')}
        onPress={sheet.open}
        onClear={() => form.setValue('courseId', null, { shouldDirty: true })}
      />
      {courseEntry && (
        <Row>
          <TextButton
            isInline
            label={t('alreadyRecorded.action')}
            onPress={() => router.replace(`/credit/${courseEntry.id}`)}
          />
        </Row>
      )}
      {onMoveCertificate && canTakeCertificate && (
        <Button
          variant="tinted"
          icon={Paperclip}
          label={t('alreadyRecorded.moveCertificate')}
          onPress={() => onMoveCertificate(courseEntry)}
        />
      )}
      <CoursePickerSheet {...sheet.props} personId={personId} onSelect={linkCourse} />
    </Column>
  );
}
