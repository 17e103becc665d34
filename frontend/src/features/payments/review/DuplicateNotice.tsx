import Copy from 'lucide-react-native/icons/copy';

import { Notice } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useContributionQuery } from '../queries';
import type { ContributionPayment } from '../types';

/** Warns at once, and names the other payment when it has loaded. */
export function DuplicateNotice({ contribution, payment }: ContributionPayment) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: contributionId, committeeId, memberName } = contribution;
  const duplicate = useContributionQuery(committeeId, contributionId).data?.duplicate;

  function getMessage() {
    if (!duplicate || duplicate.payment.id !== payment.duplicateOfPaymentId)
      return t('reviews.duplicate.unknown');
    const kind = duplicate.sameImage ? 'image' : 'reference';
    const values = { name: duplicate.memberName, number: duplicate.roundNumber };
    return duplicate.memberName === memberName
      ? t(`reviews.duplicate.${kind}`, values)
      : t(`reviews.duplicate.${kind}OfOther`, values);
  }

  return (
    <Notice
      tone="warning"
      icon={Copy}
      message={getMessage()}
      action={{
        label: t('reviews.duplicate.compare'),
        onPress: () =>
          navigation.navigate('CompareProofs', {
            committeeId,
            contributionId,
            paymentId: payment.id,
          }),
      }}
    />
  );
}
