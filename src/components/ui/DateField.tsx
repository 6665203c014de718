import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput } from 'react-native';

import { parseTypedDate } from '@/lib/format/parseTypedDate';
import { useFormatters } from '@/lib/format/useFormatters';

import { Calendar } from './Calendar';
import type { FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { TextButton } from './TextButton';
import { TextField } from './TextField';
import { useSheet } from './useSheet';

// Both keypads have digits and separators. Android lacks the first, and iOS's `numeric` has only the locale's decimal mark.
const DATE_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
} as const);

export interface DateFieldProps extends FieldProps {
  ref?: Ref<TextInput>;
  /** `YYYY-MM-DD`, or the typed text while that is not a date. */
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  /** The calendar's bounds. The form's schema checks a typed date. */
  minDate?: string;
  maxDate?: string;
  /** A button inside the field that sets one date, such as today. */
  shortcut?: { label: string; date: string };
}

export function DateField({
  value,
  onChange,
  onBlur,
  minDate,
  maxDate,
  shortcut,
  ...props
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const sheet = useSheet();

  // The typed text stays as typed until the field loses focus or `value` is replaced from outside.
  const [draft, setDraft] = useState<{ text: string; value: string }>();
  const date = parseTypedDate(value);
  const formattedValue = date ? formatFullDate(date) : value;

  function handleChangeText(text: string): void {
    const typedValue = parseTypedDate(text) ?? text;

    setDraft({ text, value: typedValue });
    onChange(typedValue);
  }

  function handleBlur(): void {
    setDraft(undefined);
    onBlur?.();
  }

  function selectDate(selectedDate: string): void {
    setDraft(undefined);
    onChange(selectedDate);
    sheet.close();
  }

  return (
    <>
      <TextField
        {...props}
        value={draft?.value === value ? draft.text : formattedValue}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        placeholder={t('date.placeholder')}
        keyboardType={DATE_KEYBOARD}
        enterKeyHint="done"
        autoCorrect={false}
        selectTextOnFocus
        trailing={
          <Row gap="xs">
            {shortcut && (
              <TextButton label={shortcut.label} onPress={() => selectDate(shortcut.date)} />
            )}
            <IconButton
              variant="plain"
              icon={CalendarIcon}
              label={t('date.openCalendar')}
              onPress={sheet.open}
            />
          </Row>
        }
      />
      <Sheet {...sheet.props} title={props.label}>
        <Calendar value={date} onChange={selectDate} minDate={minDate} maxDate={maxDate} />
      </Sheet>
    </>
  );
}
