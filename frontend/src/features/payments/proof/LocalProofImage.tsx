import { Touchable, useSheet } from '../../../components';
import { useTranslation } from '../../../i18n';
import { createStyles, radius } from '../../../theme';
import { FittedImage } from './FittedImage';
import { ImageModal } from './ImageModal';
import { ZoomView } from './viewer/ZoomView';

const HEIGHT_RATIO = 1.3;

/** The whole of an image on this device, as a thumbnail that opens full screen. */
export function LocalProofImage({ uri, width }: { uri: string; width: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const viewer = useSheet();

  return (
    <>
      <Touchable
        aria-label={t('payments.image.open')}
        onPress={viewer.open}
        style={[styles.frame, { width, height: width * HEIGHT_RATIO }]}
      >
        <FittedImage source={{ uri }} cachePolicy="none" />
      </Touchable>
      {viewer.props.isVisible && (
        <ImageModal title={t('payments.image.label')} onClose={viewer.close}>
          <ZoomView>
            <FittedImage source={{ uri }} cachePolicy="none" allowDownscaling={false} />
          </ZoomView>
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
}));
