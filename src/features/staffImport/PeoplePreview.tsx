import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveChangeSet } from '@/data/records/saveChangeSet';
import { useCollection } from '@/data/records/useCollection';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import { useSpecialties, useSpecialtyName } from '@/data/specialties/useSpecialties';
import { useToday } from '@/data/useToday';
import { calculateCycleEnd } from '@/domain/cycle';
import type { RowResult } from '@/domain/importPlan';
import type { Person } from '@/domain/models';
import { PERSON_LIMITS } from '@/domain/people';
import { planPeopleImport } from '@/domain/peopleImport';
import { joinDetails } from '@/lib/format/joinDetails';
import { useFormatters } from '@/lib/format/useFormatters';
import { useServices } from '@/platform/ServicesContext';

import { ImportPreview } from './ImportPreview';
import { describeChanges, type PreviewProps, type RowDescription } from './previewItems';
import { type Answers, usePeopleQuestions } from './usePeopleQuestions';

export function PeoplePreview(props: PreviewProps<'people'>): ReactElement {
  const { t } = useTranslation('staffImport');
  const { createId } = useServices();
  const recordWriter = useRecordWriter();
  const specialties = useSpecialties();
  const today = useToday();
  const describeResult = usePersonDescription();
  const [answers, setAnswers] = useState<Answers>({ levelAnswers: {}, cycleAnswers: {} });
  const { rows } = props.parsedFile;

  // Read once, so that what is saved is what the preview showed.
  const [people] = useState(useCollection('people').records);

  const plan = useMemo(
    () => planPeopleImport(rows, { ...answers, people, specialties, today, createId }),
    [rows, answers, people, specialties, today, createId],
  );
  const { questions, unansweredCount } = usePeopleQuestions(plan, answers, setAnswers);
  const limit = PERSON_LIMITS.hr;

  return (
    <ImportPreview
      {...props}
      plan={plan}
      describeResult={describeResult}
      questions={questions}
      unansweredCount={unansweredCount}
      limitMessage={
        plan.excessCount > 0
          ? t('people.limit', { limit, total: limit + plan.excessCount })
          : undefined
      }
      onSave={() => saveChangeSet(recordWriter, 'people', plan)}
    />
  );
}

function usePersonDescription(): (result: RowResult<Person>) => RowDescription {
  const { t } = useTranslation(['staffImport', 'staff', 'common']);
  const { formatFullDate } = useFormatters();
  const getSpecialtyName = useSpecialtyName();

  function formatFields(person: Person): Record<string, string | undefined> {
    return {
      [t('columns.displayLabel')]: person.displayLabel,
      [t('columns.specialtyId')]: getSpecialtyName(person.specialtyId),
      [t('columns.educationLevel')]: t(`common:educationLevel.${person.educationLevel}`),
      [t('columns.cycleStart')]: formatFullDate(person.cycleStart),
      [t('columns.department')]: person.department,
      [t('columns.employeeNumber')]: person.employeeNumber,
      [t('columns.yearlyTarget')]: String(person.yearlyTarget),
      [t('columns.cycleTarget')]: String(person.cycleTarget),
      [t('columns.programTarget')]: String(person.programTarget),
    };
  }

  return (result) => {
    const { displayLabel, specialtyId, department, cycleStart } = result.next;
    const cycleEnd = t('staff:until', { date: formatFullDate(calculateCycleEnd(cycleStart)) });

    return {
      title: displayLabel,
      details: joinDetails([getSpecialtyName(specialtyId), department, cycleEnd]),
      changes: describeChanges(result, formatFields),
    };
  };
}
