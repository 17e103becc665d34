import type { ContributionSummary } from '../../../api';
import {
  Avatar,
  OptionSheet,
  PickerField,
  QueryView,
  SkeletonList,
  useSheet,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useCommitteeQuery } from '../../committees/queries';

interface CreditorFieldProps {
  contribution: ContributionSummary;
  /** The membership that paid instead of the contribution's own, or null without a cover. */
  value: string | null;
  onChange: (membershipId: string | null) => void;
}

export function CreditorField({ contribution, value, onChange }: CreditorFieldProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const committeeQuery = useCommitteeQuery(contribution.committeeId);
  const debtorName = contribution.memberName;
  const candidates = (committeeQuery.data?.memberships ?? []).filter(
    ({ id, status }) => status === 'active' && id !== contribution.membershipId,
  );
  const creditorName = candidates.find(({ id }) => id === value)?.displayName;
  const options = [
    { value: null, label: debtorName, description: t('reviews.cash.ownMoney') },
    ...candidates.map(({ id, displayName, slotNumber }) => ({
      value: id,
      label: displayName,
      description: t('reviews.cash.coverOption', { slotNumber }),
    })),
  ];

  return (
    <>
      <PickerField
        label={t('reviews.cash.creditor')}
        valueText={
          creditorName ? t('reviews.payment.coveredBy', { name: creditorName }) : debtorName
        }
        hint={
          creditorName
            ? t('reviews.cash.debtHint', { debtorName, creditorName })
            : t('reviews.cash.creditorHint')
        }
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('reviews.cash.creditorTitle')}
        options={options.map((option) => ({ ...option, leading: <Avatar name={option.label} /> }))}
        value={value}
        onSelect={onChange}
      >
        <QueryView query={committeeQuery} skeleton={<SkeletonList rowCount={2} />}>
          {() => null}
        </QueryView>
      </OptionSheet>
    </>
  );
}
