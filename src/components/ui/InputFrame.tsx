import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { getInsetSurface } from '@/lib/theme/surfaces';

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  isRound?: boolean;
  children: ReactNode;
}

export function InputFrame({
  isFocused,
  isInvalid,
  isRound,
  children,
}: InputFrameProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.frame,
        isRound && styles.round,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => {
  const { colors, tones, radii, shadows, sizes } = theme;

  // A spread shadow thickens the border without moving the content.
  return {
    frame: {
      ...getInsetSurface(theme),
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.input,
      borderRadius: radii.control,
    },
    round: { borderRadius: radii.summary },
    focused: {
      borderColor: colors.primary,
      boxShadow: `inset 0px 0px 0px 1px ${colors.primary}, ${shadows.inset}`,
    },
    invalid: {
      borderColor: tones.danger.color,
      boxShadow: `inset 0px 0px 0px 1px ${tones.danger.color}, ${shadows.inset}`,
    },
  };
});
