import * as Dialog from '@rn-primitives/dialog';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { spacing } from '@/lib/theme/tokens';

import type { ButtonAction } from './Button';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { useIsModalCovered } from './OverlayContext';
import { Row } from './Row';
import { MAX_FONT_SCALE, Text } from './Text';
import { TextButton } from './TextButton';
import { useBottomInsets } from './useBottomInsets';
import type { SheetVisibility } from './useSheet';
import { useSheetTransition } from './useSheetTransition';

export interface SheetProps extends SheetVisibility {
  title: string;
  subtitle?: string;
  headerAction?: ButtonAction;
  footer?: ReactNode;
  /** A full-height sheet without scrolling or padding, for content that has its own list. */
  hasList?: boolean;
  children: ReactNode;
}

export function SheetPanel({
  modalId,
  isOpen,
  onClose,
  title,
  subtitle,
  headerAction,
  footer,
  hasList,
  children,
}: SheetProps & { modalId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isInFront = !useIsModalCovered(modalId) && isOpen;
  const { systemInset } = useBottomInsets();
  const topInset = useSafeAreaInsets().top + spacing.xxl;
  const maxHeight = useWindowDimensions().height - topInset;
  const { scrimStyle, panelStyle, swipeGesture } = useSheetTransition(
    { isOpen, onClose },
    maxHeight,
  );
  const sizeStyle = {
    maxHeight,
    height: hasList ? maxHeight : undefined,
    paddingBottom: systemInset,
  };

  // No ancestor of the content may become the touch responder: that stops native scrolling inside it.
  return (
    <Dialog.Overlay asChild closeOnPress={false}>
      <View
        aria-hidden={!isInFront}
        accessibilityViewIsModal={isInFront}
        style={isOpen ? styles.overlay : styles.closingOverlay}
      >
        <Animated.View style={[styles.scrim, scrimStyle]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.shrinkable, { marginTop: topInset }]}
        >
          <Dialog.Content onStartShouldSetResponder={undefined} style={styles.shrinkable}>
            <Animated.View style={[styles.panel, sizeStyle, panelStyle]}>
              <GestureDetector gesture={swipeGesture}>
                <View collapsable={false} style={styles.header}>
                  <View style={styles.handle} />
                  <Row>
                    <Column flex={1}>
                      <Dialog.Title
                        role="heading"
                        numberOfLines={3}
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                        style={styles.title}
                      >
                        {title}
                      </Dialog.Title>
                      {subtitle ? (
                        <Text variant="caption" color="secondary" numberOfLines={3}>
                          {subtitle}
                        </Text>
                      ) : null}
                    </Column>
                    {headerAction && <TextButton {...headerAction} />}
                    <IconButton
                      variant="plain"
                      icon={X}
                      label={t('actions.close')}
                      onPress={onClose}
                    />
                  </Row>
                </View>
              </GestureDetector>
              {hasList ? (
                <Column flex={1}>{children}</Column>
              ) : (
                <ScrollView
                  alwaysBounceVertical={false}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
              )}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </Animated.View>
          </Dialog.Content>
        </KeyboardAvoidingView>
      </View>
    </Dialog.Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, typography }) => {
  const overlay = {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  } as const;

  return {
    overlay,
    closingOverlay: { ...overlay, pointerEvents: 'none' },
    scrim: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      backgroundColor: colors.scrim,
    },
    shrinkable: { flexShrink: 1 },
    panel: {
      flexShrink: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      borderTopLeftRadius: radii.summary,
      borderTopRightRadius: radii.summary,
      backgroundColor: colors.overlay,
    },
    header: {
      gap: spacing.xs,
      paddingVertical: spacing.sm,
      paddingLeft: spacing.gutter,
      paddingRight: 6,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      borderRadius: radii.pill,
      backgroundColor: colors.inputOutline,
      opacity: 0.5,
    },
    title: { ...typography.section, color: colors.text },
    content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  };
});
