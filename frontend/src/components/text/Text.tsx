import {
  Children,
  createContext,
  isValidElement,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { useTranslation } from '../../i18n';
import {
  fontFamilies,
  textVariants,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
  type Typography,
} from '../../theme';
import { FontScaleContext } from './FontScaleProvider';
import { getLatinStyle, getNastaliqStyle, scaleFontSize } from './fontStyle';
import { addDirectionControls, hasArabicScript, splitLatinRuns } from './script';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Overrides the variant's size. The line height follows it, unlike a size set in `style`. */
  fontSize?: number;
  align?: 'start' | 'center';
  maxFontSizeMultiplier?: number;
}

const ParentTypography = createContext<(Typography & { fontScale: number }) | null>(null);

/** Sets Urdu in Nastaliq and Latin letters and digits in Jakarta, whatever the app's language. */
export function Text({
  variant,
  color,
  weight,
  fontSize,
  align,
  maxFontSizeMultiplier = Infinity,
  style,
  children,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const { isRTL } = useTranslation();
  const parent = useContext(ParentTypography);
  const deviceFontScale = useContext(FontScaleContext);
  const base: Typography = variant ? textVariants[variant] : (parent ?? textVariants.body);
  const typography = {
    ...base,
    weight: weight ?? base.weight,
    fontSize: fontSize ?? base.fontSize,
    fontScale: parent?.fontScale ?? Math.min(deviceFontScale, maxFontSizeMultiplier),
  };
  const scaledTypography = {
    ...typography,
    fontSize: scaleFontSize(typography.fontSize, typography.fontScale),
  };

  const plainText = getPlainText(children);
  const isUrdu = hasArabicScript(plainText);
  const isParagraph = !parent && !Children.toArray(children).some(isValidElement);
  const source = isParagraph ? addDirectionControls(plainText, isRTL) : children;
  const content = isUrdu ? wrapLatinRuns(source, typography.weight) : source;

  if (parent) {
    const fontFamily = fontFamilies[isUrdu ? 'urdu' : 'latin'][typography.weight];
    return (
      <NativeText
        {...props}
        style={[
          { fontFamily, fontSize: scaledTypography.fontSize },
          color && { color: colors[color] },
          style,
        ]}
      >
        {content}
      </NativeText>
    );
  }

  // Native font scaling is off because Android scales lineHeight apart from fontSize: without
  // maxFontSizeMultiplier, and since Android 14 by a smaller factor, which clips Nastaliq.
  return (
    <NativeText
      {...props}
      allowFontScaling={false}
      style={[
        styles.text,
        isUrdu ? getNastaliqStyle(scaledTypography) : getLatinStyle(scaledTypography),
        {
          color: colors[color ?? (variant === 'label' ? 'textMuted' : 'text')],
          writingDirection: isRTL ? 'rtl' : 'ltr',
        },
        align === 'center' && styles.centered,
        style,
      ]}
    >
      <ParentTypography value={typography}>{content}</ParentTypography>
    </NativeText>
  );
}

function getPlainText(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) => {
      if (typeof child === 'string' || typeof child === 'number') return child;
      return isValidElement<PropsWithChildren>(child) ? getPlainText(child.props.children) : '';
    })
    .join('');
}

function wrapLatinRuns(node: ReactNode, weight: FontWeight): ReactNode {
  const latinStyle = { fontFamily: fontFamilies.latin[weight] };
  return Children.map(node, (child) => {
    if (typeof child !== 'string' && typeof child !== 'number') return child;
    return splitLatinRuns(String(child)).map((run, index) =>
      index % 2 === 0 ? (
        run
      ) : (
        <NativeText key={index} style={latinStyle}>
          {run}
        </NativeText>
      ),
    );
  });
}

const styles = StyleSheet.create({
  // iOS mirrors `left` in a right-to-left layout, but its default follows the device's language.
  text: { flexShrink: 1, minWidth: 0, textAlign: Platform.select({ ios: 'left' }) },
  centered: { textAlign: 'center' },
});
