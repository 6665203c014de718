import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useConfirmation } from '@/components/ui/useConfirmation';
import { useFormSave } from '@/components/useFormSave';
import { playSuccessHaptic } from '@/lib/haptics';

import type { RowCounts } from './previewItems';

interface PreviewFooterProps {
  counts: RowCounts;
  unansweredCount: number;
  isOverLimit: boolean;
  onChooseFile: () => void;
  onSave: () => Promise<void>;
}

export function PreviewFooter({
  counts,
  unansweredCount,
  isOverLimit,
  onChooseFile,
  onSave,
}: PreviewFooterProps): ReactElement {
  const { t } = useTranslation('staffImport');
  const requestConfirmation = useConfirmation();
  const { isSaving, errorMessage, attemptSave } = useFormSave();
  const rowCount = counts.added + counts.changed;

  function confirmSkippedRows(): Promise<boolean> {
    return requestConfirmation({
      icon: TriangleAlert,
      title: t('skip.title', { count: counts.invalid }),
      message: t('skip.message'),
      confirmLabel: t('skip.confirm'),
    });
  }

  async function saveRows(): Promise<void> {
    if (counts.invalid > 0 && !(await confirmSkippedRows())) {
      return;
    }

    await attemptSave(() => onSave().then(playSuccessHaptic));
  }

  function getHint(): string {
    if (isOverLimit) {
      return t('footer.overLimit');
    }
    if (rowCount === 0) {
      return counts.invalid > 0 ? t('footer.onlyErrors') : t('footer.upToDate');
    }

    return unansweredCount > 0
      ? t('footer.unanswered', { count: unansweredCount })
      : t('footer.unsaved');
  }

  return (
    <>
      {errorMessage === undefined ? (
        <Text variant="caption" color="secondary" align="center" aria-live="polite">
          {getHint()}
        </Text>
      ) : (
        <Banner tone="danger" message={errorMessage} />
      )}
      {isOverLimit || rowCount === 0 ? (
        <Button variant="secondary" label={t('chooseAnother')} onPress={onChooseFile} />
      ) : (
        <Button
          label={t('footer.save', { count: rowCount })}
          isDisabled={unansweredCount > 0}
          isLoading={isSaving}
          onPress={saveRows}
        />
      )}
    </>
  );
}
