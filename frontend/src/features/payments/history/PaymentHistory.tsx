import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { ContributionDetail } from '../../../api';
import { EmptyState, SectionLabel } from '../../../components';
import { useTranslation } from '../../../i18n';
import { PaymentCard } from './PaymentCard';

const EMPTY_STATE_ICONS = { ownShare: Sparkles, onboarded: NotebookPen, empty: ReceiptText };

function getEmptyStateKind({ autoConfirmed, state }: ContributionDetail) {
  if (autoConfirmed) return 'ownShare';
  return state === 'confirmed' ? 'onboarded' : 'empty';
}

/** Every payment of `contribution`, newest first. */
export function PaymentHistory({ contribution }: { contribution: ContributionDetail }) {
  const { t } = useTranslation();
  const { payments } = contribution;

  if (payments.length === 0) {
    const kind = getEmptyStateKind(contribution);
    return (
      <EmptyState
        icon={EMPTY_STATE_ICONS[kind]}
        title={t(`reviews.history.${kind}.title`)}
        message={t(`reviews.history.${kind}.message`)}
      />
    );
  }

  return (
    <>
      <SectionLabel title={t('reviews.history.payments', { paymentCount: payments.length })} />
      {[...payments].reverse().map((payment) => (
        <PaymentCard key={payment.id} contribution={contribution} payment={payment} />
      ))}
    </>
  );
}
