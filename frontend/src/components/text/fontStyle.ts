import type { TextStyle } from 'react-native';

import { fontFamilies, type Typography } from '../../theme';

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
export function getNastaliqStyle({ fontSize, weight }: Typography): TextStyle {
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
