import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { createApiClient, getData, type Session, type User } from '../../api';
import { queryPersister } from '../../api/queryPersister';
import type { Services, TokenStorage } from '../../services';
import { deleteScheduledIds } from '../notifications/notificationScheduler';

const USER_STORAGE_KEY = 'baari.user';
const TOKEN_SUFFIX_LENGTH = 8;

/** The token and the user are in separate stores. `tokenSuffix` shows that they belong together. */
type CachedUser = { user: User; tokenSuffix: string };

async function loadCachedUser(token: string): Promise<User | undefined> {
  const json = await AsyncStorage.getItem(USER_STORAGE_KEY);
  if (!json) return undefined;
  const { user, tokenSuffix }: CachedUser = JSON.parse(json);
  return token.endsWith(tokenSuffix) ? user : undefined;
}

export async function saveSession(
  tokenStorage: TokenStorage,
  { token, user }: Session,
): Promise<void> {
  const cachedUser: CachedUser = { user, tokenSuffix: token.slice(-TOKEN_SUFFIX_LENGTH) };
  await Promise.all([
    tokenStorage.setToken(token),
    AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(cachedUser)),
  ]);
}

/** Restores the session. It needs no connection unless the user is missing from the cache. */
export async function loadSession(
  tokenStorage: TokenStorage,
  apiUrl: string,
): Promise<Session | null> {
  const token = await tokenStorage.getToken();
  if (!token) return null;

  const cachedUser = await loadCachedUser(token);
  if (cachedUser) return { token, user: cachedUser };

  // The iOS keychain survives a reinstall and AsyncStorage does not. On failure the user signs in.
  const user = await getData(createApiClient({ apiUrl, token }).GET('/me')).catch(() => null);
  if (!user) return null;
  await saveSession(tokenStorage, { token, user });
  return { token, user };
}

/** Erases the account's data from the device, except queued proofs. One failure skips no step. */
export async function clearSession({
  tokenStorage,
  localNotifications,
  fileStorage,
}: Services): Promise<void> {
  await Promise.allSettled([
    tokenStorage.deleteToken(),
    AsyncStorage.removeItem(USER_STORAGE_KEY),
    queryPersister.removeClient(),
    localNotifications.clear(),
    deleteScheduledIds(),
    fileStorage.clearCache(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
