import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CommitteeDetail, Membership } from '../../../api';
import { Avatar, Button, Card, Checkbox, ListRow, Notice, Row } from '../../../components';
import { toCalendarDate, useFormatters, useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import { countOpenSlots } from '../../committees/selectors';
import { useApproveMembershipMutation, useDeleteMembershipMutation } from '../queries';
import { findMembership, getSameNameSlots } from '../selectors';
import { useSuccessFeedback } from '../useSuccessFeedback';

interface RequestCardProps {
  committee: CommitteeDetail;
  request: Membership;
}

export function RequestCard({ committee, request }: RequestCardProps) {
  const { t } = useTranslation();
  const { formatList, formatPhone, formatRelativeDay } = useFormatters();
  const { displayName: name, contactPhone, actions } = request;
  const approval = useApproveMembershipMutation(request, {
    hasInlineError: false,
    onSuccess: useSuccessFeedback(t('members.requests.approved', { name })),
  });
  const deletion = useDeleteMembershipMutation(committee.id, {
    onSuccess: useSuccessFeedback(t('members.requests.declined')),
  });

  const slot = findMembership(committee, request.claimedMembershipId);
  const otherSlots = slot ? getSameNameSlots(committee, slot) : [];
  const [hasOtherSlots, setHasOtherSlots] = useState(false);
  const summary = slot
    ? t('members.requests.claim', { slotNumber: slot.slotNumber, slotName: slot.displayName })
    : t('members.requests.asked', { day: formatRelativeDay(toCalendarDate(request.joinedAt)) });

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={name} size={44} />}
        title={name}
        subtitle={contactPhone ? `${summary}\n${formatPhone(contactPhone)}` : summary}
      />
      {otherSlots.length > 0 && (
        <Checkbox
          label={t('members.requests.otherSlots', {
            count: otherSlots.length,
            turns: formatList(otherSlots.map(({ payoutRound }) => String(payoutRound))),
          })}
          description={t('members.requests.otherSlotsHint')}
          value={hasOtherSlots}
          onChange={setHasOtherSlots}
        />
      )}
      {!slot && countOpenSlots(committee) === 0 && (
        <Notice tone="warning" message={t('members.requests.full')} />
      )}
      <Row wrap style={styles.buttons}>
        <Button
          label={t('members.requests.decline')}
          accessibilityLabel={t('members.requests.declineName', { name })}
          variant="outline"
          size="medium"
          style={styles.button}
          isBusy={deletion.isPending}
          disabled={approval.isPending}
          onPress={() => deletion.mutate(request.id)}
        />
        {actions.includes('approve') && (
          <Button
            label={t('members.requests.approve')}
            accessibilityLabel={t('members.requests.approveName', { name })}
            size="medium"
            style={styles.button}
            isBusy={approval.isPending}
            disabled={deletion.isPending}
            onPress={() => approval.mutate(hasOtherSlots ? otherSlots.map(({ id }) => id) : [])}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.none, paddingTop: spacing.xs },
  button: { flexGrow: 1, minWidth: '45%' },
  buttons: { marginTop: spacing.sm },
});
