import { lightFormat } from 'date-fns/lightFormat';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactElement } from 'react';
import { type TextStyle, useWindowDimensions } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import { useLanguage } from '@/lib/i18n/useLanguage';
import type { Theme } from '@/lib/theme/themes';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon } from './Icon';

const MONDAY = 1;
const MAX_CALENDAR_FONT_SCALE = 1.3;
const ARROW_ICONS = {
  IconPrev: <Icon icon={ChevronLeft} color="primary" />,
  IconNext: <Icon icon={ChevronRight} color="primary" />,
};

/** The library's rows have fixed heights, and its labels take no `maxFontSizeMultiplier`. */
function limitFontScale(
  style: { fontSize: number; lineHeight: number },
  fontScale: number,
): TextStyle {
  const ratio = Math.min(1, MAX_CALENDAR_FONT_SCALE / fontScale);

  return { ...style, fontSize: style.fontSize * ratio, lineHeight: style.lineHeight * ratio };
}

function buildCalendarStyles(
  { colors, tones, radii, sizes, spacing, typography }: Theme,
  fontScale: number,
): ComponentProps<typeof DateTimePicker>['styles'] {
  const bodyText = limitFontScale(typography.body, fontScale);
  const buttonText = limitFontScale(typography.button, fontScale);
  const overlineText = limitFontScale(typography.overline, fontScale);
  const cell = { borderRadius: radii.control };
  const label = { ...bodyText, color: colors.text, textTransform: 'capitalize' } as const;
  const selected = { backgroundColor: colors.primary };
  const selectedLabel = { ...buttonText, color: colors.onPrimary };
  const button = {
    ...cell,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const selector = {
    ...button,
    paddingHorizontal: spacing.md,
    backgroundColor: tones.primary.tint,
  };
  const selectorLabel = { ...label, ...buttonText, color: colors.primary };

  return {
    header: { marginBottom: spacing.sm },
    button_prev: button,
    button_next: button,
    month_selector: selector,
    month_selector_label: selectorLabel,
    year_selector: selector,
    year_selector_label: selectorLabel,
    weekday_label: { ...overlineText, color: colors.textSecondary },
    day: cell,
    day_label: label,
    month: cell,
    month_label: label,
    year: cell,
    year_label: label,
    today: { borderWidth: 1, borderColor: colors.primary },
    selected,
    selected_label: selectedLabel,
    selected_month: selected,
    selected_month_label: selectedLabel,
    selected_year: selected,
    selected_year_label: selectedLabel,
    disabled: { opacity: 0.35 },
  };
}

/** Dates are `YYYY-MM-DD`. */
interface CalendarProps {
  value: string | null;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
}

export function Calendar({ value, onChange, minDate, maxDate }: CalendarProps): ReactElement {
  const theme = useTheme();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();

  return (
    <DateTimePicker
      mode="single"
      locale={language}
      firstDayOfWeek={MONDAY}
      date={value ?? undefined}
      minDate={minDate}
      maxDate={maxDate}
      components={ARROW_ICONS}
      styles={buildCalendarStyles(theme, fontScale)}
      onChange={({ date }) => {
        if (date instanceof Date) {
          onChange(lightFormat(date, 'yyyy-MM-dd'));
        }
      }}
    />
  );
}
