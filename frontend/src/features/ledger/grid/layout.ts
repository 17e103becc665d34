import type { ViewStyle } from 'react-native';

export const COLUMN_WIDTH = 44;
export const ROW_HEIGHT = 48;
/** Rows have a fixed height, which limits text scaling. A statement has the same data in full. */
export const MAX_FONT_SCALE = 1.25;

/**
 * Platforms disagree on the origin and sign of a right-to-left scroll offset, and some follow the
 * device's language. The columns are therefore always laid out left to right; for Urdu their
 * viewport is mirrored, and each column's content is mirrored back.
 */
export const directionStyles = {
  viewport: { flex: 1, direction: 'ltr', overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
} satisfies Record<string, ViewStyle>;
