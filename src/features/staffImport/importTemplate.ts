import type { TFunction } from 'i18next';

import type { ImportKind } from '@/api/imports';
import { formatCsv } from '@/lib/export/csv';
import type { Language } from '@/lib/i18n/languages';

/** Returns a CSV file with only a header row, so that no example can be imported by mistake. */
export function buildImportTemplate(
  kind: ImportKind,
  t: TFunction<'staffImport'>,
  language: Language,
): string {
  const headers: Record<ImportKind, string[]> = {
    people: [
      t('columns.displayLabel'),
      t('columns.specialtyId'),
      `${t('columns.educationLevel')} (${t('template.levelHint')})`,
      `${t('columns.cycleStart')} (${t('template.dateHint')})`,
      `${t('columns.validUntil')} (${t('template.validUntilHint')})`,
      t('columns.department'),
      t('columns.employeeNumber'),
      t('columns.yearlyTarget'),
      t('columns.cycleTarget'),
      t('columns.programTarget'),
    ],
    credits: [
      t('columns.displayLabel'),
      t('columns.employeeNumber'),
      t('columns.title'),
      `${t('columns.kind')} (${t('template.kindHint')})`,
      t('columns.points'),
      `${t('columns.completedOn')} (${t('template.dateHint')})`,
      t('columns.provider'),
      t('columns.documentNumber'),
    ],
  };

  return formatCsv([headers[kind]], language);
}
