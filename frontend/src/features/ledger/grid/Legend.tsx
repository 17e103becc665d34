import { View } from 'react-native';

import { Column, Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { createStyles, radius, spacing } from '../../../theme';
import { LEGEND_STATES } from '../cellAppearance';
import { CellStateBadge } from '../CellStateBadge';

export function Legend() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.legend}>
      <Row wrap style={styles.badges}>
        {LEGEND_STATES.map((state) => (
          <CellStateBadge key={state} state={state} />
        ))}
        <View style={styles.payoutRound}>
          <Text variant="smallStrong">{t('ledger.theirTurn')}</Text>
        </View>
      </Row>
      <Text variant="small" color="textMuted">
        {t('ledger.hint')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  legend: { paddingTop: spacing.md },
  badges: { gap: 6 },
  payoutRound: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: colors.surface,
  },
}));
