import type { ReactElement } from 'react';

import { type Option, OptionList, type OptionSearchProps } from './OptionList';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

export interface OptionSheetBaseProps<Value extends string>
  extends OptionSearchProps, Omit<SheetProps, 'children' | 'hasList'> {
  options: readonly Option<Value>[];
}

interface OptionSheetProps<Value extends string> extends OptionSheetBaseProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice. Choosing closes the sheet. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  searchFilter,
  searchPlaceholder,
  noMatchesMessage,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(selectedValue: Value): void {
    sheet.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheet} hasList={searchFilter !== undefined}>
      <OptionList
        role="radio"
        options={options}
        isSelected={(optionValue) => optionValue === value}
        onSelect={selectOption}
        searchFilter={searchFilter}
        searchPlaceholder={searchPlaceholder}
        noMatchesMessage={noMatchesMessage}
      />
    </Sheet>
  );
}
