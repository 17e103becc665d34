import Banknote from 'lucide-react-native/icons/banknote';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';

import {
  Amount,
  Button,
  Card,
  Column,
  IconTile,
  Notice,
  Row,
  Text,
  useSheet,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import { PaymentStatusBadge } from '../components/PaymentStatusBadge';
import { getCoverText, getReviewerText } from '../paymentText';
import { ProofThumbnailButton } from '../proof';
import { useShareReceipt } from '../sharing/useShareReceipt';
import type { ContributionPayment } from '../types';
import { CoverNotice } from './CoverNotice';
import { ReversePaymentSheet } from './ReversePaymentSheet';

export function PaymentCard({ contribution, payment }: ContributionPayment) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const shareReceipt = useShareReceipt();
  const reverseSheet = useSheet();
  const { status, proofId, reference, rejectReason, reversedByName } = payment;
  const isConfirmed = status === 'confirmed';
  const reviewerText = getReviewerText(payment, t);
  const captions = [
    `${t(`common.method.${payment.method}`)} · ${formatDate(payment.paidDate, 'full')}`,
    reference && t('reviews.receipt.reference', { reference }),
    status !== 'rejected' && reviewerText,
    !isConfirmed && getCoverText(payment, t),
  ].filter(Boolean);

  return (
    <Card testID="payment-card">
      <Row gap="md" align="flex-start">
        {proofId ? (
          <ProofThumbnailButton
            proofId={proofId}
            label={t('reviews.viewer.open', { name: contribution.memberName })}
          />
        ) : (
          <IconTile icon={Banknote} />
        )}
        <Column fill gap="xxs">
          <Row wrap justify="space-between">
            <Amount
              amountMinor={payment.amountMinor}
              currency={contribution.currency}
              size="small"
              color={rejectReason ? 'textMuted' : 'text'}
            />
            <PaymentStatusBadge status={status} />
          </Row>
          {captions.map((caption, index) => (
            <Text key={index} variant="caption" color="textMuted">
              {caption}
            </Text>
          ))}
        </Column>
      </Row>
      {rejectReason ? (
        <Notice
          tone="neutral"
          icon={MessageSquareText}
          title={
            reversedByName
              ? t('reviews.payment.reversedBy', { name: reversedByName })
              : reviewerText
          }
          message={rejectReason}
        />
      ) : null}
      {isConfirmed && <CoverNotice contribution={contribution} payment={payment} />}
      {isConfirmed && (
        <Row wrap style={styles.actions}>
          <Button
            label={t('reviews.receipt.share')}
            icon={Share2}
            variant="secondary"
            size="small"
            onPress={() => shareReceipt(contribution, payment)}
          />
          {payment.actions.includes('reverse') && (
            <Button
              label={t('reviews.reverse.action')}
              icon={Undo2}
              variant="dangerOutline"
              size="small"
              onPress={reverseSheet.open}
            />
          )}
        </Row>
      )}
      {reverseSheet.props.isVisible && (
        <ReversePaymentSheet
          contribution={contribution}
          payment={payment}
          onClose={reverseSheet.close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: 0, marginVertical: -spacing.xs },
});
