import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useInterruptedFormRedirect } from '@/components/attachments/useInterruptedFormRedirect';
import { ReminderNotifications } from '@/components/reminders/ReminderNotifications';

import { useNeedsOnboarding } from './useNeedsOnboarding';

export function AccountStack(): ReactElement {
  const needsOnboarding = useNeedsOnboarding();

  useInterruptedFormRedirect();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        <Stack.Protected guard={needsOnboarding}>
          <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!needsOnboarding}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      <ReminderNotifications />
    </>
  );
}
