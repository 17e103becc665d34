import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. */
  isDimmed?: boolean;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every tappable element. It shrinks and fades while pressed. */
export function Touchable({
  role = 'button',
  disabled,
  isDimmed = Boolean(disabled),
  style,
  ...props
}: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const scaleChange = useReducedMotion() ? 0 : 0.03;
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isDimmed ? 0.45 : 1 - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - scaleChange * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      {...props}
      role={role}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durations.fast }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durations.normal }))}
      style={[style, feedbackStyle]}
    />
  );
}
