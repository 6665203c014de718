import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/features/shell/AppProviders';

import type { TestDevice } from './testDevice';

configure({ asyncUtilTimeout: 30_000 });

/** Starts the whole app on `device` at `initialUrl`. */
export async function renderApp(device: TestDevice, initialUrl = '/'): Promise<void> {
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={device.services}>{children}</AppProviders>,
  });

  // renderRouter switches to fake timers, under which requests to the server never complete.
  jest.useRealTimers();

  // Real responses update the app at any time, which React would report as updates outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

/** Ends the running app as the system would, and starts it again from the device's storage. */
export async function restartApp(device: TestDevice, initialUrl = '/'): Promise<void> {
  screen.unmount();
  await renderApp(device, initialUrl);
}

export async function setOnline(device: TestDevice, isOnline: boolean): Promise<void> {
  await act(async () => device.setOnline(isOnline));
}

/** Resolves when the server has acknowledged every queued write of `device`. */
export async function waitUntilSynced(device: TestDevice): Promise<void> {
  await waitFor(async () => {
    const keys = await device.services.storage.listKeys();

    expect(keys.filter((key) => key.includes(':queue:'))).toEqual([]);
  });
}
