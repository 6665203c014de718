import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useConfirmation } from '@/components/ui/useConfirmation';
import { useToast } from '@/components/ui/useToast';
import { useErrorToast } from '@/components/useErrorToast';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import type { SelectableRole } from '@/domain/models';
import { PERSON_LIMITS } from '@/domain/people';

export function RoleChangeRow({ newRole }: { newRole: SelectableRole }): ReactElement {
  const { t } = useTranslation('settings');
  const { setRole } = useRecordWriter();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const icon = newRole === 'hr' ? Users : Stethoscope;

  async function confirmRoleChange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon,
      title: t(`roleChange.${newRole}.title`),
      message: t(`roleChange.${newRole}.message`),
      confirmLabel: t('roleChange.confirm'),
    });

    if (isConfirmed) {
      await setRole(newRole);
      showToast({ message: t(`roleChange.${newRole}.done`) });
    }
  }

  return (
    <ListRow
      icon={icon}
      title={t(`roleChange.${newRole}.action`)}
      subtitle={t(`roleChange.${newRole}.description`, { limit: PERSON_LIMITS.hr })}
      onPress={() => confirmRoleChange().catch(showErrorToast)}
    />
  );
}
