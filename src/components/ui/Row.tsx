import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  flex?: number;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  flex,
  style,
  ...props
}: RowProps): ReactElement {
  const layout: ViewStyle = {
    flex,
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    columnGap: spacing[gap],
    rowGap: spacing.xs,
  };

  return <View style={[layout, style]} {...props} />;
}
