import FileText from 'lucide-react-native/icons/file-text';
import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

export function ConsultantDataSummary(): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <>
      <ListGroup title={t('deletion.lost')}>
        <ListRow
          icon={Headset}
          tone="danger"
          title={t('deletion.consultant.access')}
          subtitle={t('deletion.consultant.accessDescription')}
        />
      </ListGroup>
      <ListGroup title={t('deletion.kept')}>
        <ListRow
          icon={FileText}
          tone="success"
          title={t('deletion.consultant.content')}
          subtitle={t('deletion.consultant.contentDescription')}
        />
      </ListGroup>
    </>
  );
}
