import Check from 'lucide-react-native/icons/check';

import {
  Button,
  ErrorNotice,
  Notice,
  ReasonSheet,
  Row,
  Screen,
  useSheet,
  useMountTapLock,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { ConnectionGate } from '../components/ConnectionGate';
import { PaymentDetails } from '../components/PaymentDetails';
import type { ContributionPayment } from '../types';
import { DuplicateNotice } from './DuplicateNotice';
import { ProofPanel } from './ProofPanel';
import { useReviewDecision } from './useReviewDecision';
import type { ReviewQueue } from './useReviewQueue';

const SUGGESTED_REASONS = ['unreadable', 'notReceived', 'wrongAmount', 'duplicate'] as const;

interface ProofReviewProps {
  item: ContributionPayment;
  queue: ReviewQueue;
  /** Called when `item` needs no decision any more. */
  onComplete: () => void;
}

export function ProofReview({ item, queue, onComplete }: ProofReviewProps) {
  const { t } = useTranslation();
  const rejectSheet = useSheet();
  const isLocked = useMountTapLock();
  const { submitDecision, isBusy, error } = useReviewDecision(item, onComplete);
  const { contribution, payment } = item;
  const isHandled = queue.isHandled && !isBusy;

  const footer = isHandled ? (
    <>
      <Notice
        tone="info"
        title={t('errors.api.already_handled')}
        message={t('reviews.alreadyReviewed')}
      />
      <Button label={t(queue.hasNextItem ? 'reviews.next' : 'common.done')} onPress={onComplete} />
    </>
  ) : (
    <ConnectionGate>
      {!rejectSheet.props.isVisible && <ErrorNotice error={error} />}
      <Row gap="md">
        <Button
          label={t('reviews.reject.action')}
          variant="dangerOutline"
          fill
          disabled={isLocked || isBusy}
          onPress={rejectSheet.open}
        />
        <Button
          label={t('common.confirm')}
          icon={Check}
          disabled={isLocked}
          isBusy={isBusy}
          onPress={() => submitDecision('confirm')}
          style={{ flex: 1.4 }}
        />
      </Row>
    </ConnectionGate>
  );

  return (
    <Screen
      title={t('reviews.title')}
      leading="close"
      trailing={
        queue.itemCount > 1 &&
        t('reviews.position', { position: queue.position, total: queue.itemCount })
      }
      footer={footer}
    >
      {queue.isSubstitute && <Notice tone="info" message={t('reviews.startHandled')} />}
      <ProofPanel proofId={payment.proofId} memberName={contribution.memberName} />
      {payment.duplicateOfPaymentId ? <DuplicateNotice {...item} /> : null}
      <PaymentDetails {...item} />
      <ReasonSheet
        isVisible={rejectSheet.props.isVisible && !isHandled}
        title={t('reviews.reject.title')}
        message={t('reviews.reject.message', { name: contribution.memberName })}
        suggestions={SUGGESTED_REASONS.map((reason) => t(`reviews.reject.${reason}`))}
        confirmLabel={t('reviews.reject.confirm')}
        isBusy={isBusy}
        error={error}
        onConfirm={(reason) => submitDecision('reject', reason)}
        onClose={rejectSheet.close}
      />
    </Screen>
  );
}
