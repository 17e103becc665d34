export { fixedColors, gradients, shadows, type ColorName, type Colors, type Tone } from './colors';
export { createStyles } from './createStyles';
export { ThemeOverride, themes, useTheme, type Theme } from './themes';
export { durations, radius, sizes, spacing, type SpacingName } from './tokens';
export {
  fontAssets,
  fontFamilies,
  textVariants,
  type FontWeight,
  type TextVariant,
  type Typography,
} from './typography';
