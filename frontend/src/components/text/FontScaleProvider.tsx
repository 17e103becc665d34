import { createContext, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

/** Pinned areas enlarge their text less, which leaves room for the content that scrolls. */
const MAX_FONT_SCALES = { content: 2, footer: 1.4, header: 1.3 };

export const FontScaleContext = createContext(1);

type Props = PropsWithChildren<{ area?: keyof typeof MAX_FONT_SCALES }>;

/** Provides Text with the device's font scale, limited for the given area of the screen. */
export function FontScaleProvider({ area = 'content', children }: Props) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES[area]);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}
