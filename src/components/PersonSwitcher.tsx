import { router } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/data/account/useAccount';
import { useActivePerson } from '@/data/account/useActivePerson';
import { useSpecialtyName } from '@/data/specialties/useSpecialties';

import { PersonSheet } from './PersonSheet';
import { Avatar } from './ui/Avatar';
import { Card } from './ui/Card';
import { Icon } from './ui/Icon';
import { IconButton } from './ui/IconButton';
import { ListRow } from './ui/ListRow';
import { useSheet } from './ui/useSheet';

/** Lets HR choose the person whom screens act on. Shows nothing for other roles. */
export function PersonSwitcher(): ReactElement | null {
  const { t } = useTranslation('person');
  const { role } = useAccount();
  const person = useActivePerson();
  const getSpecialtyName = useSpecialtyName();
  const sheet = useSheet();

  if (role !== 'hr' || !person) {
    return null;
  }

  return (
    <Card variant="flush">
      <ListRow
        title={person.displayLabel}
        subtitle={getSpecialtyName(person.specialtyId)}
        aria-label={t('switcher.label', { name: person.displayLabel })}
        leading={<Avatar name={person.displayLabel} size={36} />}
        trailing={<Icon icon={ChevronsUpDown} size={18} />}
        control={
          <IconButton
            icon={Users}
            variant="tinted"
            label={t('switcher.allStaff')}
            onPress={() => router.navigate('/staff')}
          />
        }
        onPress={sheet.open}
      />
      <PersonSheet {...sheet.props} person={person} />
    </Card>
  );
}
