import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useState } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { motion } from '@/lib/theme/tokens';

import { Column } from './Column';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTimingValue } from './useTimingValue';

interface DisclosureProps {
  title: string;
  isInitiallyExpanded?: boolean;
  /** Expands the content, so that a field's error is never hidden. */
  hasError?: boolean;
  children: ReactNode;
}

export function Disclosure({
  title,
  isInitiallyExpanded = false,
  hasError,
  children,
}: DisclosureProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const rotation = useTimingValue(isExpanded ? 180 : 0, motion.stateMs);
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));

  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <Column gap="xs">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="rowTitle" style={styles.title}>
          {title}
        </Text>
        <Animated.View style={chevronStyle}>
          <Icon icon={ChevronDown} />
        </Animated.View>
      </Touchable>
      {isExpanded && <Column gap="lg">{children}</Column>}
    </Column>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
}));
