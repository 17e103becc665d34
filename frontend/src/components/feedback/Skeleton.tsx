import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '../../i18n';
import { radius, useTheme } from '../../theme';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

const PULSE_DURATION_MS = 800;

export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.small,
}: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.progressTrack }, pulseStyle]}
    />
  );
}

/** The loading state of a screen: an optional hero above rows with an avatar and two lines. */
export function SkeletonList({ rowCount = 4, hasHero }: { rowCount?: number; hasHero?: boolean }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-busy aria-label={t('components.loading')}>
      {hasHero && <Skeleton height={160} borderRadius={radius.hero} />}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={44} height={44} borderRadius={radius.pill} />
            <Column fill gap="sm">
              <Skeleton width="55%" />
              <Skeleton width="80%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
