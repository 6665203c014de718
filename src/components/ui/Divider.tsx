import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/lib/theme/useTheme';

export function Divider({ isInset }: { isInset?: boolean }): ReactElement {
  const { colors, spacing } = useTheme();

  return (
    <View
      style={{
        height: 1,
        marginHorizontal: isInset ? spacing.md : 0,
        backgroundColor: colors.divider,
      }}
    />
  );
}
