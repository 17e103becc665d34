import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, shadows, sizes, spacing, type Tone } from '../../theme';
import { IconTile } from '../graphics/IconTile';
import { Text } from '../text/Text';
import { toneIcons } from './Notice';

export interface ToastProps {
  message: string;
  tone: Tone;
  /** From 0, hidden, to 1, fully shown. */
  progress: SharedValue<number>;
}

const SLIDE_DISTANCE = 24;

/** Sits between the header's buttons, away from the main action, and lets touches through. */
export function Toast({ message, tone, progress }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const motionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));

  return (
    <Animated.View style={[styles.container, { top: insets.top + spacing.xs }, motionStyle]}>
      <View accessible role="alert" style={styles.toast}>
        <IconTile icon={toneIcons[tone]} tone={tone} size={30} isRound />
        <Text variant="captionStrong">{message}</Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: sizes.touchTarget,
    right: sizes.touchTarget,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
}));
