import type { CommitteeDetail } from '../../../api';
import { useMutationSubmit } from '../../../api/useMutationSubmit';
import { Button, ConfirmSheet, Notice, playHaptic, useSheet } from '../../../components';
import { getToday, useFormatters, useTranslation } from '../../../i18n';
import { useStartCommitteeMutation } from '../queries';
import { getFirstOverdueDate } from '../schedule';

type Props = { committee: CommitteeDetail; hasFreeSlots: boolean; onBlocked: () => void };

export function StartButton({ committee, hasFreeSlots, onBlocked }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const sheet = useSheet();
  const start = useStartCommitteeMutation(committee.id);
  const submitStart = useMutationSubmit(start);
  const date = formatDate(committee.startDate, 'long');
  const isAlreadyOverdue =
    getFirstOverdueDate(committee.startDate, committee.graceDays) <= getToday();

  function requestStart() {
    start.reset();
    if (hasFreeSlots) onBlocked();
    else sheet.open();
  }

  return (
    <>
      <Button
        label={t('committees.start.action')}
        variant={hasFreeSlots ? 'secondary' : 'primary'}
        onPress={requestStart}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('committees.start.title', { name: committee.name })}
        message={t('committees.start.message', {
          date,
          amount: formatMoney(committee.contributionMinor, committee.currency),
        })}
        confirmLabel={t('committees.start.confirm')}
        isBusy={start.isPending}
        error={start.error}
        onConfirm={() => submitStart(undefined, { onSuccess: () => playHaptic('success') })}
      >
        {isAlreadyOverdue && (
          <Notice tone="warning" message={t('committees.start.alreadyOverdue', { date })} />
        )}
      </ConfirmSheet>
    </>
  );
}
