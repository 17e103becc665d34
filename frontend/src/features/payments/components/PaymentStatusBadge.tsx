import Undo2 from 'lucide-react-native/icons/undo-2';

import type { PaymentStatus } from '../../../api';
import { Badge, ContributionStateBadge } from '../../../components';
import { useTranslation } from '../../../i18n';

export function PaymentStatusBadge({ status }: { status: PaymentStatus }) {
  const { t } = useTranslation();
  if (status !== 'reversed') return <ContributionStateBadge state={status} />;
  return <Badge tone="danger" icon={Undo2} label={t('reviews.payment.reversed')} />;
}
