import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { OverlayProvider } from '@/components/ui/OverlayProvider';

export function SignedOutLayout(): ReactElement {
  return (
    <OverlayProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="verify" />
      </Stack>
    </OverlayProvider>
  );
}
