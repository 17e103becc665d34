import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n';
import { useTheme, type ColorName } from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  /** Flips a directional icon in a right-to-left layout. */
  isMirrored?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
  isMirrored,
}: IconProps) {
  const { colors } = useTheme();
  const { isRTL } = useTranslation();
  return (
    <View aria-hidden style={isMirrored && isRTL && styles.mirrored}>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

/** Points in the reading direction. */
export function Chevron({ size = 18, color = 'textMuted' }: Pick<IconProps, 'size' | 'color'>) {
  return <Icon icon={ChevronRight} size={size} color={color} isMirrored />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
