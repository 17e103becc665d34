import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { createStyles, radius, sizes } from '../../../theme';
import { useRemoteProof } from './useRemoteProof';

const HEIGHT_RATIO = 1.2;

export function ProofThumbnail({ proofId, width = 36 }: { proofId: string; width?: number }) {
  const styles = useStyles();
  const { imageProps, hasFailed } = useRemoteProof(proofId, 'thumbnail');
  return (
    <View aria-hidden style={[styles.frame, { width, height: width * HEIGHT_RATIO }]}>
      {hasFailed ? (
        <Icon icon={ImageOff} color="textMuted" size={18} />
      ) : (
        <Image {...imageProps} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

/** Opens the proof in the viewer. `label` is the accessible name. */
export function ProofThumbnailButton({ proofId, label }: { proofId: string; label: string }) {
  const navigation = useAppNavigation();
  return (
    <Touchable aria-label={label} onPress={() => navigation.navigate('ProofViewer', { proofId })}>
      <ProofThumbnail proofId={proofId} width={sizes.touchTarget} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.neutralTint,
  },
}));
