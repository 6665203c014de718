import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useRef, useState } from 'react';

import { useConfirmation } from '@/components/ui/useConfirmation';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import { logError } from '@/lib/logError';
import { useServices } from '@/platform/ServicesContext';

import { collectFiles, type MissingFile } from './collectFiles';
import {
  type DocumentContext,
  type ExportContext,
  type ExportProgress,
  startStep,
} from './exportContext';
import { exportPortfolio } from './exportPortfolio';
import { describeMissingFile } from './portfolioLabels';

const MAX_DIALOG_FILE_COUNT = 3;

export type ExportState =
  { status: 'idle' | 'finished' | 'failed' } | { status: 'running'; progress: ExportProgress };

export interface PortfolioExport {
  state: ExportState;
  /** The files that the latest export could not get. */
  missingFiles: MissingFile[];
  startExport: () => Promise<void>;
  /** Cancels a running export, and clears the result of the latest one. */
  resetExport: () => void;
}

export function usePortfolioExport(documentContext: DocumentContext): PortfolioExport {
  const { t } = documentContext;
  const services = useServices();
  const { getFile } = useAccountScope().attachments;
  const requestConfirmation = useConfirmation();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const [missingFiles, setMissingFiles] = useState<MissingFile[]>([]);
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function confirmMissingFiles(files: MissingFile[]): Promise<boolean> {
    const count = files.length;
    const lines = files
      .slice(0, MAX_DIALOG_FILE_COUNT)
      .map((file) => describeMissingFile(documentContext, file));

    if (count > lines.length) {
      lines.push(t('missing.more', { remainingCount: count - lines.length }));
    }

    return requestConfirmation({
      icon: FileX,
      title: t('missing.title', { count }),
      message: lines.join('\n\n'),
      confirmLabel: t('missing.shareAnyway'),
    });
  }

  async function collectAndShare(context: ExportContext): Promise<ExportState> {
    const files = await collectFiles(context);
    const unavailableFiles = files.filter((file) => file.status !== 'included');

    startStep(context, { stage: 'collecting', fraction: 1 });
    setMissingFiles(unavailableFiles);

    if (unavailableFiles.length > 0 && !(await confirmMissingFiles(unavailableFiles))) {
      return { status: 'idle' };
    }

    await exportPortfolio(context, files);

    return { status: 'finished' };
  }

  async function startExport(): Promise<void> {
    resetExport();
    controllerRef.current = new AbortController();

    const { signal } = controllerRef.current;
    const context: ExportContext = {
      ...documentContext,
      services,
      getFile,
      signal,
      onProgress: (progress) => setState({ status: 'running', progress }),
    };

    try {
      setState(await collectAndShare(context));
    } catch (error) {
      if (!signal.aborted) {
        logError(error);
        setState({ status: 'failed' });
      }
    }
  }

  function resetExport(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
    setMissingFiles([]);
  }

  return { state, missingFiles, startExport, resetExport };
}
