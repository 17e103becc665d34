import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { useMutationSubmit } from '../../api/useMutationSubmit';
import { Button, ConfirmSheet, playHaptic, Row, Text, useSheetRef } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { useAcknowledgePayoutMutation, type RoundWithCommittee } from './queries';

type Answer = 'received' | 'notReceived';

/** Asks the recipient whether the payout arrived. */
export function AcknowledgementPrompt({ round, committee }: RoundWithCommittee) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [answer, setAnswer] = useState<Answer>();
  const amount = formatMoney(round.handoverMinor, committee.currency);

  return (
    <>
      <Text variant="bodyStrong" align="center">
        {t('rounds.acknowledgement.question', { amount })}
      </Text>
      <Row wrap>
        {!round.acknowledgement && (
          <Button
            label={t('rounds.acknowledgement.not_received')}
            variant="dangerOutline"
            onPress={() => setAnswer('notReceived')}
            style={{ flexGrow: 1 }}
          />
        )}
        <Button
          label={t('rounds.acknowledgement.received')}
          icon={Check}
          onPress={() => setAnswer('received')}
          style={{ flexGrow: 1 }}
        />
      </Row>
      {answer && (
        <AcknowledgementSheet
          round={round}
          answer={answer}
          amount={amount}
          onClose={() => setAnswer(undefined)}
        />
      )}
    </>
  );
}

interface AcknowledgementSheetProps extends Pick<RoundWithCommittee, 'round'> {
  answer: Answer;
  amount: string;
  onClose: () => void;
}

function AcknowledgementSheet({ round, answer, amount, onClose }: AcknowledgementSheetProps) {
  const { t } = useTranslation();
  const { sheetRef, dismissSheet } = useSheetRef();
  const mutation = useAcknowledgePayoutMutation(round.committeeId, round.id);
  const submitAnswer = useMutationSubmit(mutation);
  const isReceived = answer === 'received';

  return (
    <ConfirmSheet
      ref={sheetRef}
      isVisible
      title={t(`rounds.acknowledgement.${answer}Title`)}
      message={t(`rounds.acknowledgement.${answer}Message`, { amount })}
      confirmLabel={t(`rounds.acknowledgement.${answer}Confirm`)}
      isDestructive={!isReceived}
      isBusy={mutation.isPending || mutation.isSuccess}
      error={mutation.error}
      onClose={onClose}
      onConfirm={() =>
        submitAnswer(isReceived, {
          onSuccess: () => playHaptic(isReceived ? 'success' : 'impact'),
          onComplete: dismissSheet,
        })
      }
    />
  );
}
