import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState } from 'react';

import { useMutationSubmit } from '../../api/useMutationSubmit';
import {
  Button,
  ConfirmSheet,
  DateField,
  ErrorNotice,
  playHaptic,
  Screen,
  useDiscardGuard,
  useSheet,
} from '../../components';
import { getToday, useFormatters, useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import type { PickedImage } from '../../services';
import { ConnectionGate } from '../payments/components/ConnectionGate';
import { ProofPicker } from '../payments/proof';
import { PayoutBreakdown } from './payout/PayoutBreakdown';
import { PayoutUnavailable } from './payout/PayoutUnavailable';
import {
  useAcknowledgePayoutMutation,
  useRecordPayoutMutation,
  useRoundWithCommitteeQuery,
} from './queries';
import { getNextRound, isOwnPayout } from './selectors';

export function PayoutConfirmScreen({
  route: { params },
  navigation,
}: ScreenProps<'PayoutConfirm'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const query = useRoundWithCommitteeQuery(params.committeeId, params.roundId);
  const mutation = useRecordPayoutMutation(params.committeeId, params.roundId);
  const acknowledgeMutation = useAcknowledgePayoutMutation(params.committeeId, params.roundId);
  const submitPayout = useMutationSubmit(mutation);
  const confirmSheet = useSheet();
  const [paidOutAt, setPaidOutAt] = useState(getToday);
  const [image, setImage] = useState<PickedImage | null>(null);
  const { data } = query;

  const isBusy = mutation.isPending || mutation.isSuccess;
  // A live update can report the round as paid before this screen's own request returns.
  const isFormShown =
    data !== undefined && (isBusy || data.round.actions.includes('record_payout'));
  const { discardSheet, allowLeave } = useDiscardGuard(
    isFormShown && (image !== null || paidOutAt !== getToday()),
  );
  if (!isFormShown) return <PayoutUnavailable query={query} />;

  const isOwn = isOwnPayout(data);

  function showSuccess() {
    // An admin who records her own payout has just said that it arrived.
    if (isOwn) acknowledgeMutation.mutate(true);
    playHaptic('success');
    allowLeave();
    navigation.replace('PayoutSuccess', params);
  }

  const nextRound = getNextRound(data);
  const statement = t(`rounds.payout.${isOwn ? 'ownStatement' : 'otherStatement'}`, {
    name: data.round.recipientName,
    amount: formatMoney(data.round.handoverMinor, data.committee.currency),
  });
  const consequence = nextRound
    ? t('rounds.payout.consequence', { number: nextRound.number })
    : t('rounds.payout.lastConsequence');
  const footer = (
    <ConnectionGate>
      {!confirmSheet.props.isVisible && <ErrorNotice error={mutation.error} />}
      <Button
        label={t('rounds.payout.action')}
        icon={HandCoins}
        isBusy={isBusy}
        onPress={confirmSheet.open}
      />
    </ConnectionGate>
  );

  return (
    <Screen title={t('rounds.payout.label')} leading="close" footer={footer}>
      <PayoutBreakdown {...data} />
      <DateField
        label={t('rounds.payout.date')}
        value={paidOutAt}
        maximumDate={getToday()}
        onChange={setPaidOutAt}
      />
      <ProofPicker isOptional label={t('rounds.payout.photo')} value={image} onChange={setImage} />
      <ConfirmSheet
        {...confirmSheet.props}
        title={t('rounds.payout.confirmTitle')}
        message={`${statement} ${consequence}`}
        confirmLabel={t('rounds.payout.confirm')}
        isBusy={isBusy}
        error={mutation.error}
        onConfirm={() =>
          submitPayout(
            { paidOutAt, imageUri: image?.uri },
            { onSuccess: showSuccess, onComplete: confirmSheet.close },
          )
        }
      />
      {discardSheet}
    </Screen>
  );
}
