import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import type { FieldProps } from './Field';
import type { Option, OptionSearchProps } from './OptionList';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';
import { useSheet } from './useSheet';

export interface SelectFieldProps<Value extends string>
  extends FieldProps, Pick<OptionSearchProps, 'searchFilter' | 'noMatchesMessage'> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  searchFilter,
  noMatchesMessage,
  ...props
}: SelectFieldProps<Value>): ReactElement {
  const sheet = useSheet();
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerField
        {...props}
        icon={ChevronDown}
        valueText={selectedOption?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={props.label}
        options={options}
        value={value}
        onChange={onChange}
        searchFilter={searchFilter}
        noMatchesMessage={noMatchesMessage}
      />
    </>
  );
}
