import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { Membership } from '../../../api';
import { useTranslation } from '../../../i18n';
import { createStyles, useTheme } from '../../../theme';
import { CELL_APPEARANCE, getStateLabelKey } from '../cellAppearance';
import type { CellView } from '../ledgerView';
import { COLUMN_WIDTH, directionStyles } from './layout';

interface GridCellProps extends CellView {
  membership: Membership;
  onPress: (roundId: string, membershipId: string) => void;
}

/** Hundreds are mounted at once, so this uses Pressable and not the animated Touchable. */
export const GridCell = memo(function GridCell({
  membership,
  round,
  state,
  isPayoutRound,
  onPress,
}: GridCellProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, isRTL } = useTranslation();
  const { tone, icon: StateIcon } = CELL_APPEARANCE[state];

  return (
    <Pressable
      role="button"
      aria-label={t(isPayoutRound ? 'ledger.payoutCell' : 'ledger.cell', {
        name: membership.displayName,
        number: round.number,
        state: t(getStateLabelKey(state)),
      })}
      onPress={() => onPress(round.id, membership.id)}
      style={({ pressed }) => [
        styles.cell,
        isRTL && directionStyles.mirrored,
        pressed && styles.pressed,
      ]}
    >
      <View
        style={[
          styles.tile,
          { backgroundColor: colors[`${tone}Tint`] },
          isPayoutRound && styles.payoutRound,
        ]}
      >
        {StateIcon && <StateIcon size={17} strokeWidth={2.2} color={colors[tone]} />}
      </View>
    </Pressable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  cell: { width: COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.5 },
  tile: { width: 37, height: 35, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  payoutRound: { borderWidth: 2, borderColor: colors.gold },
}));
