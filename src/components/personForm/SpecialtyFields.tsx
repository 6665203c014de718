import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useSpecialtyOptions } from '@/components/useSpecialtyOptions';
import { useSpecialties } from '@/data/specialties/useSpecialties';
import type { EducationLevel } from '@/domain/models';
import { EDUCATION_LEVELS, getDefaultTargets } from '@/domain/people';
import { filterSpecialties } from '@/domain/specialtySearch';

import type { PersonForm } from './usePersonForm';

const SPECIALTY_TARGET_FIELDS = ['yearlyTarget', 'cycleTarget'] as const;

/** The education level, and a specialty of that level. */
export function SpecialtyFields({ form }: { form: PersonForm }): ReactElement {
  const { t } = useTranslation(['person', 'common']);
  const specialties = useSpecialties();

  const { field: levelField } = useController({ control: form.control, name: 'educationLevel' });
  const { field: specialtyField, fieldState } = useController({
    control: form.control,
    name: 'specialtyId',
  });

  const specialtyOptions = useSpecialtyOptions().filter(
    ({ educationLevel }) => educationLevel === levelField.value,
  );

  // A target follows the specialty's default unless the user has changed it.
  function selectSpecialty(specialtyId: string): void {
    const previousDefaults = getDefaultTargets(
      specialties.find(({ id }) => id === specialtyField.value),
    );
    const nextDefaults = getDefaultTargets(specialties.find(({ id }) => id === specialtyId));

    for (const name of SPECIALTY_TARGET_FIELDS) {
      if (form.getValues(name) === String(previousDefaults[name])) {
        form.setValue(name, String(nextDefaults[name]));
      }
    }

    specialtyField.onChange(specialtyId);
  }

  function selectLevel(level: EducationLevel): void {
    if (level !== levelField.value) {
      levelField.onChange(level);
      selectSpecialty('');
    }
  }

  return (
    <>
      <Field label={t('educationLevel')}>
        <SegmentedControl
          label={t('educationLevel')}
          options={EDUCATION_LEVELS.map((value) => ({
            value,
            label: t(`common:educationLevel.${value}`),
          }))}
          value={levelField.value}
          onChange={selectLevel}
        />
      </Field>
      <SelectField
        label={t('specialty.label')}
        placeholder={t('specialty.placeholder')}
        options={specialtyOptions}
        searchFilter={filterSpecialties}
        noMatchesMessage={t('specialty.noMatches')}
        value={specialtyField.value}
        onChange={selectSpecialty}
        error={fieldState.error?.message}
      />
    </>
  );
}
