import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import type { Tone } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/useTheme';

import type { ButtonAction } from './Button';
import { Column } from './Column';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  primary: Info,
  event: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  tone?: Tone;
  icon?: IconComponent;
  title?: string;
  message?: string;
  actions?: ButtonAction[];
  children?: ReactNode;
}

export function Banner({
  tone = 'warning',
  icon,
  title,
  message,
  actions = [],
  children,
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const isError = tone === 'danger';

  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Icon icon={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <Column flex={1} gap="sm">
        <Row wrap gap="md" justify="space-between">
          <View style={styles.texts}>
            {title ? (
              <Text variant="rowTitle" color={tone} style={styles.shrinkable}>
                {title}
              </Text>
            ) : null}
            {message ? (
              <Text variant="caption" color={tone} style={styles.message}>
                {message}
              </Text>
            ) : null}
          </View>
          {actions.length > 0 && (
            <Row wrap gap="xl" style={styles.shrinkable}>
              {actions.map((action) => (
                <TextButton
                  key={action.label}
                  isInline
                  isUnderlined
                  justify="flex-start"
                  color={tone}
                  {...action}
                />
              ))}
            </Row>
          )}
        </Row>
        {children}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  texts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  message: { flexShrink: 1, paddingVertical: 1 },
  shrinkable: { flexShrink: 1 },
}));
