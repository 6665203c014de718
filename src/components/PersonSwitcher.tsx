import { router } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/data/account/useAccount';
import { useActivePerson, useSelectPerson } from '@/data/account/useActivePerson';
import { useCollection } from '@/data/records/useCollection';
import { useSpecialtyName } from '@/data/specialties/useSpecialties';
import { filterByText } from '@/domain/textSearch';
import { compareText } from '@/lib/compareText';
import { joinDetails } from '@/lib/format/joinDetails';

import { Avatar } from './ui/Avatar';
import { Card } from './ui/Card';
import { Icon } from './ui/Icon';
import { IconButton } from './ui/IconButton';
import { ListRow } from './ui/ListRow';
import type { Option } from './ui/OptionList';
import { OptionSheet } from './ui/OptionSheet';
import { useSheet } from './ui/useSheet';

/** Lets HR choose the person whom screens act on. Shows nothing for other roles. */
export function PersonSwitcher(): ReactElement | null {
  const { t } = useTranslation('person');
  const { role } = useAccount();
  const person = useActivePerson();
  const selectPerson = useSelectPerson();
  const options = usePersonOptions();
  const sheet = useSheet();

  if (role !== 'hr' || !person) {
    return null;
  }

  return (
    <Card variant="flush">
      <ListRow
        title={person.displayLabel}
        subtitle={person.department}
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
      <OptionSheet
        {...sheet.props}
        title={t('switcher.title')}
        options={options}
        value={person.id}
        onChange={selectPerson}
        searchFilter={filterByText}
        searchPlaceholder={t('switcher.search')}
      />
    </Card>
  );
}

function usePersonOptions(): Option[] {
  const people = useCollection('people').records;
  const getSpecialtyName = useSpecialtyName();

  return useMemo(
    () =>
      people
        .map((person) => ({
          value: person.id,
          label: person.displayLabel,
          description: joinDetails([getSpecialtyName(person.specialtyId), person.department]),
          keywords: person.employeeNumber,
          leading: <Avatar name={person.displayLabel} size={36} />,
        }))
        .sort((first, second) => compareText(first.label, second.label)),
    [people, getSpecialtyName],
  );
}
