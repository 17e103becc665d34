import HandCoins from 'lucide-react-native/icons/hand-coins';

import type { CommitteeDetail } from '../../../api';
import { IconTile, ListGroup, ListRow } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';

/** The user's payouts, recorded in the app, that still await "Received" or "Not received". */
export function AcknowledgementList({ committee }: { committee: CommitteeDetail }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { navigate } = useAppNavigation();
  const rounds = committee.rounds.filter(
    ({ actions, acknowledgement, onboarded }) =>
      actions.includes('acknowledge') && !acknowledgement && !onboarded,
  );
  // A sole admin has recorded every payout, so there is nothing to ask.
  const adminCount = committee.memberships.filter(({ role }) => role === 'admin').length;
  if (rounds.length === 0 || (committee.role === 'admin' && adminCount === 1)) return null;

  return (
    <ListGroup>
      {rounds.map(({ id, number, handoverMinor }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={HandCoins} tone="warning" />}
          title={t('committees.rounds.acknowledge')}
          subtitle={`${t('common.round', { number })} · ${formatMoney(handoverMinor, committee.currency)}`}
          onPress={() => navigate('Round', { committeeId: committee.id, roundId: id })}
        />
      ))}
    </ListGroup>
  );
}
