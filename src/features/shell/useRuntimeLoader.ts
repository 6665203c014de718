import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { type AppRuntime, loadAppRuntime } from '@/data/runtime/appRuntime';
import { logError } from '@/lib/logError';
import type { Services } from '@/platform/services';

interface RuntimeLoader {
  runtime: AppRuntime | undefined;
  hasFailed: boolean;
  retry: () => void;
}

/** Reads the stored state from the device, and hides the splash screen when that has settled. */
export function useRuntimeLoader(services: Services): RuntimeLoader {
  const [runtime, setRuntime] = useState<AppRuntime>();
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const loading = loadAppRuntime(services).catch((error: unknown) => {
      logError(error);

      return undefined;
    });

    void loading.then((loadedRuntime) => {
      setRuntime(loadedRuntime);
      setHasFailed(!loadedRuntime);
    });

    return () => {
      void loading.then((loadedRuntime) => loadedRuntime?.session.close());
    };
  }, [services, attemptCount]);

  useEffect(() => {
    if (runtime || hasFailed) {
      SplashScreen.hide();
    }
  }, [runtime, hasFailed]);

  return { runtime, hasFailed, retry: () => setAttemptCount(attemptCount + 1) };
}
