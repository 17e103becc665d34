import Copy from 'lucide-react-native/icons/copy';

import type { ContributionDetail, DuplicatePayment } from '../../../api';
import {
  Amount,
  Card,
  Column,
  EmptyState,
  Notice,
  QueryView,
  Row,
  Screen,
  SkeletonList,
  Text,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { spacing } from '../../../theme';
import { PaymentStatusBadge } from '../components/PaymentStatusBadge';
import { useContributionQuery } from '../queries';
import { ProofPanel } from './ProofPanel';

export function CompareProofsScreen({ route, navigation }: ScreenProps<'CompareProofs'>) {
  const { t } = useTranslation();
  const { committeeId, contributionId, paymentId } = route.params;
  const query = useContributionQuery(committeeId, contributionId);

  return (
    <Screen title={t('reviews.compare.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonList hasHero rowCount={2} />}>
        {({ latestPayment: payment, duplicate, memberName, roundNumber, currency }) =>
          duplicate && payment?.id === paymentId ? (
            <Comparison
              current={{ payment, memberName, roundNumber }}
              duplicate={duplicate}
              currency={currency}
            />
          ) : (
            <EmptyState
              icon={Copy}
              tone="neutral"
              title={t('reviews.compare.emptyTitle')}
              message={t('reviews.compare.emptyMessage')}
              action={{ label: t('common.done'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

type ComparedPayment = Omit<DuplicatePayment, 'sameImage'>;

interface ComparisonProps extends Pick<ContributionDetail, 'currency'> {
  current: ComparedPayment;
  duplicate: DuplicatePayment;
}

function Comparison({ current, duplicate, currency }: ComparisonProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const totalMinor = current.payment.amountMinor + duplicate.payment.amountMinor;
  const columns = [
    { ...current, label: t('reviews.compare.current') },
    { ...duplicate, label: t('reviews.compare.earlier') },
  ];

  return (
    <>
      <Notice
        tone="warning"
        icon={Copy}
        title={t(`reviews.compare.${duplicate.sameImage ? 'sameImage' : 'sameReference'}`)}
        message={t('reviews.compare.advice', { amount: formatMoney(totalMinor, currency) })}
      />
      <Row align="stretch" style={{ minHeight: 320 }}>
        {columns.map(({ label, payment, memberName }) => (
          <Column key={payment.id} fill gap="sm">
            <Text variant="label" role="heading">
              {label}
            </Text>
            <ProofPanel proofId={payment.proofId} memberName={memberName} />
          </Column>
        ))}
      </Row>
      <Row align="stretch">
        {columns.map((column) => (
          <PaymentFacts key={column.payment.id} {...column} currency={currency} />
        ))}
      </Row>
    </>
  );
}

function PaymentFacts({
  payment,
  memberName,
  roundNumber,
  currency,
}: ComparedPayment & { currency: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Card style={{ flex: 1, padding: spacing.md, alignItems: 'flex-start' }}>
      <PaymentStatusBadge status={payment.status} />
      <Column gap="xxs" style={{ alignSelf: 'stretch' }}>
        <Amount amountMinor={payment.amountMinor} currency={currency} size="small" />
        <Text variant="captionStrong">{memberName}</Text>
        <Text variant="caption" color="textMuted">
          {`${t('common.round', { number: roundNumber })} · ${t(`common.method.${payment.method}`)}`}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDate(payment.paidDate, 'full')}
        </Text>
        {payment.reference ? (
          <Text variant="caption" color="textMuted">
            {t('reviews.receipt.reference', { reference: payment.reference })}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}
