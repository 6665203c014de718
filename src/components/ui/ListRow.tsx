import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import type { Tone } from '@/lib/theme/palettes';

import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** Static content at the end of the row. It replaces the chevron unless `hasChevron` is set. */
  trailing?: ReactNode;
  /** A separate control, outside the row's touch target. */
  control?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  /** Content under the title. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  control,
  isDestructive,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !control && !isDestructive,
  'aria-label': accessibleName,
  children,
}: ListRowProps): ReactElement {
  const styles = useStyles();

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} size={40} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={isDestructive ? 'danger' : 'text'} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable aria-label={accessibleName} onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '45%' },
  control: { paddingRight: spacing.md },
}));
