import PartyPopper from 'lucide-react-native/icons/party-popper';
import Share2 from 'lucide-react-native/icons/share-2';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, Button, Column, IconTile, ListGroup, ListRow, Screen } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { spacing } from '../../theme';
import { PayoutCelebration } from './payout/PayoutCelebration';
import { PayoutUnavailable } from './payout/PayoutUnavailable';
import { useRoundWithCommitteeQuery } from './queries';
import { getNextRound } from './selectors';
import { useShareRoundSummary } from './useShareRoundSummary';

export function PayoutSuccessScreen({ route, navigation }: ScreenProps<'PayoutSuccess'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const insets = useSafeAreaInsets();
  const shareRoundSummary = useShareRoundSummary();
  const { committeeId, roundId } = route.params;
  const query = useRoundWithCommitteeQuery(committeeId, roundId);
  const { data } = query;
  if (data?.round.payoutStatus !== 'paid') return <PayoutUnavailable query={query} />;

  const nextRound = getNextRound(data);
  const footer = (
    <>
      <Button
        label={t('common.done')}
        onPress={() => navigation.popTo('Committee', { committeeId, screen: 'Rounds' })}
      />
      <Button
        label={t('rounds.success.share')}
        icon={Share2}
        variant="secondary"
        onPress={() => shareRoundSummary(data)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Column
        gap="xl"
        justify="center"
        style={{ flexGrow: 1, paddingTop: insets.top + spacing.lg }}
      >
        <PayoutCelebration {...data} />
        <ListGroup>
          {nextRound ? (
            <ListRow
              leading={<Avatar name={nextRound.recipientName} size={44} />}
              overline={t('rounds.success.nextRound', { number: nextRound.number })}
              title={t('committees.rounds.turn', { name: nextRound.recipientName })}
              subtitle={t('payments.dueOn', { date: formatDate(nextRound.dueDate) })}
              onPress={() => navigation.replace('Round', { committeeId, roundId: nextRound.id })}
            />
          ) : (
            <ListRow
              leading={<IconTile icon={PartyPopper} tone="warning" isRound />}
              overline={t('rounds.success.completed')}
              title={t('rounds.success.completedMessage')}
              onPress={() => navigation.navigate('Ledger', { committeeId })}
            />
          )}
        </ListGroup>
      </Column>
    </Screen>
  );
}
