import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTranslation } from '../../../../i18n';
import { fixedColors, radius, shadows } from '../../../../theme';
import { CORNERS, moveCorner, moveRect, type Corner, type CropRect, type Size } from '../geometry';

/** The overlay extends half a handle beyond the image, since Android ignores touches outside it. */
export const HANDLE_SIZE = 48;
const IMAGE_OFFSET = HANDLE_SIZE / 2;
const ACCESSIBILITY_STEP = 0.05;

type OverlayProps = { rect: SharedValue<CropRect>; imageSize: Size };

/** Dims what the crop removes. Drag a corner to resize the selection, or its inside to move it. */
export function CropOverlay({ rect, imageSize }: OverlayProps) {
  const { width, height } = imageSize;
  const maskStyle = useAnimatedStyle(() => ({
    borderLeftWidth: rect.get().left * width,
    borderTopWidth: rect.get().top * height,
    borderRightWidth: (1 - rect.get().right) * width,
    borderBottomWidth: (1 - rect.get().bottom) * height,
  }));
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    rect.set(moveRect(rect.get(), changeX / width, changeY / height));
  });

  return (
    <View style={{ width: width + HANDLE_SIZE, height: height + HANDLE_SIZE }}>
      <Animated.View style={[styles.mask, maskStyle]}>
        <GestureDetector gesture={pan}>
          <View collapsable={false} style={styles.selection}>
            <View style={[styles.gridLines, styles.gridColumn]} />
            <View style={[styles.gridLines, styles.gridRow]} />
          </View>
        </GestureDetector>
      </Animated.View>
      {CORNERS.map((corner) => (
        <CornerHandle key={corner.name} corner={corner} rect={rect} imageSize={imageSize} />
      ))}
    </View>
  );
}

function CornerHandle({ corner, rect, imageSize }: OverlayProps & { corner: Corner }) {
  const { t } = useTranslation();
  const { width, height } = imageSize;
  const positionStyle = useAnimatedStyle(() => ({
    left: rect.get()[corner.xEdge] * width,
    top: rect.get()[corner.yEdge] * height,
  }));
  const pan = Gesture.Pan()
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      rect.set(moveCorner(rect.get(), corner, changeX / width, changeY / height));
    });

  function moveOutward(step: number) {
    const deltaX = corner.xEdge === 'left' ? -step : step;
    const deltaY = corner.yEdge === 'top' ? -step : step;
    rect.set(moveCorner(rect.get(), corner, deltaX, deltaY));
  }

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        accessibilityRole="adjustable"
        aria-label={t(`payments.crop.corners.${corner.name}`)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          moveOutward(actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP)
        }
        style={[styles.handle, positionStyle]}
      >
        <View style={styles.knob} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  mask: { flex: 1, margin: IMAGE_OFFSET, borderColor: fixedColors.scrim },
  selection: { flex: 1, borderWidth: 2, borderColor: fixedColors.primary },
  gridLines: { position: 'absolute', opacity: 0.35, borderColor: fixedColors.primary },
  gridColumn: {
    left: '33%',
    width: '34%',
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  gridRow: { top: '33%', width: '100%', height: '34%', borderTopWidth: 1, borderBottomWidth: 1 },
  handle: { position: 'absolute', width: HANDLE_SIZE, height: HANDLE_SIZE, padding: 12 },
  knob: {
    flex: 1,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: fixedColors.onPrimary,
    backgroundColor: fixedColors.primary,
    boxShadow: shadows.control,
  },
});
