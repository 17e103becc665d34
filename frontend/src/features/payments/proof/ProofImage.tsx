import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator } from 'react-native';

import { Button, Column, Icon, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { fixedColors } from '../../../theme';
import { FittedImage } from './FittedImage';
import { useRemoteProof } from './useRemoteProof';

/** A whole proof from the server. It fills its parent, whose background must be dark. */
export function ProofImage({ proofId }: { proofId: string }) {
  const { t } = useTranslation();
  const { imageProps, isLoaded, hasFailed, retryLoad } = useRemoteProof(proofId);

  if (hasFailed) {
    return (
      <Column fill gap="sm" align="center" justify="center">
        <Icon icon={ImageOff} color="onPrimary" size={28} />
        <Text variant="caption" color="onPrimary" align="center">
          {t('payments.image.loadFailed')}
        </Text>
        <Button
          label={t('common.retry')}
          icon={RotateCw}
          variant="inverse"
          size="small"
          onPress={retryLoad}
        />
      </Column>
    );
  }

  return (
    <Column fill justify="center">
      {!isLoaded && (
        <ActivityIndicator aria-label={t('components.loading')} color={fixedColors.onPrimary} />
      )}
      {/* Zooming needs all the pixels. */}
      <FittedImage {...imageProps} accessible allowDownscaling={false} />
    </Column>
  );
}
