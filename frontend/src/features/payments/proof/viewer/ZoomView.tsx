import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton, Row } from '../../../../components';
import { useTranslation } from '../../../../i18n';
import { spacing } from '../../../../theme';
import { useZoom } from './useZoom';

const ZOOM_STEP = 2;

/** Fills its parent with `children`, which zoom by gesture or by button. */
export function ZoomView({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { gesture, contentStyle, onLayout, zoomAtCenter } = useZoom();

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View onLayout={onLayout} style={styles.viewport}>
          <Animated.View testID="zoomed-proof" style={[styles.content, contentStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <Row justify="center" gap="lg" style={styles.controls}>
        <IconButton
          icon={ZoomOut}
          variant="overlay"
          label={t('reviews.viewer.zoomOut')}
          onPress={() => zoomAtCenter(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          variant="overlay"
          label={t('reviews.viewer.zoomIn')}
          onPress={() => zoomAtCenter(ZOOM_STEP)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  controls: { paddingTop: spacing.md },
});
