import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '../../theme';

/** The height of the enclosing Screen's pinned footer, or 0 without one. */
export const FooterHeightContext = createContext(0);

/** Returns the padding that keeps the end of a list clear of the tab bar and the home indicator. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const hasFooter = useContext(FooterHeightContext) > 0;
  if (hasFooter) return spacing.lg;
  return insets.bottom + spacing.lg + (isInTabs ? sizes.tabBar + spacing.xl : 0);
}

/**
 * Returns the props that every ScrollView, FlatList and SectionList of a screen shares: gutters,
 * the bottom inset and, with `onRefresh`, pull to refresh. `refreshOffset` lowers its spinner.
 */
export function useScrollProps(onRefresh?: () => unknown, refreshOffset = 0) {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    contentContainerStyle: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom },
    // In screen heights. A virtualized list's default of 21 would mount all 50 members.
    windowSize: 4,
    keyboardShouldPersistTaps: 'handled' as const,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void refreshContent()}
        progressViewOffset={refreshOffset}
        tintColor={colors.brand}
        colors={[colors.brand]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
