import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isNetworkError } from '@/api/apiError';
import { MAX_IMPORT_FILE_MB, type ParseOptions } from '@/api/imports';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useErrorMessage } from '@/components/useErrorMessage';
import type { ImportError } from '@/domain/importPlan';

import { findFileError } from './fileErrors';
import { DateOrderQuestion, EncodingQuestion } from './FileQuestions';
import { useImportErrorMessage } from './useImportErrorMessage';
import type { ParseState } from './useImportFile';

interface FileStatusProps {
  state: ParseState<{ errors: ImportError[] }>;
  onChooseFile: () => void;
  onClearFile: () => void;
  onReread: (options?: ParseOptions) => void;
}

/** Shows why the chosen file has no preview yet. */
export function FileStatus({
  state,
  onChooseFile,
  onClearFile,
  onReread,
}: FileStatusProps): ReactElement {
  const { t } = useTranslation('staffImport');
  const getErrorMessage = useErrorMessage();
  const getImportErrorMessage = useImportErrorMessage();
  const chooseAction = { label: t('chooseAnother'), onPress: onChooseFile };
  const fileError = state.status === 'parsed' ? findFileError(state.parsedFile.errors) : undefined;

  if (state.status === 'reading') {
    return (
      <>
        <SectionHeader variant="overline" title={t('reading')} />
        <SkeletonList />
      </>
    );
  }
  if (state.status === 'failed') {
    return (
      <ErrorState
        title={t('sendFailed')}
        message={getErrorMessage(state.error)}
        isOffline={isNetworkError(state.error)}
        onRetry={() => onReread()}
        secondaryAction={chooseAction}
      />
    );
  }
  if (fileError?.code === 'wrong_encoding') {
    return <EncodingQuestion onAnswer={onReread} />;
  }
  if (fileError?.code === 'ambiguous_date') {
    return <DateOrderQuestion sampleDate={fileError.value ?? ''} onAnswer={onReread} />;
  }

  return (
    <EmptyState
      icon={FileX}
      tone="danger"
      title={t('unusableFile')}
      message={
        fileError
          ? getImportErrorMessage(fileError)
          : t('tooLarge', { megabytes: MAX_IMPORT_FILE_MB })
      }
      action={chooseAction}
      secondaryAction={{ label: t('showTemplate'), onPress: onClearFile }}
    />
  );
}
