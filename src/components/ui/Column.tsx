import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  flex?: number;
}

export function Column({ gap, align, flex, style, ...props }: ColumnProps): ReactElement {
  return <View style={[{ flex, alignItems: align, gap: gap && spacing[gap] }, style]} {...props} />;
}
