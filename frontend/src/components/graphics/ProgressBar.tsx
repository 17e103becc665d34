import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles, radius, useTheme } from '../../theme';
import { useAnimatedNumber } from './useAnimatedNumber';

interface ProgressBarProps {
  value: number;
  /** Drawn in a lighter colour after `value`, for what awaits review. */
  pendingValue?: number;
  total: number;
  accessibilityLabel?: string;
}

export function ProgressBar({
  value,
  pendingValue = 0,
  total,
  accessibilityLabel,
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const toPercent = (amount: number) => (total > 0 ? Math.min(100, (amount / total) * 100) : 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(toPercent(value))}
      style={styles.track}
    >
      <ProgressFill percent={toPercent(value + pendingValue)} color={colors.progressPending} />
      <ProgressFill percent={toPercent(value)} color={colors.progress} />
    </View>
  );
}

/** One bar a step, for wizards. `step` starts at 1. */
export function StepProgress({ step, stepCount }: { step: number; stepCount: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.steps}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.track, styles.step]}>
          <ProgressFill percent={index < step ? 100 : 0} color={colors.primary} />
        </View>
      ))}
    </View>
  );
}

function ProgressFill({ percent, color }: { percent: number; color: string }) {
  const styles = useStyles();
  const width = useAnimatedNumber(percent);
  const widthStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));
  return <Animated.View style={[styles.fill, { backgroundColor: color }, widthStyle]} />;
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.progressTrack,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', height: '100%', borderRadius: radius.pill },
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, height: 5 },
}));
