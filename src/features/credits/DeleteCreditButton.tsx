import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import type { Deletion } from '@/components/useDeletionRequest';
import { useCollection } from '@/data/records/useCollection';
import type { CreditEntry } from '@/domain/models';
import { listSplitGroup } from '@/domain/splitGroups';

interface DeleteCreditButtonProps {
  entry: CreditEntry;
  onDeleted: () => void;
}

export function DeleteCreditButton({ entry, onDeleted }: DeleteCreditButtonProps): ReactElement {
  const { t } = useTranslation(['credits', 'common']);
  const ids = listSplitGroup(useCollection('credits').listedRecords, entry).map(({ id }) => id);
  const points = t('common:points', { count: entry.points });
  const messageKey = entry.certificateUri ? 'delete.messageWithCertificate' : 'delete.message';

  const deletion: Deletion = {
    collection: 'credits',
    ids,
    title: ids.length > 1 ? t('delete.splitTitle', { partCount: ids.length }) : t('delete.title'),
    message: t(messageKey, { title: entry.title, points }),
    successMessage: t('delete.done'),
  };

  return <DeleteButton label={t('delete.action')} deletion={deletion} onDeleted={onDeleted} />;
}
