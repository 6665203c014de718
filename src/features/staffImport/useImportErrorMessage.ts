import { useTranslation } from 'react-i18next';

import type { ImportError } from '@/domain/importPlan';

// The server's names for the columns that a file must have.
const REQUIRED_COLUMNS = [
  'name',
  'specialty',
  'cycle_start',
  'title',
  'kind',
  'points',
  'completed_on',
] as const;

/** Returns a function that says what is wrong and how to correct it, in the user's language. */
export function useImportErrorMessage(): (error: ImportError) => string {
  const { t } = useTranslation('staffImport');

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

    // A newer server may send a code that this version has no text for.
    return t([`errors.${code}`, 'errors.unknown_value'], details);
  };
}
