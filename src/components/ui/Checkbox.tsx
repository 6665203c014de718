import type { ReactElement } from 'react';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { CheckIndicator } from './CheckIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, value, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      hasHaptics
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <CheckIndicator isChecked={value} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
}));
