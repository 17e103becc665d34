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

/** The main action is cash for whoever may record it, and a proof for anyone else. */
export function ContributionActions({ contribution, onRecordCash }: ContributionActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: contributionId, committeeId, roundId, actions } = contribution;
  const params = { committeeId, roundId, contributionId };
  const canRecordCash = actions.includes('record_cash');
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
          label={t('payments.addProof')}
          icon={Camera}
          variant={canRecordCash ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('SubmitProof', params)}
          style={style}
        />
      )}
      {canRecordCash && (
        <Button
          label={t('reviews.cash.action')}
          icon={Banknote}
          onPress={onRecordCash}
          style={style}
        />
      )}
    </Row>
  );
}
