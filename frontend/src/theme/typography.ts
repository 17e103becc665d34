import { NotoNastaliqUrdu_400Regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';
import { NotoNastaliqUrdu_700Bold } from '@expo-google-fonts/noto-nastaliq-urdu/700Bold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';

/** The argument for expo-font's `useFonts`. */
export const fontAssets = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_800ExtraBold,
  NotoNastaliqUrdu_400Regular,
  NotoNastaliqUrdu_700Bold,
};

export type FontWeight = 'regular' | 'semibold' | 'bold';

export const fontFamilies: Record<'latin' | 'urdu', Record<FontWeight, keyof typeof fontAssets>> = {
  latin: {
    regular: 'PlusJakartaSans_400Regular',
    semibold: 'PlusJakartaSans_600SemiBold',
    bold: 'PlusJakartaSans_800ExtraBold',
  },
  urdu: {
    regular: 'NotoNastaliqUrdu_400Regular',
    semibold: 'NotoNastaliqUrdu_700Bold',
    bold: 'NotoNastaliqUrdu_700Bold',
  },
};

export interface Typography {
  fontSize: number;
  weight: FontWeight;
  /** Applies to Latin text only: letter spacing breaks the joins of Nastaliq. */
  letterSpacing?: number;
  isUppercase?: boolean;
}

export const textVariants = {
  display: { fontSize: 36, weight: 'bold', letterSpacing: -0.8 },
  headline: { fontSize: 28, weight: 'bold', letterSpacing: -0.6 },
  title: { fontSize: 22, weight: 'bold', letterSpacing: -0.2 },
  heading: { fontSize: 18, weight: 'bold' },
  subheading: { fontSize: 16, weight: 'bold' },
  bodyStrong: { fontSize: 16, weight: 'semibold' },
  body: { fontSize: 16, weight: 'regular' },
  captionStrong: { fontSize: 14, weight: 'semibold' },
  caption: { fontSize: 14, weight: 'regular' },
  smallStrong: { fontSize: 12, weight: 'semibold' },
  small: { fontSize: 12, weight: 'regular' },
  label: { fontSize: 12, weight: 'semibold', letterSpacing: 0.7, isUppercase: true },
} satisfies Record<string, Typography>;

export type TextVariant = keyof typeof textVariants;
