import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '@/components/ui/form/FormDateField';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { useToday } from '@/data/useToday';
import type { Person } from '@/domain/models';
import { parseTypedDate } from '@/lib/format/parseTypedDate';

import { CyclePreview } from './CyclePreview';
import { SpecialtyFields } from './SpecialtyFields';
import { TargetFields } from './TargetFields';
import { UncountedEntriesWarning } from './UncountedEntriesWarning';
import type { PersonForm } from './usePersonForm';

interface PersonFieldsProps {
  form: PersonForm;
  /** The saved person, when the form edits one. */
  person?: Person;
  /** Adds the fields that HR keeps about an employee. */
  isStaff: boolean;
}

export function PersonFields({ form, person, isStaff }: PersonFieldsProps): ReactElement {
  const { control } = form;
  const { t } = useTranslation(['person', 'common']);
  const today = useToday();
  const cycleStart = parseTypedDate(useWatch({ control, name: 'cycleStart' }));

  return (
    <>
      <FormTextField
        control={control}
        name="displayLabel"
        label={t('name.label')}
        autoCapitalize="words"
        autoComplete={isStaff ? 'off' : 'name'}
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SpecialtyFields form={form} />
      <FormDateField
        control={control}
        name="cycleStart"
        label={t('cycleStart.label')}
        hint={t('cycleStart.hint')}
        shortcut={{ label: t('common:today'), date: today }}
      />
      {cycleStart !== null && <CyclePreview form={form} cycleStart={cycleStart} />}
      {cycleStart !== null && person && (
        <UncountedEntriesWarning person={person} cycleStart={cycleStart} />
      )}
      {isStaff && (
        <>
          <FormTextField
            isOptional
            control={control}
            name="department"
            label={t('department')}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('employeeNumber')}
          />
          <FormTextField
            isOptional
            control={control}
            name="employeeNumber"
            label={t('employeeNumber.label')}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </>
      )}
      <TargetFields form={form} />
    </>
  );
}
