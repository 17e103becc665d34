import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useApiUrl } from '../../../api';
import { Button, Icon, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { createStyles, fixedColors, radius, spacing } from '../../../theme';
import { useSession } from '../../auth';

interface ProofImageProps extends Pick<ImageProps, 'onLoad'> {
  proofId: string;
  /** A thumbnail fills its frame. A full image is fitted into it, on a dark backdrop. */
  size?: 'thumbnail' | 'full';
  style?: StyleProp<ViewStyle>;
}

/** A proof from the server. It stays in the disk cache until the user signs out. */
export function ProofImage(props: ProofImageProps) {
  return <RemoteImage key={props.proofId} {...props} />;
}

function useProofSource(proofId: string, isThumbnail: boolean) {
  const { token } = useSession();
  const uri = `${useApiUrl()}/proofs/${proofId}${isThumbnail ? '?size=thumbnail' : ''}`;
  // With an explicit cacheKey, a renewed token still finds the cached image.
  return useMemo(
    () => ({ uri, cacheKey: uri, headers: { Authorization: `Bearer ${token}` } }),
    [uri, token],
  );
}

function RemoteImage({ proofId, size = 'full', style, onLoad }: ProofImageProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isThumbnail = size === 'thumbnail';
  const source = useProofSource(proofId, isThumbnail);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const frameStyle = [styles.frame, styles[size], style];

  if (status === 'failed') {
    return (
      <View style={frameStyle}>
        {isThumbnail ? (
          <Icon icon={ImageOff} color="textMuted" size={18} />
        ) : (
          <LoadFailure onRetry={() => setStatus('loading')} />
        )}
      </View>
    );
  }

  return (
    <View style={frameStyle}>
      {status === 'loading' && !isThumbnail && (
        <ActivityIndicator aria-label={t('components.loading')} color={fixedColors.onPrimary} />
      )}
      <Image
        source={source}
        accessible={!isThumbnail}
        accessibilityLabel={t('payments.image.label')}
        cachePolicy="memory-disk"
        contentFit={isThumbnail ? 'cover' : 'contain'}
        // A full image can be zoomed, which needs all its pixels.
        allowDownscaling={isThumbnail}
        onLoad={(event) => {
          setStatus('loaded');
          onLoad?.(event);
        }}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function LoadFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <Icon icon={ImageOff} color="onPrimary" size={28} />
      <Text variant="caption" color="onPrimary" align="center">
        {t('payments.image.loadFailed')}
      </Text>
      <Button
        label={t('common.retry')}
        icon={RotateCw}
        variant="inverse"
        size="small"
        onPress={onRetry}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, overflow: 'hidden' },
  thumbnail: {
    width: 36,
    height: 44,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.neutralTint,
  },
  full: { backgroundColor: colors.imageBackdrop },
}));
