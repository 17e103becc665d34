import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { durations, useTheme } from '../../../theme';

const PARTICLE_COUNT = 36;
const DURATION_MS = 1800;
const FALL_DISTANCE = 150;
/** Spreads any number of particles evenly without a visible pattern. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** One burst from the centre of the parent. Renders nothing when motion is reduced. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(durations.slow, withTiming(1, { duration: DURATION_MS, easing: Easing.linear })),
    );
  }, [progress]);

  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { avatarColors } = useTheme();
  const backgroundColor = avatarColors[index % avatarColors.length]?.ring;
  const angle = index * GOLDEN_ANGLE;
  const maxDistance = 110 + (index / PARTICLE_COUNT) * 90;

  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const distance = maxDistance * (1 - (1 - time) ** 5);
    return {
      opacity: interpolate(time, [0, 0.02, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + time * 9}rad` },
      ],
    };
  });

  return (
    <Animated.View
      style={[index % 3 === 0 ? styles.dot : styles.strip, { backgroundColor }, motionStyle]}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  dot: { position: 'absolute', width: 9, height: 9, borderRadius: 5 },
  strip: { position: 'absolute', width: 14, height: 6, borderRadius: 2 },
});
