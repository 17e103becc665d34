import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTranslation } from '../../../i18n';
import { fixedColors } from '../../../theme';
import type { Size } from './geometry';

/** A whole proof, fitted into its parent. White under it keeps a transparent receipt legible. */
export function FittedImage({ onLoad, ...imageProps }: ImageProps) {
  const { t } = useTranslation();
  const [size, setSize] = useState<Size>();

  return (
    <>
      {size && (
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={`0 0 ${size.width} ${size.height}`}
          style={StyleSheet.absoluteFill}
        >
          <Rect width={size.width} height={size.height} fill={fixedColors.onPrimary} />
        </Svg>
      )}
      <Image
        {...imageProps}
        accessibilityLabel={t('payments.image.label')}
        contentFit="contain"
        onLoad={(event) => {
          setSize(event.source);
          onLoad?.(event);
        }}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
