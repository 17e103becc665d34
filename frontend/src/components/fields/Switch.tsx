import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTranslation } from '../../i18n';
import { createStyles, radius, shadows, sizes, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { playHaptic } from '../feedback/haptics';
import { useAnimatedNumber } from '../graphics/useAnimatedNumber';
import { ControlLabel, type ControlLabelProps } from './ControlLabel';
import type { ControlProps } from './Field';

type SwitchProps = ControlLabelProps & ControlProps<boolean>;

const THUMB_TRAVEL = 20;

/** `label` is the accessible name. `children` precede the track inside the touch target. */
export function Switch({
  label,
  description,
  value,
  onChange,
  disabled,
  children,
}: PropsWithChildren<SwitchProps>) {
  const styles = useStyles();
  const { isRTL } = useTranslation();
  const thumbOffset = useAnimatedNumber(value ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbOffset.get() * (isRTL ? -1 : 1) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      style={styles.row}
    >
      {children}
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

/** A switch with a visible label. The whole row is the touch target. */
export function SwitchRow({ leading, ...props }: SwitchProps & { leading?: ReactNode }) {
  return (
    <Switch {...props}>
      {leading}
      <ControlLabel label={props.label} description={props.description} />
    </Switch>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 11,
  },
  track: {
    width: 50,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
    boxShadow: shadows.control,
  },
}));
