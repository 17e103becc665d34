import Banknote from 'lucide-react-native/icons/banknote';
import Camera from 'lucide-react-native/icons/camera';

import type { ContributionSummary } from '../../../api';
import { Button, Row } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';

interface ContributionActionsProps {
  contribution: ContributionSummary;
  onRecordCash: () => void;
}

/** The main action is a proof for the caller's own slot, and cash for anyone else's. */
export function ContributionActions({ contribution, onRecordCash }: ContributionActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: contributionId, committeeId, roundId, actions, isOwn } = contribution;
  const params = { committeeId, roundId, contributionId };
  const style = { flexGrow: 1 };

  if (actions.includes('review')) {
    return (
      <Button
        label={t('reviews.title')}
        onPress={() => navigation.navigate('ReviewProof', params)}
      />
    );
  }

  return (
    <Row wrap>
      {actions.includes('submit') && (
        <Button
          label={t('rounds.addProof')}
          icon={Camera}
          variant={isOwn ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('SubmitProof', params)}
          style={style}
        />
      )}
      {actions.includes('record_cash') && (
        <Button
          label={t('reviews.cash.action')}
          icon={Banknote}
          variant={isOwn ? 'secondary' : 'primary'}
          onPress={onRecordCash}
          style={style}
        />
      )}
    </Row>
  );
}
