import { useTranslation } from 'react-i18next';

import { useSpecialties, useSpecialtyName } from '@/data/specialties/useSpecialties';
import type { ImportError } from '@/domain/importPlan';
import { findSimilarSpecialty } from '@/domain/specialtySearch';

// The server's names for the columns that a file must have.
const REQUIRED_COLUMNS = [
  'name',
  'specialty',
  'cycle_start',
  'title',
  'points',
  'completed_on',
] as const;

/** Returns a function that says what is wrong and how to correct it, in the user's language. */
export function useImportErrorMessage(): (error: ImportError) => string {
  const { t } = useTranslation('staffImport');
  const specialties = useSpecialties();
  const getSpecialtyName = useSpecialtyName();

  function describeUnknownSpecialty(value: string): string {
    const similar = findSimilarSpecialty(specialties, value);

    return similar
      ? t('errors.similar_specialty', { name: getSpecialtyName(similar.id) })
      : t('errors.unknown_specialty');
  }

  return (error) => {
    const {
      code,
      row = '',
      column = '',
      value = '',
      minimum = '',
      maximum = '',
      firstRow = '',
    } = error;
    const details = { row, column, value, minimum, maximum, firstRow };
    const requiredColumn = REQUIRED_COLUMNS.find((name) => name === column);

    if (code === 'missing_column' && requiredColumn) {
      return t('errors.missing_column', { column: t(`requiredColumns.${requiredColumn}`) });
    }

    if (code === 'unknown_specialty' && value) {
      return describeUnknownSpecialty(value);
    }

    // A newer server may send a code that this version has no text for.
    return t([`errors.${code}`, 'errors.unknown_value'], details);
  };
}
