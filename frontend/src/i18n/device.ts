import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars, getLocales } from 'expo-localization';

import { isLocale, type Locale } from './locale';

const LOCALE_STORAGE_KEY = 'baari.locale';

/** Returns the first of the device's preferred languages that the app has. */
export function getDeviceLocale(): Locale {
  return (
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find(isLocale) ?? 'en'
  );
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Returns the language that the user chose, or else the device's. */
export async function loadLocale(): Promise<Locale> {
  const storedLocale = await AsyncStorage.getItem(LOCALE_STORAGE_KEY);
  return isLocale(storedLocale) ? storedLocale : getDeviceLocale();
}

export function saveLocale(locale: Locale): Promise<void> {
  return AsyncStorage.setItem(LOCALE_STORAGE_KEY, locale);
}
