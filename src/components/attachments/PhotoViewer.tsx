import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { useZoomGesture } from './useZoomGesture';

interface PhotoViewerProps {
  uri: string;
  onClose: () => void;
}

export function PhotoViewer({ uri, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(['attachments', 'common']);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { gesture, zoomStyle, zoomBy } = useZoomGesture();

  // On Android a modal is outside the app's gesture root, so it needs its own.
  return (
    <Modal
      aria-label={t('photo')}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.backdrop}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.fill}>
            <Animated.View style={[styles.fill, zoomStyle]}>
              <Image
                source={{ uri }}
                accessibilityLabel={t('photo')}
                contentFit="contain"
                cachePolicy="none"
                allowDownscaling={false}
                style={styles.image}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <Row style={[styles.toolbar, { top, right: 0 }]}>
          <IconButton
            isRound
            variant="onGradient"
            icon={X}
            label={t('common:actions.close')}
            onPress={onClose}
          />
        </Row>
        <Row style={[styles.toolbar, { bottom }]}>
          <IconButton
            isRound
            variant="onGradient"
            icon={ZoomOut}
            label={t('zoomOut')}
            onPress={() => zoomBy(0.5)}
          />
          <IconButton
            isRound
            variant="onGradient"
            icon={ZoomIn}
            label={t('zoomIn')}
            onPress={() => zoomBy(2)}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.gradientStart },
  fill: { flex: 1 },
  image: { flex: 1, pointerEvents: 'none' },
  toolbar: {
    position: 'absolute',
    alignSelf: 'center',
    margin: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.gradientStart,
  },
}));
