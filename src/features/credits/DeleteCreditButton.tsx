import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import type { Deletion } from '@/components/useDeletionRequest';
import type { CreditEntry } from '@/domain/models';
import { countParts } from '@/domain/splitGroups';

interface DeleteCreditButtonProps {
  entry: CreditEntry;
  onDeleted: () => void;
}

export function DeleteCreditButton({ entry, onDeleted }: DeleteCreditButtonProps): ReactElement {
  const { t } = useTranslation(['credits', 'common']);
  const partCount = countParts(entry.points);
  const points = t('common:points', { count: entry.points });
  const messageKey = entry.certificateUri ? 'delete.messageWithCertificate' : 'delete.message';

  const deletion: Deletion = {
    collection: 'credits',
    id: entry.id,
    title: partCount > 1 ? t('delete.splitTitle', { partCount }) : t('delete.title'),
    message: t(messageKey, { title: entry.title, points }),
    successMessage: t('delete.done'),
  };

  return <DeleteButton label={t('delete.action')} deletion={deletion} onDeleted={onDeleted} />;
}
