import { StatusBar } from 'expo-status-bar';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton, Row, Screen, useBottomInset } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { spacing, ThemeOverride } from '../../../theme';
import { ProofImage } from '../proof';
import { useZoom } from './useZoom';

const ZOOM_STEP = 2;

export function ProofViewerScreen({ route }: ScreenProps<'ProofViewer'>) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const { gesture, contentStyle, onLayout, zoomAtCenter } = useZoom();

  return (
    <ThemeOverride value="dark">
      <StatusBar style="light" />
      <Screen title={t('reviews.viewer.title')} leading="close" isScrollable={false}>
        <GestureDetector gesture={gesture}>
          <View onLayout={onLayout} style={styles.viewport}>
            <Animated.View testID="zoomed-proof" style={[styles.content, contentStyle]}>
              <ProofImage proofId={route.params.proofId} style={styles.content} />
            </Animated.View>
          </View>
        </GestureDetector>
        <Row justify="center" gap="lg" style={{ paddingTop: spacing.md, paddingBottom }}>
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
      </Screen>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
