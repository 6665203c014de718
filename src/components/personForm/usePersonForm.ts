import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFieldSchemas } from '@/components/ui/form/useFieldSchemas';
import { useCollection } from '@/data/records/useCollection';
import { INTEGER_RANGES, MAX_LENGTHS } from '@/domain/fieldLimits';
import type { Person } from '@/domain/models';
import { EDUCATION_LEVELS, getDefaultTargets, type Targets } from '@/domain/people';
import { getNumberKey, isOneEmployee } from '@/domain/personMatching';
import { useFormatters } from '@/lib/format/useFormatters';

export type PersonValues = Required<
  Pick<
    Person,
    | 'displayLabel'
    | 'educationLevel'
    | 'specialtyId'
    | 'cycleStart'
    | 'department'
    | 'employeeNumber'
  >
> &
  Targets;

type PersonInput = Omit<PersonValues, keyof Targets> & Record<keyof Targets, string>;

export type PersonForm = UseFormReturn<PersonInput, unknown, PersonValues>;

function buildDefaultValues(person: Person | undefined): PersonInput {
  const targets = person ?? getDefaultTargets(undefined);

  return {
    displayLabel: person?.displayLabel ?? '',
    educationLevel: person?.educationLevel ?? 'higher',
    specialtyId: person?.specialtyId ?? '',
    cycleStart: person?.cycleStart ?? '',
    department: person?.department ?? '',
    employeeNumber: person?.employeeNumber ?? '',
    yearlyTarget: String(targets.yearlyTarget),
    cycleTarget: String(targets.cycleTarget),
    programTarget: String(targets.programTarget),
  };
}

/** The form of `person`, or of a new person when it is omitted. */
export function usePersonForm(person?: Person): PersonForm {
  const { t } = useTranslation('person');
  const { formatFullDate } = useFormatters();
  const { createTextSchema, createIntegerSchema, createDateSchema } = useFieldSchemas();
  const people = useCollection('people').listedRecords;

  function checkCycleOverlap(cycleStart: string, context: z.RefinementCtx): void {
    const previousCycle = person?.previousCycles.at(-1);

    if (previousCycle && cycleStart <= previousCycle.endDate) {
      context.addIssue(t('cycleStart.overlap', { date: formatFullDate(previousCycle.endDate) }));
    }
  }

  // The staff import identifies a person by this number.
  function checkEmployeeNumber(employeeNumber: string, context: z.RefinementCtx): void {
    const values = { ...form.getValues(), employeeNumber };
    const numberKey = getNumberKey(values);

    // The profiles of an employee with two specialties share a number, and are renamed one by one.
    const keepsNumber = person !== undefined && numberKey === getNumberKey(person);
    const isSecondProfile = (other: Person): boolean =>
      other.specialtyId !== values.specialtyId && (keepsNumber || isOneEmployee([other, values]));
    const duplicate = people.find(
      (other) =>
        other.id !== person?.id && getNumberKey(other) === numberKey && !isSecondProfile(other),
    );

    if (numberKey !== '' && duplicate) {
      context.addIssue(t('employeeNumber.duplicate', { name: duplicate.displayLabel }));
    }
  }

  const schema = z.object({
    displayLabel: createTextSchema(MAX_LENGTHS.displayLabel, t('name.required')),
    educationLevel: z.enum(EDUCATION_LEVELS),
    specialtyId: z.string().min(1, t('specialty.required')),
    cycleStart: createDateSchema().superRefine(checkCycleOverlap),
    department: createTextSchema(MAX_LENGTHS.department),
    employeeNumber: createTextSchema(MAX_LENGTHS.employeeNumber).superRefine(checkEmployeeNumber),
    yearlyTarget: createIntegerSchema(INTEGER_RANGES.yearlyTarget),
    cycleTarget: createIntegerSchema(INTEGER_RANGES.cycleTarget),
    programTarget: createIntegerSchema(INTEGER_RANGES.programTarget),
  });

  const form: PersonForm = useForm({
    resolver: zodResolver(schema),
    defaultValues: buildDefaultValues(person),
  });

  return form;
}
