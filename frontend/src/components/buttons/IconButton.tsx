import { StyleSheet, View } from 'react-native';

import { radius, sizes, useTheme, type ColorName } from '../../theme';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  plain: { foreground: 'text', background: 'transparent' },
  tinted: { foreground: 'brand', background: 'brandTint' },
  filled: { foreground: 'onPrimary', background: 'primary' },
  overlay: { foreground: 'onPrimary', background: 'imageControl' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof variants;
  color?: ColorName;
  isMirrored?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  isMirrored,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = variants[variant];
  return (
    <Touchable {...props} aria-label={label} style={[styles.target, style]}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon
          icon={icon}
          color={color ?? foreground}
          size={variant === 'plain' ? 22 : 18}
          isMirrored={isMirrored}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 4,
    borderRadius: radius.pill,
  },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
