import type { CreditEntry } from '@/domain/models';
import { type CsvCell, formatCsv } from '@/lib/export/csv';

import type { CollectedFile } from './collectFiles';
import type { DocumentContext } from './exportContext';

const COLUMNS = [
  'date',
  'title',
  'kind',
  'points',
  'year',
  'provider',
  'documentNumber',
  'file',
] as const;

export function formatEntriesCsv(
  { portfolio, language, t }: DocumentContext,
  files: CollectedFile[],
): string {
  const fileCells = new Map(
    files.map((file) => [file.fileUri, file.status === 'included' ? file.path : t('missing.mark')]),
  );

  function buildRow(entry: CreditEntry, yearCell: CsvCell): CsvCell[] {
    return [
      { date: entry.completedOn },
      entry.title,
      t(`common:kind.${entry.kind}`),
      entry.points,
      yearCell,
      entry.provider,
      entry.documentNumber,
      entry.certificateUri && fileCells.get(entry.certificateUri),
    ];
  }

  const header = COLUMNS.map((column) => t(`columns.${column}`));
  const countedRows = portfolio.years.flatMap((year) =>
    year.entries.map((entry) => buildRow(entry, year.yearNumber)),
  );
  const uncountedRows = portfolio.uncountedEntries.map((entry) =>
    buildRow(entry, t('points:uncounted.title')),
  );

  return formatCsv([header, ...countedRows, ...uncountedRows], language);
}
