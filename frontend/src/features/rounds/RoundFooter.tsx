import Banknote from 'lucide-react-native/icons/banknote';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Camera from 'lucide-react-native/icons/camera';
import HandCoins from 'lucide-react-native/icons/hand-coins';

import type { ContributionSummary } from '../../api';
import { Button } from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useShareReminder } from '../payments/sharing/useShareReminder';
import { AcknowledgementPrompt } from './AcknowledgementPrompt';
import type { MainAction } from './mainAction';
import type { RoundWithCommittee } from './queries';
import { getCollectableContributions, toContributionSummary } from './selectors';

interface RoundFooterProps extends RoundWithCommittee {
  action: MainAction;
  onRecordCash: (contribution: ContributionSummary) => void;
}

export function RoundFooter({ action, onRecordCash, ...data }: RoundFooterProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shareReminder = useShareReminder();
  const params = { committeeId: data.committee.id, roundId: data.round.id };

  switch (action.kind) {
    case 'record_payout':
      return (
        <Button
          label={t('rounds.payout.action')}
          icon={HandCoins}
          onPress={() => navigation.navigate('PayoutConfirm', params)}
        />
      );
    case 'review':
      return (
        <Button
          label={t('rounds.reviewProofs', { count: action.proofCount })}
          onPress={() => navigation.navigate('ReviewProof', params)}
        />
      );
    case 'submit': {
      const { id: contributionId, memberName: name } = action.contribution;
      const hasSeveralSlots = data.round.contributions.filter(({ isOwn }) => isOwn).length > 1;
      return (
        <Button
          label={hasSeveralSlots ? t('rounds.addProofFor', { name }) : t('payments.addProof')}
          icon={Camera}
          onPress={() => navigation.navigate('SubmitProof', { ...params, contributionId })}
        />
      );
    }
    case 'record_cash':
      return (
        <Button
          label={t('reviews.cash.ownAction')}
          icon={Banknote}
          onPress={() => onRecordCash(toContributionSummary(action.contribution, data))}
        />
      );
    case 'acknowledge':
      return <AcknowledgementPrompt {...data} />;
    case 'remind':
      return (
        <Button
          label={t('rounds.remind.main')}
          icon={BellRing}
          onPress={() => shareReminder(getCollectableContributions(data))}
        />
      );
  }
}
