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
  function checkEmployeeNumber(values: PersonValues, context: z.RefinementCtx): void {
    const numberKey = getNumberKey(values);

    if (numberKey === '' || (person && numberKey === getNumberKey(person))) {
      return;
    }

    const duplicate = people.find(
      (other) =>
        getNumberKey(other) === numberKey &&
        (other.specialtyId === values.specialtyId || !isOneEmployee([other, values])),
    );

    if (duplicate) {
      const message = t('employeeNumber.duplicate', { name: duplicate.displayLabel });

      context.addIssue({ code: 'custom', path: ['employeeNumber'], message });
    }
  }

  const schema = z.object({
    displayLabel: createTextSchema(MAX_LENGTHS.displayLabel, t('name.required')),
    educationLevel: z.enum(EDUCATION_LEVELS),
    specialtyId: z.string().min(1, t('specialty.required')),
    cycleStart: createDateSchema().superRefine(checkCycleOverlap),
    department: createTextSchema(MAX_LENGTHS.department),
    employeeNumber: createTextSchema(MAX_LENGTHS.employeeNumber),
    yearlyTarget: createIntegerSchema(INTEGER_RANGES.yearlyTarget),
    cycleTarget: createIntegerSchema(INTEGER_RANGES.cycleTarget),
    programTarget: createIntegerSchema(INTEGER_RANGES.programTarget),
  });

  return useForm({
    resolver: zodResolver(schema.superRefine(checkEmployeeNumber)),
    defaultValues: buildDefaultValues(person),
  });
}
