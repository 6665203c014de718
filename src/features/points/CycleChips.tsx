import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { listCycles } from '@/domain/cycle';
import type { DateString } from '@/domain/dates';
import type { Person } from '@/domain/models';
import { useFormatters } from '@/lib/format/useFormatters';

interface CycleChipsProps {
  person: Person;
  selectedStart: DateString;
  onSelect: (startDate: DateString) => void;
}

/** Shows nothing for a person with one cycle. */
export function CycleChips({
  person,
  selectedStart,
  onSelect,
}: CycleChipsProps): ReactElement | null {
  const { t } = useTranslation('cycle');
  const { formatFullDateRange } = useFormatters();

  if (person.previousCycles.length === 0) {
    return null;
  }

  return (
    <ChipRow>
      {listCycles(person).map(({ startDate, endDate }, index) => (
        <Chip
          key={startDate}
          role="radio"
          label={index === 0 ? t('current') : formatFullDateRange(startDate, endDate)}
          isSelected={startDate === selectedStart}
          onPress={() => onSelect(startDate)}
        />
      ))}
    </ChipRow>
  );
}
