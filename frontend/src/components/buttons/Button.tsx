import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, shadows, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconComponent } from '../graphics/Icon';
import { GradientFill } from '../layout/GradientFill';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { text: 'onPrimary', background: 'primary' },
  secondary: { text: 'brand', background: 'brandTint' },
  outline: { text: 'text', background: 'surface' },
  danger: { text: 'onPrimary', background: 'destructive' },
  dangerOutline: { text: 'danger', background: 'surface' },
  ghost: { text: 'brand', background: 'transparent' },
  inverse: { text: 'primary', background: 'onPrimary' },
} satisfies Record<string, { text: ColorName; background: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof variants;
  size?: 'large' | 'medium' | 'small';
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a Row's width with its siblings. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  disabled = false,
  fill,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  const { text, background } = variants[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      isDimmed={disabled}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      testID={testID}
      style={[styles.target, fill && styles.fill, style]}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          { backgroundColor: colors[background], borderColor: colors.border },
          background === 'surface' && styles.outlined,
          variant === 'primary' && !disabled && styles.raised,
        ]}
      >
        {variant === 'primary' && <GradientFill name="button" style={styles.gradient} />}
        {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
        {icon && !isBusy && <Icon icon={icon} color={text} size={isSmall ? 16 : 18} />}
        <Text variant={isSmall ? 'captionStrong' : 'bodyStrong'} color={text} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  fill: { flex: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: sizes.control / 2,
  },
  gradient: { borderRadius: sizes.control / 2 },
  large: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: 18 },
  small: { minHeight: 36, paddingHorizontal: 14 },
  outlined: { borderWidth: 1 },
  raised: { boxShadow: shadows.primary },
});
