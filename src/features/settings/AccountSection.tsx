import { router } from 'expo-router';
import Headset from 'lucide-react-native/icons/headset';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/data/account/useAccount';
import { useCollection } from '@/data/records/useCollection';
import { PERSON_LIMITS } from '@/domain/people';

import { RoleChangeRow } from './RoleChangeRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['settings', 'person', 'profile']);
  const { role } = useAccount();
  const personCount = useCollection('people').records.length;
  const canBecomeSpecialist = role === 'hr' && personCount <= PERSON_LIMITS.specialist;

  return (
    <ListGroup title={t('account')}>
      {role === 'consultant' && (
        <ListRow
          icon={Headset}
          tone="success"
          title={t('profile:consultant.title')}
          subtitle={t('consultantAccess')}
        />
      )}
      {role === 'hr' && (
        <ListRow
          icon={Users}
          tone="event"
          title={t('staffProfiles')}
          subtitle={t('person:create.profileCount', { used: personCount, limit: PERSON_LIMITS.hr })}
          onPress={() => router.navigate('/staff')}
        />
      )}
      {role === 'specialist' && <RoleChangeRow newRole="hr" />}
      {canBecomeSpecialist && <RoleChangeRow newRole="specialist" />}
      <ListRow
        isDestructive
        hasChevron
        icon={Trash}
        title={t('deletion.title')}
        onPress={() => router.navigate('/delete-account')}
      />
    </ListGroup>
  );
}
