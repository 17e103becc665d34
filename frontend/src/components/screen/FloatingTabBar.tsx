import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { createStyles, radius, shadows, sizes, spacing, useTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconComponent } from '../graphics/Icon';
import { TabBarItem } from './TabBarItem';

interface FloatingTabBarProps extends BottomTabBarProps {
  /** Icons by route name. Labels and counts come from the `title` and `tabBarBadge` options. */
  icons: Record<string, IconComponent>;
  /** The raised plus in the middle of the bar. */
  centerAction?: { label: string; onPress: () => void };
}

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
  centerAction,
}: FloatingTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottom = Math.max(insets.bottom, spacing.md);
  const tabs = state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options;
    const isSelected = index === state.index;
    function selectTab() {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }
    return (
      <TabBarItem
        key={route.key}
        icon={icons[route.name]}
        label={options?.title ?? route.name}
        badgeCount={Number(options?.tabBarBadge ?? 0)}
        isSelected={isSelected}
        onPress={selectTab}
      />
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <>
      <LinearGradient
        colors={[colors.backgroundClear, colors.background]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottom + sizes.tabBar + spacing.md }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {tabs.slice(0, middleIndex)}
        {centerAction && (
          <Touchable
            aria-label={centerAction.label}
            onPress={centerAction.onPress}
            style={styles.centerAction}
          >
            <Icon icon={Plus} color="onPrimary" size={26} />
          </Touchable>
        )}
        {tabs.slice(middleIndex)}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fade: { position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderFloating,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  centerAction: {
    width: 60,
    height: 60,
    marginTop: -12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
}));
