import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { EmptyState, QueryView, Screen, SkeletonList } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import type { useRoundWithCommitteeQuery } from '../queries';

/** A payout screen while its round is loading, or is not in the state that the screen needs. */
export function PayoutUnavailable({
  query,
}: {
  query: ReturnType<typeof useRoundWithCommitteeQuery>;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen title={t('rounds.payout.label')} leading="close" onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonList hasHero rowCount={2} />}>
        {({ round }) => {
          const isPaid = round.payoutStatus === 'paid';
          const kind = isPaid ? 'paid' : 'unavailable';
          return (
            <EmptyState
              icon={isPaid ? Check : Hourglass}
              tone={isPaid ? 'success' : 'warning'}
              title={t(`rounds.payout.${kind}Title`)}
              message={t(`rounds.payout.${kind}Message`, { name: round.recipientName })}
              action={{
                label: t('rounds.payout.viewRound'),
                onPress: () =>
                  navigation.popTo('Round', { committeeId: round.committeeId, roundId: round.id }),
              }}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
