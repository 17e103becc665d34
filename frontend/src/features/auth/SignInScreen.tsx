import { LinearGradient } from 'expo-linear-gradient';
import Languages from 'lucide-react-native/icons/languages';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, Logo, Row, ScreenBody, Text, useIsCompact } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { sizes, spacing, useTheme } from '../../theme';
import { SignInForm } from './SignInForm';
import { SignInIllustration } from './SignInIllustration';

/** The height of everything but the illustration, which takes what is left. */
const CONTENT_HEIGHT = 450;
const ILLUSTRATION_SIZE = { min: 170, max: 290 };

type Props = ScreenProps<'SignIn'> & { isInvitePending?: boolean };

export function SignInScreen({ navigation, isInvitePending }: Props) {
  const { colors } = useTheme();
  const { t, locale, setLocale } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const freeHeight = height - insets.top - insets.bottom - CONTENT_HEIGHT * fontScale;
  const headingVariant = useIsCompact() || locale === 'ur' ? 'headline' : 'display';
  const headingKey = isInvitePending ? 'auth.signIn.invite' : 'auth.signIn.slogan';
  const otherLocale = locale === 'ur' ? 'en' : 'ur';

  return (
    <LinearGradient
      colors={[colors.brandSoft, colors.background]}
      locations={[0, 0.55]}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenBody gap="lg" keyboardClearance={sizes.control}>
        <Row justify="space-between" style={styles.header}>
          <Logo />
          <Button
            label={t(`profile.languages.${otherLocale}`)}
            icon={Languages}
            variant="outline"
            size="small"
            onPress={() => setLocale(otherLocale)}
          />
        </Row>
        <Column gap="lg" justify="center" style={styles.introduction}>
          {freeHeight >= ILLUSTRATION_SIZE.min && (
            <SignInIllustration size={Math.min(freeHeight, ILLUSTRATION_SIZE.max)} />
          )}
          <Column accessible role="heading">
            <Text variant={headingVariant} align="center">
              {t(`${headingKey}.firstLine`)}
            </Text>
            <Text variant={headingVariant} align="center" color="brand">
              {t(`${headingKey}.secondLine`)}
            </Text>
          </Column>
        </Column>
        <SignInForm onCodeSent={(address) => navigation.navigate('VerifyCode', { address })} />
        <Text variant="caption" color="textMuted" align="center">
          {t('auth.signIn.assurance')}
        </Text>
      </ScreenBody>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingTop: spacing.sm },
  introduction: { flexGrow: 1 },
});
