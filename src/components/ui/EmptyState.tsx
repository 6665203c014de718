import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import type { Tone } from '@/lib/theme/palettes';

import { Button, type ButtonAction } from './Button';
import { Column } from './Column';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonAction & { icon?: IconComponent; isLoading?: boolean };
  secondaryAction?: ButtonAction;
  /** For one section of a screen, usually inside a Card. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 72} />
      <Column gap="xs" style={styles.texts}>
        <Text variant={isCompact ? 'rowTitle' : 'section'} align="center">
          {title}
        </Text>
        {message ? (
          <Text variant={isCompact ? 'caption' : 'body'} color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {(action ?? secondaryAction) && (
        <Column gap="xs" style={styles.actions}>
          {action && (
            <Button
              variant={isCompact ? 'tinted' : 'primary'}
              size={isCompact ? 'compact' : 'regular'}
              {...action}
            />
          )}
          {secondaryAction && <TextButton {...secondaryAction} />}
        </Column>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  compact: {
    flexGrow: 0,
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { width: '100%', maxWidth: 320 },
  actions: { minWidth: 220, maxWidth: '100%' },
}));
