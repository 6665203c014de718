import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { BackButton } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { useBottomInsets } from '@/components/ui/useBottomInsets';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

// Keeps the submit button, which is under the focused input, above the keyboard.
const KEYBOARD_OFFSET = 140;

interface AuthScreenProps {
  hasBackButton?: boolean;
  children: ReactNode;
}

export function AuthScreen({ hasBackButton, children }: AuthScreenProps): ReactElement {
  const styles = useStyles();
  const { systemInset } = useBottomInsets();

  return (
    <Screen>
      {hasBackButton && (
        <View style={styles.header}>
          <BackButton fallbackHref="/sign-in" />
        </View>
      )}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !hasBackButton && styles.centered,
          { paddingBottom: systemInset },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: { paddingHorizontal: theme.spacing.gutter, paddingTop: theme.spacing.md },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: theme.spacing.xxl,
    padding: theme.spacing.gutter,
  },
  centered: { justifyContent: 'center' },
}));
