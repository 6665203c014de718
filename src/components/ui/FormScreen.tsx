import type { Href } from 'expo-router';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { spacing } from '@/lib/theme/tokens';

import { BackButton } from './BackButton';
import { Banner } from './Banner';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderContent } from './ScreenHeader';
import { useBottomInsets } from './useBottomInsets';

interface FormScreenProps extends ScreenHeaderContent {
  hasBackButton?: boolean;
  fallbackHref?: Href;
  /** The reason that the last save failed, shown above the footer's buttons. */
  error?: string;
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen that keeps the focused field and the footer above the keyboard. */
export function FormScreen({
  hasBackButton = true,
  fallbackHref,
  error,
  footer,
  scrollRef,
  children,
  ...header
}: FormScreenProps): ReactElement {
  const { systemInset } = useBottomInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      <ScreenHeader
        {...header}
        backButton={hasBackButton && <BackButton fallbackHref={fallbackHref} />}
      />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: systemInset - spacing.md }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {error ? <Banner tone="danger" message={error} /> : null}
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
});
