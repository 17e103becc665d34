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

/** Sits at the top of the screen, away from the main action, and lets touches through. */
export function Toast({ message, tone, progress }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const motionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));

  return (
    <Animated.View
      accessible
      role="alert"
      style={[styles.toast, { top: insets.top + spacing.xs }, motionStyle]}
    >
      <IconTile icon={toneIcons[tone]} tone={tone} size={34} isRound />
      <Text variant="captionStrong">{message}</Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
