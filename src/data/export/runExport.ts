import { logError } from '@/lib/logError';
import type { ExportDirectory, Exporter } from '@/platform/exporter';

/** Runs `task` with a new export directory, which is deleted however `task` ends. */
export async function runExport<Result>(
  exporter: Exporter,
  task: (directory: ExportDirectory) => Promise<Result>,
): Promise<Result> {
  const directory = await exporter.createDirectory();

  try {
    return await task(directory);
  } finally {
    await directory.deleteFiles().catch(logError);
  }
}
