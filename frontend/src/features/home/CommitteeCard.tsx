import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CommitteeSummary } from '../../api';
import { Card, Column, RoleBadge, RoundRing, Row, Text, useIsCompact } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { spacing } from '../../theme';
import { CommitteeCardFooter, type CommitteeCardFooterProps } from './CommitteeCardFooter';

export const CommitteeCard = memo(function CommitteeCard(props: CommitteeCardFooterProps) {
  const { committee } = props;
  const { name, status, role, currentRound, slotCount, nextDueDate } = committee;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const roleBadge = <RoleBadge role={role} />;
  const openCommittee = () => navigation.navigate('Committee', { committeeId: committee.id });
  const progress = t(`home.card.progress.${currentRound === 0 ? 'draft' : status}`, {
    number: currentRound,
    total: slotCount,
    date: nextDueDate && formatDate(nextDueDate),
  });

  // The whole card responds to touch. Its header is the button for screen readers, which cannot
  // reach the footer's links inside another button.
  return (
    <Card
      role="group"
      accessible={false}
      tabIndex={-1}
      testID="committee-card"
      onPress={openCommittee}
      style={styles.card}
    >
      <View
        accessible
        role="button"
        aria-label={[name, t(`common.role.${role}`), progress].join(t('common.listSeparator'))}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={openCommittee}
        style={styles.header}
      >
        <CommitteeRing committee={committee} />
        <Column fill gap="xxs">
          <Row justify="space-between">
            <Text variant="subheading">{name}</Text>
            {!isCompact && roleBadge}
          </Row>
          <Text variant="caption" color="textMuted">
            {progress}
          </Text>
        </Column>
      </View>
      <CommitteeCardFooter {...props}>{isCompact && roleBadge}</CommitteeCardFooter>
    </Card>
  );
});

function CommitteeRing({ committee }: { committee: CommitteeSummary }) {
  const { status, currentRound, slotCount, ownPayoutRounds } = committee;
  return (
    <RoundRing
      size={54}
      roundCount={slotCount}
      currentRound={status === 'active' ? currentRound : undefined}
      paidCount={status === 'completed' ? slotCount : currentRound - 1}
      ownRounds={ownPayoutRounds}
    >
      <Text weight="bold" fontSize={currentRound > 9 ? 11 : 12} maxFontSizeMultiplier={1}>
        {currentRound}/{slotCount}
      </Text>
    </RoundRing>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
