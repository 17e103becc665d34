import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CommitteeDetail } from '../../../api';
import { useMutationSubmit } from '../../../api/useMutationSubmit';
import { Button, ConfirmSheet, Notice, playHaptic, useSheet } from '../../../components';
import { getToday, useFormatters, useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import { useStartCommitteeMutation } from '../queries';
import { getFirstOverdueDate } from '../schedule';
import { countOpenSlots } from '../selectors';

export function StartButton({ committee }: { committee: CommitteeDetail }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const sheet = useSheet();
  const start = useStartCommitteeMutation(committee.id);
  const submitStart = useMutationSubmit(start);
  const [isAttempted, setIsAttempted] = useState(false);
  const hasOpenSlots = countOpenSlots(committee) > 0;
  const date = formatDate(committee.startDate, 'long');
  const isAlreadyOverdue =
    getFirstOverdueDate(committee.startDate, committee.graceDays) <= getToday();

  function requestStart() {
    start.reset();
    setIsAttempted(true);
    if (hasOpenSlots) playHaptic('error');
    else sheet.open();
  }

  return (
    <>
      {isAttempted && hasOpenSlots && (
        <Notice
          tone="danger"
          message={t('committees.start.slotsUnfilled', { count: committee.slotCount })}
        />
      )}
      <Button
        label={t('committees.start.action')}
        variant={hasOpenSlots ? 'secondary' : 'primary'}
        onPress={requestStart}
        style={styles.button}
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

const styles = StyleSheet.create({
  // The footer's inset allows for the raised plus, which the committee's tab bar does not have.
  button: { marginBottom: -spacing.xl },
});
