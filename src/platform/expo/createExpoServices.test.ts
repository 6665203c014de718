import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Appearance } from 'react-native';

import { createExpoServices } from './createExpoServices';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

const API_URL = 'https://pentad.example';

it.each([undefined, ''])('names the missing setting when apiUrl is %p', (apiUrl) => {
  expect(() => createExpoServices(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});

it("disables NetInfo's requests to a third-party host", () => {
  createExpoServices(API_URL);

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as online %p', (isConnected, expected) => {
  const listener = jest.fn();

  createExpoServices(API_URL).watchConnectivity(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the %s theme as the native color scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createExpoServices(API_URL).setNativeColorScheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
