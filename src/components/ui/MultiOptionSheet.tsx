import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { OptionList } from './OptionList';
import type { OptionSheetBaseProps } from './OptionSheet';
import { Sheet } from './Sheet';

interface MultiOptionSheetProps<Value extends string> extends OptionSheetBaseProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Several choices, each applied at once. `footer` and `headerAction` replace the default Done and Clear buttons. */
export function MultiOptionSheet<Value extends string>({
  options,
  values,
  onChange,
  searchFilter,
  searchPlaceholder,
  noMatchesMessage,
  ...sheet
}: MultiOptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const clearAction = { label: t('actions.clear'), onPress: () => onChange([]) };

  function toggleOption(toggledValue: Value): void {
    onChange(
      values.includes(toggledValue)
        ? values.filter((value) => value !== toggledValue)
        : [...values, toggledValue],
    );
  }

  return (
    <Sheet
      hasList={searchFilter !== undefined}
      headerAction={values.length > 0 ? clearAction : undefined}
      footer={<Button label={t('actions.done')} onPress={sheet.onClose} />}
      {...sheet}
    >
      <OptionList
        role="checkbox"
        options={options}
        isSelected={(value) => values.includes(value)}
        onSelect={toggleOption}
        searchFilter={searchFilter}
        searchPlaceholder={searchPlaceholder}
        noMatchesMessage={noMatchesMessage}
      />
    </Sheet>
  );
}
