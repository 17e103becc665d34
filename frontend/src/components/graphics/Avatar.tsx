import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import { fontFamilies, radius, useTheme } from '../../theme';
import { hasArabicScript } from '../text/script';

interface AvatarProps {
  name: string;
  size?: number;
  /** Selects the colours. Defaults to a hash of `name`, so a person looks the same everywhere. */
  colorIndex?: number;
}

export function Avatar({ name, size = 40, colorIndex = hashName(name) }: AvatarProps) {
  const { avatarColors } = useTheme();
  const colors = avatarColors[colorIndex % avatarColors.length] ?? avatarColors[0];
  const initial = Array.from(name.trim())[0]?.toUpperCase();

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderColor: colors.ring, backgroundColor: colors.background },
      ]}
    >
      {/* Urdu names are not abbreviated to an initial. */}
      {initial && !hasArabicScript(initial) ? (
        <NativeText
          allowFontScaling={false}
          style={[styles.initial, { color: colors.text, fontSize: size * 0.4 }]}
        >
          {initial}
        </NativeText>
      ) : (
        <UserRound size={size * 0.48} color={colors.text} />
      )}
    </View>
  );
}

function hashName(name: string): number {
  return Array.from(name).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 9973,
    0,
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  initial: { fontFamily: fontFamilies.latin.bold, includeFontPadding: false },
});
