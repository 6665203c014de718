import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationsOffBanner } from '@/components/reminders/NotificationsOffBanner';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenSystemSettings } from '@/components/useOpenSystemSettings';
import { useCollection } from '@/data/records/useCollection';
import { useNotifierPermission } from '@/data/reminders/useNotifierPermission';

export function PermissionSection(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const openSystemSettings = useOpenSystemSettings();
  const { permission } = useNotifierPermission();
  const hasEnabledReminder = useCollection('reminders').records.some(({ enabled }) => enabled);

  if (!permission) {
    return null;
  }

  if (permission === 'granted') {
    return (
      <ListGroup>
        <ListRow
          icon={BellRing}
          tone="success"
          title={t('permission.title')}
          subtitle={t('permission.granted')}
          trailing={<Icon icon={ExternalLink} size={18} />}
          onPress={openSystemSettings}
        />
      </ListGroup>
    );
  }

  // Reminders from another device arrive before this one has asked for permission.
  if (permission === 'denied' || hasEnabledReminder) {
    return <NotificationsOffBanner />;
  }

  return (
    <ListGroup>
      <ListRow
        icon={Bell}
        tone="neutral"
        title={t('permission.title')}
        subtitle={t('permission.undetermined')}
      />
    </ListGroup>
  );
}
