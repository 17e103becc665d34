import { memo } from 'react';
import { Animated, View } from 'react-native';

import type { CommitteeDetail } from '../../../api';
import { Text } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { createStyles, radius, spacing } from '../../../theme';
import { getCurrentRound } from '../../committees/selectors';
import { formatColumnDate } from '../formatColumnDate';
import { COLUMN_WIDTH, directionStyles, MAX_FONT_SCALE } from './layout';

interface GridHeaderProps {
  committee: CommitteeDetail;
  nameWidth: number;
  /** The horizontal offset of the cells, which the round headers follow. */
  scrollX: Animated.Value;
}

export const GridHeader = memo(function GridHeader({
  committee,
  nameWidth,
  scrollX,
}: GridHeaderProps) {
  const styles = useStyles();
  const { t, isRTL } = useTranslation();
  const formatters = useFormatters();
  const mirrorStyle = isRTL && directionStyles.mirrored;
  const currentRound = getCurrentRound(committee);
  const dateFontSize = committee.frequency === 'monthly' ? 12 : 10;

  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={styles.header}>
        <View style={[styles.corner, { width: nameWidth }]}>
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('ledger.member')}
          </Text>
        </View>
        <View style={[directionStyles.viewport, mirrorStyle]}>
          <Animated.View
            style={[
              styles.rounds,
              {
                width: committee.rounds.length * COLUMN_WIDTH,
                transform: [{ translateX: Animated.multiply(scrollX, -1) }],
              },
            ]}
          >
            {committee.rounds.map((round) => {
              const color = round === currentRound ? 'brand' : 'textMuted';
              return (
                <View
                  key={round.id}
                  testID={`round-header-${round.number}`}
                  style={[styles.round, round === currentRound && styles.currentRound, mirrorStyle]}
                >
                  <Text
                    variant="smallStrong"
                    weight="bold"
                    color={color}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                  >
                    {round.number}
                  </Text>
                  <Text
                    fontSize={dateFontSize}
                    color={color}
                    align="center"
                    maxFontSizeMultiplier={1}
                  >
                    {formatColumnDate(round.dueDate, committee.frequency, formatters)}
                  </Text>
                </View>
              );
            })}
          </Animated.View>
        </View>
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    borderWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  corner: { justifyContent: 'center', paddingHorizontal: spacing.md },
  rounds: { flexDirection: 'row', paddingVertical: 6 },
  round: {
    width: COLUMN_WIDTH,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  currentRound: { backgroundColor: colors.brandTint },
}));
