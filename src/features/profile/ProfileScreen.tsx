import Constants from 'expo-constants';
import { router } from 'expo-router';
import Headset from 'lucide-react-native/icons/headset';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/SyncBanner';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/components/useSignOut';
import { useAccount } from '@/data/account/useAccount';
import { useActivePerson } from '@/data/account/useActivePerson';
import { useCollection } from '@/data/records/useCollection';
import { usePullToRefresh } from '@/data/sync/usePullToRefresh';
import { PERSON_LIMITS } from '@/domain/people';

import { ActivePersonSection } from './ActivePersonSection';
import { AppLinks } from './AppLinks';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'person', 'common']);
  const { email, role } = useAccount();
  const person = useActivePerson();
  const personCount = useCollection('people').records.length;
  const refresh = usePullToRefresh();
  const requestSignOut = useSignOut();

  return (
    <TabScreen
      title={t('common:tabs.profile')}
      subtitle={email}
      refresh={refresh}
      actions={
        person && (
          <IconButton
            icon={Pencil}
            label={t('person:edit.title')}
            onPress={() => router.navigate(`/person/${person.id}`)}
          />
        )
      }
    >
      <SyncBanner />
      {role === 'hr' && (
        <ListGroup>
          <ListRow
            icon={Users}
            tone="event"
            title={t('staff')}
            subtitle={t('person:create.profileCount', {
              used: personCount,
              limit: PERSON_LIMITS.hr,
            })}
            onPress={() => router.navigate('/staff')}
          />
        </ListGroup>
      )}

      {role === 'consultant' ? (
        <ListGroup>
          <ListRow
            leading={<IconTile icon={Headset} tone="success" size={56} />}
            title={t('consultant.title')}
            subtitle={t('consultant.description')}
          />
        </ListGroup>
      ) : (
        <ActivePersonSection person={person} />
      )}
      <AppLinks />
      <ListGroup>
        <ListRow isDestructive icon={LogOut} title={t('signOut.action')} onPress={requestSignOut} />
      </ListGroup>
      <Text variant="caption" color="secondary" align="center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </TabScreen>
  );
}
