import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { getInsetSurface } from '@/lib/theme/surfaces';

import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value extends string> {
  /** The name that screen readers announce. Wrap the control in a Field to show it. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {selectedIndex >= 0 && (
        <SlidingIndicator index={selectedIndex} count={options.length} style={styles.indicator} />
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          hasHaptics
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="rowTitle"
            color={index === selectedIndex ? 'onPrimary' : 'secondary'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    ...getInsetSurface(theme),
    flexDirection: 'row',
    minHeight: theme.sizes.input,
    borderRadius: theme.radii.control,
  },
  indicator: {
    margin: 3,
    borderRadius: theme.radii.segment,
    backgroundColor: theme.colors.primary,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: theme.spacing.sm,
  },
}));
