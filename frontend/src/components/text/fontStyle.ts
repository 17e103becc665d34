import type { TextStyle } from 'react-native';

import { fontFamilies, type Typography } from '../../theme';

/** Urdu has no capitals, so a label is enlarged to be as legible as a Latin one. */
const UPPERCASE_SIZE_RATIO = 7 / 6;

/** Headings stop growing at this size, beyond which one word no longer fits a line. */
const MAX_SCALED_FONT_SIZE = 34;

export function scaleFontSize(fontSize: number, fontScale: number): number {
  return Math.min(fontSize * fontScale, Math.max(fontSize, MAX_SCALED_FONT_SIZE));
}

export function getLatinStyle({
  fontSize,
  weight,
  letterSpacing,
  isUppercase,
}: Typography): TextStyle {
  return {
    fontFamily: fontFamilies.latin[weight],
    fontSize,
    lineHeight: Math.round(fontSize * (fontSize >= 28 ? 1.2 : 1.35)),
    letterSpacing,
    textTransform: isUppercase ? 'uppercase' : 'none',
  };
}

/**
 * Nastaliq glyphs overhang their line box, and a phone clips text to its view. The padding makes
 * room for the overhang, and the negative margins remove that room from the layout.
 */
export function getNastaliqStyle({ weight, isUppercase, ...typography }: Typography): TextStyle {
  const fontSize = typography.fontSize * (isUppercase ? UPPERCASE_SIZE_RATIO : 1);
  return {
    fontFamily: fontFamilies.urdu[weight],
    fontSize,
    lineHeight: Math.round(fontSize * 2.2),
    paddingTop: Math.round(fontSize * 0.5),
    marginTop: -Math.round(fontSize * 0.65),
    marginBottom: -Math.round(fontSize * 0.1),
    paddingHorizontal: Math.round(fontSize * 0.4),
    marginHorizontal: -Math.round(fontSize * 0.4),
  };
}
