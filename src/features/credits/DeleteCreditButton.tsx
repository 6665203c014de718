import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { RecordFormActions } from '@/components/useRecordFormActions';
import { getUnsplitTitle } from '@/domain/credits';
import type { CreditEntry } from '@/domain/models';

import { useSplitGroup } from './useSplitGroup';

interface DeleteCreditButtonProps {
  entry: CreditEntry;
  onDelete: RecordFormActions['confirmDeletion'];
}

export function DeleteCreditButton({ entry, onDelete }: DeleteCreditButtonProps): ReactElement {
  const { t } = useTranslation('credits');
  const { ids, pointsText } = useSplitGroup(entry);
  const messageKey = entry.certificateUri ? 'delete.messageWithCertificate' : 'delete.message';

  function requestDeletion(): Promise<void> {
    return onDelete({
      collection: 'credits',
      ids,
      title: ids.length > 1 ? t('delete.splitTitle', { partCount: ids.length }) : t('delete.title'),
      message: t(messageKey, { title: getUnsplitTitle(entry), points: pointsText }),
      successMessage: t('delete.done'),
    });
  }

  return (
    <IconButton icon={Trash} color="danger" label={t('delete.action')} onPress={requestDeletion} />
  );
}
