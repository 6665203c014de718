import { focusManager } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DEFAULT_PREFERENCES } from '@/data/preferences/preferences';
import { usePreferences } from '@/data/preferences/usePreferences';
import { AppRuntimeContext } from '@/data/runtime/AppRuntimeContext';
import type { Services } from '@/platform/services';
import { ServicesContext } from '@/platform/ServicesContext';

import { AppearanceProvider } from './AppearanceProvider';
import { FatalErrorScreen } from './FatalErrorScreen';
import { useRuntimeLoader } from './useRuntimeLoader';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const { runtime, hasFailed, retry } = useRuntimeLoader(services);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );

    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          {runtime && (
            <AppRuntimeContext value={runtime}>
              <PreferredAppearance>{children}</PreferredAppearance>
            </AppRuntimeContext>
          )}
          {hasFailed && (
            <AppearanceProvider preferences={DEFAULT_PREFERENCES}>
              <FatalErrorScreen retry={retry} />
            </AppearanceProvider>
          )}
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function PreferredAppearance({ children }: { children: ReactNode }): ReactElement {
  return <AppearanceProvider preferences={usePreferences()}>{children}</AppearanceProvider>;
}
