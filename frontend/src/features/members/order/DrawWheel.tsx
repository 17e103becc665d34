import Shuffle from 'lucide-react-native/icons/shuffle';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { Avatar, HeroCard, Icon, playHaptic, Text, useAnimatedNumber } from '../../../components';
import { useTranslation } from '../../../i18n';
import { createStyles, radius, spacing } from '../../../theme';
import type { Draw } from './useDraw';

const ORBIT_RADIUS = 92;
const AVATAR_SIZE = 44;
const MARKER_SIZE = 60;
const CENTER_SIZE = 108;
const MAX_AVATAR_COUNT = 8;
const STEP_INTERVAL_MS = 110;

/** Counts up, with a haptic for each step, while `isRunning`. */
function useStepCount(isRunning: boolean): number {
  const [stepCount, setStepCount] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      playHaptic('selection');
      setStepCount((count) => count + 1);
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return stepCount;
}

/** The entrants' avatars circle past a gold marker, and stop with the first drawn under it. */
export function DrawWheel({ phase, entrants }: Pick<Draw, 'phase' | 'entrants'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const isRotating = phase === 'drawing' && !isMotionReduced;
  const stepCount = useStepCount(isRotating);
  const winner = phase === 'drawn' ? entrants[0] : undefined;

  // Slot order does not depend on the result, so the avatars keep their positions when it arrives.
  const members = [...entrants]
    .sort((first, second) => (first.slotNumber ?? 0) - (second.slotNumber ?? 0))
    .slice(0, MAX_AVATAR_COUNT);
  if (winner && !members.includes(winner)) members[0] = winner;
  const revolutionStart = Math.ceil(stepCount / members.length) * members.length;
  const position = useAnimatedNumber(
    winner ? revolutionStart + members.indexOf(winner) : stepCount,
  );

  return (
    <View aria-hidden style={styles.wheel}>
      <View style={styles.orbit} />
      <HeroCard style={styles.center}>
        {winner && (
          <>
            <Text variant="label" maxFontSizeMultiplier={1}>
              {t('members.detail.turn')}
            </Text>
            <Text variant="display" maxFontSizeMultiplier={1}>
              {winner.payoutRound}
            </Text>
          </>
        )}
        {isRotating && (
          <Text variant="captionStrong" align="center" numberOfLines={2} maxFontSizeMultiplier={1}>
            {members[stepCount % members.length]?.displayName}
          </Text>
        )}
        {!winner && !isRotating && <Icon icon={Shuffle} size={36} />}
      </HeroCard>
      <View style={[styles.marker, phase !== 'ready' && styles.activeMarker]} />
      {members.map(({ id, displayName }, index) => (
        <OrbitingAvatar
          key={id}
          name={displayName}
          index={index}
          count={members.length}
          position={position}
        />
      ))}
    </View>
  );
}

interface OrbitingAvatarProps {
  name: string;
  index: number;
  count: number;
  /** The index that is at the top of the orbit. */
  position: SharedValue<number>;
}

function OrbitingAvatar({ name, index, count, position }: OrbitingAvatarProps) {
  const styles = useStyles();
  const orbitStyle = useAnimatedStyle(() => {
    const angle = ((index - position.get()) / count) * 2 * Math.PI;
    return {
      transform: [
        { translateX: ORBIT_RADIUS * Math.sin(angle) },
        { translateY: -ORBIT_RADIUS * Math.cos(angle) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.avatar, orbitStyle]}>
      <Avatar name={name} size={AVATAR_SIZE} />
    </Animated.View>
  );
}

const getCircleStyle = (size: number) =>
  ({ position: 'absolute', width: size, height: size, borderRadius: radius.pill }) as const;

const useStyles = createStyles(({ colors }) => ({
  wheel: { height: 2 * ORBIT_RADIUS + MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  orbit: {
    ...getCircleStyle(2 * ORBIT_RADIUS),
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.brandOutline,
  },
  center: {
    ...getCircleStyle(CENTER_SIZE),
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    padding: spacing.sm,
    overflow: 'hidden',
  },
  marker: {
    ...getCircleStyle(MARKER_SIZE),
    top: 0,
    borderWidth: 4,
    borderColor: colors.brandSoft,
    backgroundColor: colors.surface,
  },
  activeMarker: { borderColor: colors.logoGold },
  avatar: getCircleStyle(AVATAR_SIZE),
}));
