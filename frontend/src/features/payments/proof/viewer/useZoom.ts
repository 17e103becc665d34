import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../../../../theme';
import { applyPan, applyZoom, IDENTITY_TRANSFORM, type Point } from './zoomTransform';

const DOUBLE_TAP_SCALE = 3;

/** Pinch, pan and double-tap zoom. `gesture` and `onLayout` belong to the untransformed viewport. */
export function useZoom() {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  function animateZoom(factor: number, focalPoint: Point) {
    'worklet';
    const { scale, x, y } = applyZoom(transform.get(), factor, focalPoint, viewport.get());
    transform.set(withTiming({ scale, x, y }, { duration: durations.normal }));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(
      applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport.get()),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, viewport.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const { scale } = transform.get();
      animateZoom(scale > 1 ? 0 : DOUBLE_TAP_SCALE, { x, y });
    });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    contentStyle,
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      viewport.set({ width: layout.width, height: layout.height }),
    zoomAtCenter: (factor: number) =>
      animateZoom(factor, { x: viewport.get().width / 2, y: viewport.get().height / 2 }),
  };
}
