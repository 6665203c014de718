import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import type { Deletion } from '@/components/useDeletionRequest';
import { getUnsplitTitle } from '@/domain/credits';
import type { CreditEntry } from '@/domain/models';

import { useSplitGroup } from './useSplitGroup';

interface DeleteCreditButtonProps {
  entry: CreditEntry;
  onDeleted: () => void;
}

export function DeleteCreditButton({ entry, onDeleted }: DeleteCreditButtonProps): ReactElement {
  const { t } = useTranslation('credits');
  const { ids, pointsText } = useSplitGroup(entry);
  const messageKey = entry.certificateUri ? 'delete.messageWithCertificate' : 'delete.message';

  const deletion: Deletion = {
    collection: 'credits',
    ids,
    title: ids.length > 1 ? t('delete.splitTitle', { partCount: ids.length }) : t('delete.title'),
    message: t(messageKey, { title: getUnsplitTitle(entry), points: pointsText }),
    successMessage: t('delete.done'),
  };

  return <DeleteButton label={t('delete.action')} deletion={deletion} onDeleted={onDeleted} />;
}
