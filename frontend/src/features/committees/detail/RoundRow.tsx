import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';

import type { Round } from '../../../api';
import { Avatar, Badge, ListRow, type BadgeProps } from '../../../components';
import { useFormatters, useTranslation, type Translator } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';

type Props = { round: Round; isOwnTurn: boolean };

/** Returns the most urgent fact about the round. */
function getBadge({ round, isOwnTurn }: Props, t: Translator): BadgeProps | undefined {
  const { pendingReviewCount, overdueCount } = round;
  if (round.acknowledgement === 'not_received')
    return { label: t('committees.rounds.notReceived'), tone: 'danger', icon: TriangleAlert };
  if (pendingReviewCount > 0)
    return {
      label: t('committees.rounds.toReview', { count: pendingReviewCount }),
      tone: 'info',
      icon: Hourglass,
    };
  if (overdueCount > 0)
    return {
      label: t('committees.rounds.overdue', { count: overdueCount }),
      tone: 'danger',
      icon: TriangleAlert,
    };
  if (round.payoutStatus === 'paid')
    return { label: t('committees.rounds.paid'), tone: 'success', icon: Check };
  if (isOwnTurn) return { label: t('committees.rounds.ownTurn'), tone: 'warning', icon: Sparkles };
  return undefined;
}

export const RoundRow = memo(function RoundRow(props: Props) {
  const { round } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { navigate } = useAppNavigation();
  const badge = getBadge(props, t);
  const values = { number: round.number, date: formatDate(round.paidOutAt ?? round.dueDate) };

  return (
    <ListRow
      leading={<Avatar name={round.recipientName} />}
      title={round.recipientName}
      titleAccessory={badge && <Badge {...badge} />}
      subtitle={t(
        round.onboarded ? 'committees.rounds.onboardedRow' : 'committees.rounds.row',
        values,
      )}
      onPress={() => navigate('Round', { committeeId: round.committeeId, roundId: round.id })}
    />
  );
});
