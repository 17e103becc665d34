import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durations } from '../../theme';

/** `progress` is negative when the first frame's timestamp precedes the animation's start. */
function easeOut(progress: number): number {
  'worklet';
  return 1 - (1 - Math.max(0, progress)) ** 4;
}

/** Returns a shared value that eases to `target`, or jumps to it when motion is reduced. */
export function useAnimatedNumber(target: number, initialValue = target): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: durations.slow, easing: easeOut }));
  }, [target, value]);
  return value;
}
