import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Button, Column, Row, Text } from '../../../../components';
import { useTranslation } from '../../../../i18n';
import type { PickedImage } from '../../../../services';
import { fixedColors, spacing } from '../../../../theme';
import { fitSize, NO_EDIT, rotateRect, rotateSize, type ImageEdit, type Size } from '../geometry';
import { ImageModal } from '../ImageModal';
import { CropOverlay, HANDLE_SIZE } from './CropOverlay';

interface CropModalProps {
  /** The image before any edit. */
  image: PickedImage;
  initialEdit: ImageEdit;
  isBusy: boolean;
  onConfirm: (edit: ImageEdit) => void;
  onClose: () => void;
}

export function CropModal({ image, initialEdit, isBusy, onConfirm, onClose }: CropModalProps) {
  const { t } = useTranslation();
  const rect = useSharedValue(initialEdit.crop);
  const [rotation, setRotation] = useState(initialEdit.rotation);
  const [bounds, setBounds] = useState<Size>();
  const displaySize = bounds && fitSize(rotateSize(image, rotation), bounds);

  function setEdit(edit: ImageEdit) {
    setRotation(edit.rotation);
    rect.set(edit.crop);
  }

  return (
    <ImageModal title={t('payments.crop.title')} onClose={onClose}>
      <View
        testID="crop-canvas"
        onLayout={({ nativeEvent: { layout } }) =>
          setBounds({ width: layout.width - HANDLE_SIZE, height: layout.height - HANDLE_SIZE })
        }
        // Crop coordinates run from the left in either language.
        style={[styles.canvas, { direction: 'ltr' }]}
      >
        {displaySize && (
          <>
            <View style={styles.layer}>
              <Image
                source={{ uri: image.uri }}
                cachePolicy="none"
                style={[
                  styles.image,
                  rotateSize(displaySize, rotation),
                  { transform: [{ rotate: `${rotation}deg` }] },
                ]}
              />
            </View>
            <View style={styles.layer}>
              <CropOverlay rect={rect} imageSize={displaySize} />
            </View>
          </>
        )}
      </View>
      <Column gap="sm" style={styles.controls}>
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
          {t('payments.crop.hint')}
        </Text>
        <Row wrap justify="center">
          <Button
            label={t('payments.crop.rotate')}
            icon={RotateCwSquare}
            variant="secondary"
            size="small"
            onPress={() =>
              setEdit({ rotation: (rotation + 90) % 360, crop: rotateRect(rect.get(), 90) })
            }
          />
          <Button
            label={t('payments.crop.reset')}
            icon={Undo2}
            variant="secondary"
            size="small"
            onPress={() => setEdit(NO_EDIT)}
          />
        </Row>
        <Button
          label={t('common.done')}
          icon={Check}
          isBusy={isBusy}
          onPress={() => onConfirm({ rotation, crop: rect.get() })}
        />
      </Column>
    </ImageModal>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the handles away from the system's back gesture at the screen's edges.
  canvas: { flex: 1, marginHorizontal: spacing.lg },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  image: { backgroundColor: fixedColors.onPrimary },
  controls: { paddingHorizontal: spacing.lg },
});
