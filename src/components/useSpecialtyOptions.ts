import { useMemo } from 'react';

import { useSpecialties, useSpecialtyName } from '@/data/specialties/useSpecialties';
import type { EducationLevel } from '@/domain/models';
import { compareText } from '@/lib/compareText';

import type { Option } from './ui/OptionList';

interface SpecialtyOption extends Option {
  educationLevel: EducationLevel;
}

/** Lists the specialties in alphabetical order. A search finds each by its name in either language. */
export function useSpecialtyOptions(): SpecialtyOption[] {
  const specialties = useSpecialties();
  const getSpecialtyName = useSpecialtyName();

  return useMemo(
    () =>
      specialties
        .map(({ id, name, nameRu, educationLevel }) => ({
          value: id,
          label: getSpecialtyName(id),
          keywords: `${name} ${nameRu}`,
          educationLevel,
        }))
        .sort((first, second) => compareText(first.label, second.label)),
    [specialties, getSpecialtyName],
  );
}
