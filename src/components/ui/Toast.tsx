import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { getOverlaySurface } from '@/lib/theme/surfaces';
import { motion, spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon } from './Icon';
import type { ToastOptions } from './OverlayContext';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';
import { useBottomInsets } from './useBottomInsets';

const ICONS = { success: CircleCheck, danger: CircleAlert, neutral: Info };
const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

interface ToastProps {
  toast: ToastOptions;
  onDismiss: () => void;
}

export function Toast({ toast, onDismiss }: ToastProps): ReactElement {
  const { message, tone = 'success', action } = toast;
  const { tones } = useTheme();
  const styles = useStyles();
  const { tabBarInset } = useBottomInsets();
  const progress = useSharedValue(0);

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));

  useAnnouncement(message);

  useEffect(() => {
    const durationMs =
      toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(onDismiss, durationMs);

    progress.set(withTiming(1, { duration: motion.stateMs }));

    return () => clearTimeout(timer);
  }, [onDismiss, progress, toast]);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView style={[styles.container, { bottom: tabBarInset }]}>
      <Animated.View style={entranceStyle}>
        <View style={[styles.toast, { borderColor: tones[tone].bar }]}>
          <Pressable role="status" onPress={onDismiss} style={styles.content}>
            <Icon icon={ICONS[tone]} color={tone} />
            <Text variant="link" style={styles.message}>
              {message}
            </Text>
          </Pressable>
          {action && <TextButton label={action.label} onPress={runAction} />}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.xxl,
  },
  toast: {
    ...getOverlaySurface(theme),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: theme.radii.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  message: { flex: 1 },
}));
