import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, GradientFill, Logo, OfflineBanner, Row, Touchable } from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { sizes, spacing, ThemeOverride } from '../../theme';
import { useSession } from '../auth';

/** The gradient top of Home, which extends under the status bar. */
export function HomeHero({ updatedAt, children }: PropsWithChildren<{ updatedAt: number }>) {
  const { t } = useTranslation();
  const { user } = useSession();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}>
      <GradientFill name="hero" />
      <ThemeOverride value="hero">
        <Row justify="space-between">
          <Logo />
          <Touchable
            aria-label={t('home.openProfile')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
            style={styles.avatar}
          >
            <Avatar name={user.displayName} size={38} />
          </Touchable>
        </Row>
        <OfflineBanner updatedAt={updatedAt} />
        {children}
      </ThemeOverride>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.md,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: 20,
    borderBottomLeftRadius: 28,
    borderBottomRightRadius: 28,
    overflow: 'hidden',
  },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
