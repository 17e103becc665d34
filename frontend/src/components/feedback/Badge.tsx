import { StyleSheet } from 'react-native';

import { radius, useTheme, type Tone } from '../../theme';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Row } from '../layout/Flex';
import { hasArabicScript } from '../text/script';
import { Text } from '../text/Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <Row
      gap="xs"
      style={[
        styles.badge,
        hasArabicScript(label) && styles.urduBadge,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      {icon && <Icon icon={icon} color={tone} size={13} strokeWidth={2.4} />}
      <Text variant="smallStrong" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  urduBadge: { paddingTop: 5, paddingBottom: 4 },
});
