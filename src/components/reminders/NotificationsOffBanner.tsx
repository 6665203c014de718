import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useOpenSystemSettings } from '@/components/useOpenSystemSettings';
import { useNotifierPermission } from '@/data/reminders/useNotifierPermission';

/** Offers the system prompt while it can be shown, and the system settings after a refusal. */
export function NotificationsOffBanner(): ReactElement {
  const { t } = useTranslation('reminders');
  const openSystemSettings = useOpenSystemSettings();
  const { permission, requestPermission } = useNotifierPermission();

  const allowAction = { label: t('permission.allow'), onPress: requestPermission };
  const settingsAction = {
    label: t('permission.openSettings'),
    onPress: openSystemSettings,
  };

  return (
    <Banner
      icon={BellOff}
      title={t('permission.off')}
      message={t('permission.offMessage')}
      actions={[permission === 'denied' ? settingsAction : allowAction]}
    />
  );
}
