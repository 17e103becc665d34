import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, shadows, spacing, ThemeOverride } from '../../theme';
import { GradientFill } from './GradientFill';

/** A gradient card. Text, badges, rings and bars inside it take the hero theme. */
export function HeroCard({ style, children, ...props }: ViewProps) {
  return (
    <View {...props} style={[styles.card, style]}>
      <GradientFill name="hero" style={styles.gradient} />
      <ThemeOverride value="hero">{children}</ThemeOverride>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 18, borderRadius: radius.hero, boxShadow: shadows.hero },
  gradient: { borderRadius: radius.hero },
});
