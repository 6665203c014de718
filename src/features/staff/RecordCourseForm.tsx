import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { FormDateField } from '@/components/ui/form/FormDateField';
import { useFieldSchemas } from '@/components/ui/form/useFieldSchemas';
import { Text } from '@/components/ui/Text';
import { useFormSave } from '@/components/useFormSave';
import { useCollection } from '@/data/records/useCollection';
import { useCreditEntryBuilder } from '@/data/records/useCreditEntryBuilder';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import { useToday } from '@/data/useToday';
import { type BulkRecipients, classifyCreditRecipients } from '@/domain/bulkCredits';
import type { CourseSummary } from '@/domain/courses';
import { buildCourseCredit } from '@/domain/credits';
import { findCycle } from '@/domain/cycle';
import type { DateString } from '@/domain/dates';
import type { Person } from '@/domain/models';
import { canSplitPoints, formatSplitPoints } from '@/domain/splitGroups';
import { joinDetails } from '@/lib/format/joinDetails';
import { playSuccessHaptic } from '@/lib/haptics';

interface RecordCourseFormProps {
  course: CourseSummary;
  people: readonly Person[];
  onRecorded: (recipients: BulkRecipients) => void;
}

export function RecordCourseForm({
  course,
  people,
  onRecorded,
}: RecordCourseFormProps): ReactElement {
  const { t } = useTranslation(['staff', 'common', 'credits']);
  const { createPastDateSchema } = useFieldSchemas();
  const { createRecords } = useRecordWriter();
  const entries = useCollection('credits').records;
  const buildEntries = useCreditEntryBuilder();
  const { isSaving, errorMessage, attemptSave } = useFormSave();
  const today = useToday();

  const dateSchema = createPastDateSchema(today);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ completedOn: dateSchema })),
    defaultValues: { completedOn: course.endDate < today ? course.endDate : today },
  });

  const validDate = dateSchema.safeParse(useWatch({ control, name: 'completedOn' })).data;
  const uncountedPeople = validDate ? people.filter((person) => !findCycle(person, validDate)) : [];
  const splitNote =
    canSplitPoints(course.points) && t('bulk.split', { parts: formatSplitPoints(course.points) });

  async function recordCourse(completedOn: DateString): Promise<void> {
    const recipients = classifyCreditRecipients(people, entries, course, completedOn);
    const newEntries = recipients.eligible.flatMap(({ id }) =>
      buildEntries({ ...buildCourseCredit(course, id, today), completedOn }),
    );

    await createRecords('credits', newEntries);
    playSuccessHaptic();
    onRecorded(recipients);
  }

  const submitForm = handleSubmit(({ completedOn }) =>
    attemptSave(() => recordCourse(completedOn)),
  );

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Text variant="rowTitle" numberOfLines={4}>
          {course.title}
        </Text>
        <Text variant="caption" color="secondary">
          {joinDetails([t('common:points', { count: course.points }), splitNote])}
        </Text>
      </Column>
      <FormDateField
        control={control}
        name="completedOn"
        label={t('credits:fields.completedOn')}
        maxDate={today}
      />
      {course.startDate > today && <Banner message={t('bulk.notStarted')} />}
      {uncountedPeople.length > 0 && (
        <Banner message={t('bulk.uncounted', { count: uncountedPeople.length })} />
      )}
      <Text variant="caption" color="secondary">
        {`${t('bulk.skipNote')} ${t('credits:portalNote')}`}
      </Text>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <Button label={t('bulk.record.confirm')} isLoading={isSaving} onPress={submitForm} />
    </Column>
  );
}
