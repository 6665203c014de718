import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind } from '@/api/imports';
import { StackScreen } from '@/components/ui/StackScreen';

import { FileStatus } from './FileStatus';
import { findFileError } from './fileErrors';
import { ImportDone } from './ImportDone';
import { ImportStart } from './ImportStart';
import type { PreviewProps, RowCounts } from './previewItems';
import { useImportFile } from './useImportFile';

interface ImportFlowProps<Kind extends ImportKind> {
  kind: Kind;
  Preview: ComponentType<PreviewProps<Kind>>;
}

/** The steps of an import: choose a file, settle how to read it, preview it, and save. */
export function ImportFlow<Kind extends ImportKind>({
  kind,
  Preview,
}: ImportFlowProps<Kind>): ReactElement {
  const { t } = useTranslation('staffImport');
  const { attempt, chooseFile, clearFile, rereadFile } = useImportFile(kind);
  const [savedCounts, setSavedCounts] = useState<RowCounts>();
  const title = kind === 'people' ? t('people.title') : t('credits.title');

  if (savedCounts) {
    return <ImportDone title={title} kind={kind} counts={savedCounts} />;
  }
  if (!attempt) {
    return <ImportStart title={title} kind={kind} onChooseFile={chooseFile} />;
  }

  const { state, request } = attempt;

  if (state.status === 'parsed' && !findFileError(state.parsedFile.errors)) {
    return (
      <Preview
        title={title}
        fileName={request.file.name}
        parsedFile={state.parsedFile}
        onChooseFile={chooseFile}
        onSaved={setSavedCounts}
      />
    );
  }

  return (
    <StackScreen title={title} subtitle={request.file.name} fallbackHref="/staff">
      <FileStatus
        state={state}
        onChooseFile={chooseFile}
        onClearFile={clearFile}
        onReread={rereadFile}
      />
    </StackScreen>
  );
}
