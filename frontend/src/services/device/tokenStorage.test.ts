import { setItemAsync } from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

it('returns the token until it is deleted', async () => {
  await tokenStorage.setToken('token');
  expect(await tokenStorage.getToken()).toBe('token');

  await tokenStorage.deleteToken();
  expect(await tokenStorage.getToken()).toBeNull();
});

it('keeps the token from being restored to another device', async () => {
  await tokenStorage.setToken('token');

  expect(setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'this-device-only' });
});
