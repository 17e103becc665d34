import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import {
  darkAvatarColors,
  darkColors,
  heroColors,
  lightAvatarColors,
  lightColors,
  type AvatarColors,
  type Colors,
} from './colors';

export type ThemeName = 'light' | 'dark' | 'hero';

export interface Theme {
  name: ThemeName;
  colors: Colors;
  avatarColors: readonly [AvatarColors, ...AvatarColors[]];
}

export const themes: Record<ThemeName, Theme> = {
  light: { name: 'light', colors: lightColors, avatarColors: lightAvatarColors },
  dark: { name: 'dark', colors: darkColors, avatarColors: darkAvatarColors },
  hero: { name: 'hero', colors: heroColors, avatarColors: lightAvatarColors },
};

/** Sets the theme of a subtree. `null` follows the device's colour scheme. */
export const ThemeOverride = createContext<ThemeName | null>(null);

export function useTheme(): Theme {
  const overrideName = useContext(ThemeOverride);
  const deviceName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[overrideName ?? deviceName];
}
