import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DevServerClient } from '../devServer';

/** The accounts that the dev server's `-seed` flag creates. */
export const TEST_LOGINS = ['Ayesha', 'Bilal', 'Sana', 'Nasreen'].map((name) => ({
  name,
  email: `${name.toLowerCase()}@example.com`,
}));

async function isTokenValid(server: DevServerClient, token: string): Promise<boolean> {
  const response = await fetch(`${server.url}/me`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return response.ok;
}

/** Reuses the previous session of `email`, because the server limits codes per address. */
export async function getTestToken(server: DevServerClient, email: string): Promise<string> {
  const storageKey = `testLogin:${email}`;
  const storedToken = await AsyncStorage.getItem(storageKey);
  if (storedToken && (await isTokenValid(server, storedToken))) return storedToken;

  const { token } = await server.signIn(email);
  await AsyncStorage.setItem(storageKey, token);
  return token;
}
