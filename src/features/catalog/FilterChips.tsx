import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useAccount } from '@/data/account/useAccount';
import type { Person } from '@/domain/models';
import { filterSpecialties } from '@/domain/specialtySearch';

import { ChoiceFilterChip } from './ChoiceFilterChip';
import { DateFilterChip } from './DateFilterChip';
import type { FilterSelection } from './filterStore';
import { useFilterOptions } from './useFilterOptions';

interface FilterChipsProps {
  person: Person | undefined;
  selection: FilterSelection;
  matchCount: number;
  onChange: (changes: Partial<FilterSelection>) => void;
}

export function FilterChips({
  person,
  selection,
  matchCount,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation('catalog');
  const { role } = useAccount();
  const options = useFilterOptions();

  return (
    <ChipRow>
      {person && (
        <Chip
          role="checkbox"
          label={
            role === 'hr'
              ? t('filters.personSpecialty', { name: person.displayLabel })
              : t('filters.mySpecialty')
          }
          isSelected={selection.isForPersonSpecialty}
          onPress={() => onChange({ isForPersonSpecialty: !selection.isForPersonSpecialty })}
        />
      )}
      <ChoiceFilterChip
        title={t('filters.specialty')}
        options={options.specialties}
        values={selection.specialtyIds}
        matchCount={matchCount}
        onChange={(specialtyIds) => onChange({ specialtyIds })}
        searchFilter={filterSpecialties}
        searchPlaceholder={t('filters.specialtySearch')}
      />
      <ChoiceFilterChip
        title={t('filters.format')}
        options={options.formats}
        values={selection.formats}
        matchCount={matchCount}
        onChange={(formats) => onChange({ formats })}
      />
      <ChoiceFilterChip
        title={t('filters.kind')}
        options={options.kinds}
        values={selection.kinds}
        matchCount={matchCount}
        onChange={(kinds) => onChange({ kinds })}
      />
      <DateFilterChip
        person={person}
        dateRange={selection.dateRange}
        onChange={(dateRange) => onChange({ dateRange })}
      />
      <ChoiceFilterChip
        title={t('filters.points')}
        options={options.pointRanges}
        values={selection.pointRanges}
        matchCount={matchCount}
        onChange={(pointRanges) => onChange({ pointRanges })}
      />
    </ChipRow>
  );
}
