import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectPerson } from '@/data/account/useActivePerson';
import { useCollection } from '@/data/records/useCollection';
import { useSpecialtyName } from '@/data/specialties/useSpecialties';
import type { Person } from '@/domain/models';
import { filterByText } from '@/domain/textSearch';
import { compareText } from '@/lib/compareText';
import { joinDetails } from '@/lib/format/joinDetails';

import { Avatar } from './ui/Avatar';
import type { Option } from './ui/OptionList';
import { OptionSheet } from './ui/OptionSheet';
import type { SheetVisibility } from './ui/useSheet';

/** Changes the active person, who is `person` now. */
export function PersonSheet({
  person,
  ...sheet
}: SheetVisibility & { person: Person }): ReactElement {
  const { t } = useTranslation('person');
  const selectPerson = useSelectPerson();
  const options = usePersonOptions();

  return (
    <OptionSheet
      {...sheet}
      title={t('switcher.title')}
      options={options}
      value={person.id}
      onChange={selectPerson}
      searchFilter={filterByText}
      searchPlaceholder={t('switcher.search')}
    />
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
