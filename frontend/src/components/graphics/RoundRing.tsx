import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { getArcPath } from './circleGeometry';
import { useAnimatedNumber } from './useAnimatedNumber';

interface RoundRingProps extends PropsWithChildren {
  roundCount: number;
  /** The cyan round. Omit it when no round is open. */
  currentRound?: number;
  /** Defaults to the rounds before `currentRound`. */
  paidCount?: number;
  /** The user's own payout rounds, drawn in gold. */
  ownRounds?: readonly number[];
  size?: number;
  accessibilityLabel?: string;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);
const MARKER_LENGTH = 0.1;

/** One segment a round, or a continuous arc with markers where segments would be too short. */
export function RoundRing({
  roundCount,
  currentRound = 0,
  paidCount = Math.max(0, currentRound - 1),
  ownRounds = [],
  size = 56,
  accessibilityLabel,
  children,
}: RoundRingProps) {
  const { colors } = useTheme();
  const strokeWidth = Math.min(size * 0.085, 10);
  const circle = { center: size / 2, radius: (size - strokeWidth) / 2 };
  const circumference = 2 * Math.PI * circle.radius;
  const availableLength = circumference / roundCount - strokeWidth * 1.6;
  const isSegmented = availableLength > strokeWidth * 0.4;
  const segmentLength = isSegmented ? availableLength : MARKER_LENGTH;
  const halfSegment = segmentLength / circumference / 2;

  const getSpanPath = (firstRound: number, lastRound: number) =>
    getArcPath(
      circle,
      (firstRound - 0.5) / roundCount - halfSegment,
      (lastRound - 0.5) / roundCount + halfSegment,
    );
  const getSegmentPath = (round: number) => getSpanPath(round, round);
  const getPathThrough = (lastRound: number) =>
    isSegmented
      ? Array.from({ length: lastRound }, (_, index) => getSegmentPath(index + 1)).join(' ')
      : getSpanPath(1, lastRound);

  return (
    <View
      accessible={Boolean(accessibilityLabel)}
      role={accessibilityLabel ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round">
          <Path d={getPathThrough(roundCount)} stroke={colors.progressTrack} />
          {paidCount > 0 && <Path d={getPathThrough(paidCount)} stroke={colors.progress} />}
          {ownRounds.map((round) => (
            <Path key={round} d={getSegmentPath(round)} stroke={colors.gold} />
          ))}
          {currentRound > 0 && !ownRounds.includes(currentRound) && (
            <AnimatedSegment
              key={currentRound}
              path={getSegmentPath(currentRound)}
              length={segmentLength}
              color={colors.cyan}
            />
          )}
        </G>
      </Svg>
      {children}
    </View>
  );
}

/** A segment that is drawn from its start to its end when it mounts. */
function AnimatedSegment({ path, length, color }: { path: string; length: number; color: string }) {
  const progress = useAnimatedNumber(1, 0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
  }));
  return (
    <AnimatedPath
      d={path}
      stroke={color}
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
