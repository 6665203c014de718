import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { secureStorage, storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

describe('storage', () => {
  beforeEach(() => AsyncStorage.clear());

  it('reads a stored value', async () => {
    await storage.setItem('title', 'Кардиология');

    expect(await storage.getItem('title')).toBe('Кардиология');
  });

  it('removes only the given keys', async () => {
    await Promise.all(['first', 'second', 'third'].map((key) => storage.setItem(key, 'value')));

    await storage.removeItems(['first', 'third']);

    expect(await storage.listKeys()).toEqual(['second']);
  });
});

describe('secureStorage', () => {
  it('stores a value that a locked device can read and a backup cannot transfer', async () => {
    await secureStorage.setItem('token', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'value', EXPECTED_OPTIONS);
  });

  it('reads a value from the keychain', async () => {
    jest.mocked(SecureStore.getItemAsync).mockResolvedValue('value');

    expect(await secureStorage.getItem('token')).toBe('value');
    expect(SecureStore.getItemAsync).toHaveBeenCalledWith('token', EXPECTED_OPTIONS);
  });

  it('removes a value from the keychain', async () => {
    await secureStorage.removeItem('token');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('token', EXPECTED_OPTIONS);
  });
});
