import { View } from 'react-native';

import { useTranslation } from '../../i18n';
import { createStyles, radius } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconComponent } from '../graphics/Icon';
import { useIsCompact } from '../layout/useIsCompact';
import { Text } from '../text/Text';

interface TabBarItemProps {
  icon?: IconComponent;
  label: string;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

const MAX_BADGE_COUNT = 99;

export function TabBarItem({ icon, label, badgeCount, isSelected, onPress }: TabBarItemProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const color = isSelected ? 'brand' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('components.tabWithBadge', { label, badgeCount }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {icon && <Icon icon={icon} color={color} size={22} />}
        {badgeCount > 0 && (
          <View style={[styles.badge, badgeCount > 9 && styles.wideBadge]}>
            <Text fontSize={11} weight="bold" color="onPrimary" maxFontSizeMultiplier={1}>
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="smallStrong"
        fontSize={isCompact ? 11 : 12}
        color={color}
        maxFontSizeMultiplier={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  indicator: {
    width: 42,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.brandSoft },
  badge: {
    position: 'absolute',
    top: -3,
    start: 24,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.destructive,
  },
  wideBadge: { width: 24 },
}));
