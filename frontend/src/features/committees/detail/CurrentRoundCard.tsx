import { StyleSheet } from 'react-native';

import type { Round } from '../../../api';
import { Avatar, Card, Chevron, Column, Row, Text, useIsCompact } from '../../../components';
import { useTranslation, type Translator } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import type { ColorName } from '../../../theme';

function getPrompt(round: Round, t: Translator): { label: string; color: ColorName } | undefined {
  const { pendingReviewCount, overdueCount } = round;
  if (round.actions.includes('record_payout'))
    return { label: t('committees.rounds.payOut'), color: 'success' };
  if (pendingReviewCount > 0)
    return {
      label: t('committees.rounds.toReview', { count: pendingReviewCount }),
      color: 'brand',
    };
  if (overdueCount > 0)
    return { label: t('committees.rounds.overdue', { count: overdueCount }), color: 'danger' };
  return undefined;
}

export function CurrentRoundCard({ round }: { round: Round }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isCompact = useIsCompact();
  const prompt = getPrompt(round, t);
  const promptText = prompt && (
    <Text variant="captionStrong" color={prompt.color}>
      {prompt.label}
    </Text>
  );

  return (
    <Card
      isHighlighted
      style={styles.card}
      onPress={() => navigate('Round', { committeeId: round.committeeId, roundId: round.id })}
    >
      <Avatar name={round.recipientName} size={44} />
      <Column fill gap="xxs">
        <Text variant="label" color="brand">
          {t('committees.rounds.current', { number: round.number })}
        </Text>
        <Text variant="subheading">
          {t('committees.rounds.turn', { name: round.recipientName })}
        </Text>
        {isCompact && promptText}
      </Column>
      <Row gap="xxs">
        {!isCompact && promptText}
        <Chevron color={prompt?.color ?? 'brand'} size={16} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14 },
});
