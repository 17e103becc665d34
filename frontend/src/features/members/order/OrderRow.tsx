import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Pin from 'lucide-react-native/icons/pin';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import {
  Avatar,
  Column,
  Icon,
  IconButton,
  Text,
  Touchable,
  useAnimatedNumber,
  useIsCompact,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { createStyles, radius, shadows, sizes, spacing } from '../../../theme';
import { getDueDate } from '../../committees/schedule';
import { TurnNumber } from '../../committees/TurnNumber';
import type { MemberProps } from '../types';
import { useMemberLabel } from '../useMemberLabel';

interface OrderRowProps extends MemberProps {
  isPinned: boolean;
  isDragging: boolean;
  onDrag: () => void;
  onPress: () => void;
  onMoveBy: (offset: number) => void;
  onTogglePin: () => void;
}

export function OrderRow({
  committee,
  membership,
  isPinned,
  isDragging,
  onDrag,
  onPress,
  onMoveBy,
  onTogglePin,
}: OrderRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const isCompact = useIsCompact();
  const isMotionReduced = useReducedMotion();
  const label = useMemberLabel(membership);
  const { displayName: name, payoutRound = 1 } = membership;
  const payout = t('members.order.payout', {
    amount: formatMoney(committee.potMinor, committee.currency),
    date: formatDate(getDueDate(committee, payoutRound)),
  });

  const dragProgress = useAnimatedNumber(isDragging && !isMotionReduced ? 1 : 0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + 0.03 * dragProgress.get() }, { rotate: `${-dragProgress.get()}deg` }],
  }));

  return (
    <Animated.View style={[styles.card, isDragging && styles.dragging, dragStyle]}>
      <Touchable
        aria-label={t('members.order.rowLabel', { name, payoutRound })}
        accessibilityHint={payout}
        accessibilityActions={[
          { name: 'moveUp', label: t('members.order.moveUp') },
          { name: 'moveDown', label: t('members.order.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMoveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={onPress}
        onLongPress={onDrag}
        style={styles.content}
      >
        <TurnNumber number={payoutRound} />
        {!isCompact && <Avatar name={name} />}
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="textMuted">
            {payout}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon={Pin}
        label={t('members.order.pin', { name })}
        role="switch"
        aria-checked={isPinned}
        variant={isPinned ? 'filled' : 'plain'}
        color={isPinned ? undefined : 'placeholder'}
        onPress={onTogglePin}
      />
      {/* Assistive technology reorders through the row's actions instead of this handle. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="drag-handle"
        onPressIn={onDrag}
        style={styles.handle}
      >
        <Icon icon={GripVertical} color="placeholder" />
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dragging: { borderColor: colors.primary, boxShadow: shadows.hero },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 13,
    paddingStart: spacing.sm,
  },
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
