import { runExport } from '@/data/export/runExport';
import { buildFileName } from '@/lib/export/fileNames';

import type { CollectedFile } from './collectFiles';
import { type ExportContext, startStep } from './exportContext';
import { formatEntriesCsv } from './portfolioCsv';
import { describeMissingFile } from './portfolioLabels';
import { writePortfolioPdfs } from './portfolioPdfs';

/** Builds the portfolio's ZIP archive from `files`, and opens the share sheet. */
export function exportPortfolio(context: ExportContext, files: CollectedFile[]): Promise<void> {
  const { portfolio, today, t } = context;
  const archiveName = buildFileName(['portfolio', portfolio.person.displayLabel, today], 'zip');
  const includedFiles = files.filter((file) => file.status === 'included');
  const missingFiles = files.filter((file) => file.status !== 'included');

  return runExport(context.services.exporter, async (directory) => {
    await writePortfolioPdfs(context, files, directory);
    await directory.writeText('entries.csv', formatEntriesCsv(context, files));

    if (missingFiles.length > 0) {
      const lines = missingFiles.map((file) => describeMissingFile(context, file));

      await directory.writeText(
        'missing-files.txt',
        [t('missing.heading'), '', ...lines, ''].join('\r\n'),
      );
    }

    for (const [index, file] of includedFiles.entries()) {
      startStep(context, { stage: 'archiving', fraction: index / includedFiles.length });
      await directory.copyFile(file.path, file.localUri);
    }

    await directory.writeArchive(archiveName, context.signal);

    startStep(context, { stage: 'archiving', fraction: 1 });
    await directory.shareFile(archiveName, 'application/zip');
  });
}
