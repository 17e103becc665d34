import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Avatar, getCirclePoint, HeroCard, Text } from '../../components';
import { DEFAULT_CURRENCY, useFormatters, useTranslation } from '../../i18n';
import { createStyles, radius, useTheme } from '../../theme';

const INITIALS = ['A', 'B', 'N', 'S', 'H', 'Z', 'F'];
const POT_MINOR = 7_000_000;

/** Seven members around a pot. The one whose turn it is has a gold ring. */
export function SignInIllustration({ size }: { size: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, isRTL } = useTranslation();
  const { formatMoney } = useFormatters();
  const frameSize = size * 0.235;
  const circle = { center: size / 2, radius: (size - frameSize) / 2 };

  return (
    <View aria-hidden style={[styles.centered, styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          cx={circle.center}
          cy={circle.center}
          r={circle.radius}
          fill="none"
          stroke={colors.brandOutline}
          strokeWidth={2}
          strokeDasharray={[5, 5]}
        />
      </Svg>
      <HeroCard style={[styles.centered, styles.pot, { width: size * 0.47, height: size * 0.47 }]}>
        <Text variant="label" fontSize={size * 0.042} maxFontSizeMultiplier={1}>
          {t('auth.signIn.yourTurn')}
        </Text>
        <Text variant="title" fontSize={size * (isRTL ? 0.058 : 0.072)} maxFontSizeMultiplier={1}>
          {formatMoney(POT_MINOR, DEFAULT_CURRENCY)}
        </Text>
      </HeroCard>
      {INITIALS.map((initial, index) => {
        const { x, y } = getCirclePoint(circle, index / INITIALS.length);
        const frame = {
          left: x - frameSize / 2,
          top: y - frameSize / 2,
          width: frameSize,
          height: frameSize,
        };
        return (
          <View
            key={initial}
            style={[styles.centered, styles.member, index === 0 && styles.recipient, frame]}
          >
            <Avatar name={initial} colorIndex={index} size={size * 0.18} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { alignSelf: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  pot: { gap: 0, padding: 0, borderRadius: radius.pill, overflow: 'hidden' },
  member: { position: 'absolute', borderRadius: radius.pill },
  recipient: { borderWidth: 4, borderColor: colors.logoGold, backgroundColor: colors.surface },
}));
