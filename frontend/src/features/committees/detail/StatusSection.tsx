import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PartyPopper from 'lucide-react-native/icons/party-popper';

import type { CommitteeDetail } from '../../../api';
import { Notice } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { getDueDate } from '../schedule';
import { getCurrentRound, getOwnPayoutRounds } from '../selectors';
import { TermsSummary } from '../TermsSummary';
import { CurrentRoundCard } from './CurrentRoundCard';
import { DraftChecklist } from './DraftChecklist';

type Props = { committee: CommitteeDetail };

/** What the committee needs now: its current round, the draft's checklist or a notice. */
export function StatusSection({ committee }: Props) {
  const currentRound = getCurrentRound(committee);
  if (currentRound) return <CurrentRoundCard round={currentRound} />;
  if (committee.actions.includes('start')) return <DraftChecklist committee={committee} />;

  return (
    <>
      <StatusNotice committee={committee} />
      {committee.rounds.length === 0 && <TermsSummary terms={committee} />}
    </>
  );
}

function StatusNotice({ committee }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { status, slotCount, potMinor, currency, rounds } = committee;

  if (status === 'completed') {
    const message = t('committees.completed.message', {
      count: slotCount,
      amount: formatMoney(potMinor * slotCount, currency),
    });
    return (
      <Notice
        tone="success"
        icon={PartyPopper}
        title={t('committees.completed.title')}
        message={message}
      />
    );
  }

  if (status === 'cancelled') {
    const message = t(
      rounds.length > 0 ? 'committees.cancelled.message' : 'committees.cancelled.draftMessage',
    );
    return (
      <Notice tone="warning" icon={Ban} title={t('committees.cancelled.title')} message={message} />
    );
  }

  const number = Math.min(...getOwnPayoutRounds(committee), slotCount);
  const message = t('committees.draft.waitingMessage', {
    number,
    date: formatDate(getDueDate(committee, number), 'long'),
  });
  return <Notice icon={Hourglass} title={t('committees.draft.waitingTitle')} message={message} />;
}
