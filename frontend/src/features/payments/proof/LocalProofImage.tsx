import { Image } from 'expo-image';

import { Touchable, useSheet } from '../../../components';
import { useTranslation } from '../../../i18n';
import { createStyles, radius } from '../../../theme';
import { ImageModal } from './ImageModal';

const HEIGHT_RATIO = 1.3;

/** The whole of an image on this device, as a thumbnail that opens full screen. */
export function LocalProofImage({ uri, width }: { uri: string; width: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const viewer = useSheet();
  const image = (
    <Image
      source={{ uri }}
      accessibilityLabel={t('payments.image.label')}
      cachePolicy="none"
      contentFit="contain"
      style={styles.image}
    />
  );

  return (
    <>
      <Touchable
        aria-label={t('payments.image.open')}
        onPress={viewer.open}
        style={[styles.frame, { width, height: width * HEIGHT_RATIO }]}
      >
        {image}
      </Touchable>
      {viewer.props.isVisible && (
        <ImageModal title={t('payments.image.label')} onClose={viewer.close}>
          {image}
        </ImageModal>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.neutralTint,
  },
  image: { flex: 1 },
}));
