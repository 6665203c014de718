import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSheet } from './useSheet';

const HOURS = Array.from({ length: 24 }, (_, index) => String(index).padStart(2, '0'));
const MINUTES = Array.from({ length: 12 }, (_, index) => String(index * 5).padStart(2, '0'));

export interface TimeFieldProps extends FieldProps {
  /** `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
}

interface NumberGridProps {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}

function NumberGrid({ label, options, value, onChange }: NumberGridProps): ReactElement {
  const styles = useStyles();

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option}
            hasHaptics
            role="radio"
            aria-label={`${label}: ${option}`}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.cell, option === value && styles.selectedCell]}
          >
            <Text variant="rowTitle" color={option === value ? 'onPrimary' : 'text'}>
              {option}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const hour = value.slice(0, 2);
  const minute = value.slice(3);

  return (
    <>
      <PickerField {...field} icon={Clock} valueText={value} onPress={sheet.open} />
      <Sheet
        {...sheet.props}
        title={field.label}
        subtitle={value}
        footer={<Button label={t('actions.done')} onPress={sheet.close} />}
      >
        <NumberGrid
          label={t('time.hours')}
          options={HOURS}
          value={hour}
          onChange={(newHour) => onChange(`${newHour}:${minute}`)}
        />
        <NumberGrid
          label={t('time.minutes')}
          options={MINUTES}
          value={minute}
          onChange={(newMinute) => onChange(`${hour}:${newMinute}`)}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  cell: {
    width: '16.66%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedCell: { backgroundColor: colors.primary },
}));
