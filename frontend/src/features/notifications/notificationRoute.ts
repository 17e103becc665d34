import type { RootStackParamList } from '../../navigation';
import type { NotificationData } from '../../services';

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** Returns the screen that shows the subject of a notification. */
export function getNotificationRoute({ kind, committeeId, payload }: NotificationData): Route {
  const { roundId = '', membershipId = '', contributionId } = payload;

  switch (kind) {
    case 'payment_submitted':
      return { name: 'ReviewProof', params: { committeeId, roundId, contributionId } };
    case 'payment_confirmed':
    case 'payment_rejected':
    case 'payment_reversed':
    case 'cash_recorded':
    case 'payment_covered':
    case 'debt_settled':
      return { name: 'Contribution', params: { committeeId, roundId, membershipId } };
    case 'payment_reminder':
    case 'payment_overdue':
    case 'round_ready':
    case 'payout_recorded':
    case 'payout_acknowledged':
      return { name: 'Round', params: { committeeId, roundId } };
    case 'join_requested':
    case 'role_changed':
    case 'payer_changed':
      return { name: 'Committee', params: { committeeId, screen: 'Members' } };
    case 'terms_changed':
      return { name: 'Committee', params: { committeeId, screen: 'Activity' } };
    case 'join_approved':
    case 'committee_started':
    case 'committee_completed':
    case 'committee_cancelled':
    case 'payment_instructions_changed':
      return { name: 'Committee', params: { committeeId, screen: 'Rounds' } };
    // The user can no longer open the committee.
    case 'join_declined':
    case 'member_removed':
    case 'slot_unlinked':
      return { name: 'Tabs', params: { screen: 'Inbox' } };
  }
}
