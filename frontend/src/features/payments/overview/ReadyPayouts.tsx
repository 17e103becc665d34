import HandCoins from 'lucide-react-native/icons/hand-coins';

import type { CommitteeSummary } from '../../../api';
import { IconTile, ListGroup, ListRow } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';

/** Leads on to the payout of each round whose last payment has been confirmed. */
export function ReadyPayouts({ committees }: { committees: CommitteeSummary[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const rows = committees.flatMap(
    ({ id: committeeId, readyRoundId: roundId, name, currentRound }) =>
      roundId ? (
        <ListRow
          key={roundId}
          leading={<IconTile icon={HandCoins} tone="success" />}
          title={t('committees.rounds.payOut')}
          subtitle={t('reviews.committeeRound', { committeeName: name, number: currentRound })}
          onPress={() => navigation.navigate('PayoutConfirm', { committeeId, roundId })}
        />
      ) : (
        []
      ),
  );
  return rows.length > 0 && <ListGroup>{rows}</ListGroup>;
}
