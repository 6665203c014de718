import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { getRaisedSurface } from '@/lib/theme/surfaces';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** `row` is a list item, `summary` a screen's leading card, and `flush` has no padding. */
  variant?: 'row' | 'summary' | 'flush';
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Card({
  variant = 'row',
  onPress,
  onLongPress,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];

  if (onPress) {
    return <Touchable onPress={onPress} onLongPress={onLongPress} style={cardStyle} {...props} />;
  }

  return <View style={cardStyle} {...props} />;
}

const useStyles = createThemedStyles((theme) => ({
  card: { ...getRaisedSurface(theme), borderRadius: theme.radii.card },
  row: { padding: theme.spacing.md, gap: theme.spacing.sm },
  summary: { padding: theme.spacing.lg, gap: theme.spacing.md, borderRadius: theme.radii.summary },
  flush: {},
}));
