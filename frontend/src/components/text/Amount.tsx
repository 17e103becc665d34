import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../i18n';
import { textVariants, type ColorName } from '../../theme';
import { hasArabicScript } from './script';
import { Text } from './Text';

const fontSizes = { huge: 46, large: 38, medium: 28, small: textVariants.subheading.fontSize };

interface AmountProps {
  amountMinor: number;
  currency: string;
  size?: keyof typeof fontSizes;
  color?: ColorName;
  align?: 'center';
}

/** Advance widths of the bold Latin face in ems, rounded up. */
const GLYPH_WIDTHS: Partial<Record<string, number>> = { '0': 0.72, '1': 0.45, ',': 0.4, '.': 0.42 };
const DIGIT_WIDTH = 0.65;
const LETTER_WIDTH = 0.8;

/** A prominent amount with a smaller currency sign. It shrinks to fit on one line. */
export function Amount({ amountMinor, currency, size = 'large', color, align }: AmountProps) {
  const { formatAmount, getCurrencySymbol } = useFormatters();
  const [layoutWidth, setLayoutWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const digits = formatAmount(amountMinor, currency);
  const symbol = getCurrencySymbol(currency);
  const symbolScale = size === 'small' ? 0.85 : 0.5;

  const widthInEms = measureDigits(digits) + (symbol.length * LETTER_WIDTH + 0.4) * symbolScale;
  const preferredSize = Math.min(fontSizes[size] * fontScale, fontSizes.huge);
  const preferredWidth = Math.ceil(widthInEms * preferredSize);
  const fontSize = Math.floor(
    preferredSize * Math.min(1, (layoutWidth || preferredWidth) / preferredWidth),
  );
  const textProps = { weight: 'bold', color, maxFontSizeMultiplier: 1 } as const;
  const digitStyle = { letterSpacing: fontSize * -0.02 };
  const symbolSize = Math.round(fontSize * symbolScale);

  return (
    <View style={[styles.container, { alignItems: align }]}>
      {/* An empty view at the preferred width, which reports how much of it the parent allows. */}
      <View
        onLayout={(event) => setLayoutWidth(Math.ceil(event.nativeEvent.layout.width))}
        style={[styles.container, { width: preferredWidth }]}
      />
      {hasArabicScript(symbol) ? (
        <View accessible style={styles.row}>
          <Text {...textProps} fontSize={fontSize} style={[styles.part, digitStyle]}>
            {digits}
          </Text>
          <Text {...textProps} fontSize={symbolSize} style={styles.part}>
            {symbol}
          </Text>
        </View>
      ) : (
        <Text {...textProps} fontSize={fontSize} style={digitStyle}>
          <Text fontSize={symbolSize} style={styles.symbol}>{`${symbol}\u00A0`}</Text>
          {digits}
        </Text>
      )}
    </View>
  );
}

function measureDigits(digits: string): number {
  return Array.from(digits).reduce(
    (width, glyph) => width + (GLYPH_WIDTHS[glyph] ?? DIGIT_WIDTH),
    0,
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  symbol: { letterSpacing: 0.4 },
  part: { flexShrink: 0 },
});
