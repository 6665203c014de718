import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MultiOptionSheet } from '@/components/ui/MultiOptionSheet';
import type { Option, OptionSearchProps } from '@/components/ui/OptionList';
import { useSheet } from '@/components/ui/useSheet';
import { useFormatters } from '@/lib/format/useFormatters';

import { FilterChip } from './FilterChip';

interface ChoiceFilterChipProps<Value extends string> extends OptionSearchProps {
  title: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  matchCount: number;
  onChange: (values: Value[]) => void;
}

/** A chip whose sheet applies each choice at once. */
export function ChoiceFilterChip<Value extends string>({
  matchCount,
  ...choices
}: ChoiceFilterChipProps<Value>): ReactElement {
  const { t } = useTranslation('catalog');
  const { formatNumber } = useFormatters();
  const sheet = useSheet();

  const { title, options, values } = choices;
  const firstLabel = options.find((option) => option.value === values[0])?.label;
  const selectionLabel = values.length > 1 ? `${firstLabel} +${values.length - 1}` : firstLabel;
  const closeLabel = t('filters.show', {
    count: matchCount,
    formattedCount: formatNumber(matchCount),
  });

  return (
    <>
      <FilterChip title={title} selectionLabel={selectionLabel} onPress={sheet.open} />
      <MultiOptionSheet
        {...sheet.props}
        {...choices}
        footer={<Button label={closeLabel} onPress={sheet.close} />}
      />
    </>
  );
}
