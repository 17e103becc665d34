import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durations } from '../../theme';

/** Returns a shared value that eases to `target`, or jumps to it when motion is reduced. */
export function useAnimatedNumber(target: number, initialValue = target): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(
      withTiming(target, { duration: durations.slow, easing: Easing.bezier(0.2, 0.8, 0.2, 1) }),
    );
  }, [target, value]);
  return value;
}
