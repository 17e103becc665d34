export const notifications = {
  title: 'Inbox',
  markAllRead: 'Mark all read',
  unread: 'Unread',
  channelName: 'Reminders and updates',
  body: '%{committeeName}: %{detail}',
  scheduledBody: '%{committeeName}: %{detail} If you have already paid, ignore this.',
  empty: {
    title: 'Nothing here yet',
    message: 'Reminders, proofs to review and news from your committees will arrive here.',
  },
  reason: '“%{reason}”',
  possessive: { user: 'Your', member: "%{name}'s" },
  kinds: {
    payment_reminder: {
      title: '%{amount} due on %{dueDate}',
      detail: 'Your payment for round %{roundNumber}.',
    },
    payment_overdue: {
      title: '%{amount} is overdue',
      detail: 'Round %{roundNumber} was due on %{dueDate}.',
    },
    join_requested: {
      title: '%{memberName} asked to join',
      detail: 'Used the invite code.',
    },
    claim_requested: {
      title: '%{memberName} asked to join',
      detail: 'Used the code for “%{previousName}”.',
    },
    join_approved: { title: "You're in", detail: '%{actorName} approved your request to join.' },
    join_declined: {
      title: 'Your request to join was declined',
      detail: 'Ask %{actorName} if you expected a place.',
    },
    member_removed: {
      title: '%{actorName} removed you',
      detail: 'You are no longer in this committee.',
    },
    slot_unlinked: {
      title: '%{actorName} unlinked you from your slot',
      detail: 'You can no longer open this committee.',
    },
    role_changed: {
      title: '%{actorName} made you an admin',
      detail: 'You can now review proofs and record payouts.',
    },
    admin_demoted: {
      title: 'You are no longer an admin',
      detail: '%{actorName} changed your role to member.',
    },
    payer_changed: {
      title: '%{payerName} now pays for %{memberName}',
      detail: "The payer gets that slot's payments and reminders.",
    },
    payer_cleared: {
      title: 'You no longer pay for %{memberName}',
      detail: '%{actorName} changed who pays for that slot.',
    },
    committee_started: {
      title: 'The committee has started',
      detail: 'The first payment of %{amount} is due on %{dueDate}.',
    },
    committee_completed: {
      title: 'The committee is complete',
      detail: 'Everyone has had their turn.',
    },
    committee_cancelled: {
      title: '%{actorName} cancelled the committee',
      detail: 'Its history stays open to read.',
    },
    terms_changed: {
      title: '%{actorName} changed the terms',
      detail: 'Open the committee to see them.',
    },
    payment_instructions_changed: {
      title: '%{actorName} changed where to pay',
      detail: 'Check the new details before you send money.',
    },
    payment_submitted: {
      title: 'New proof from %{memberName}',
      detail: '%{amount} for round %{roundNumber}.',
    },
    payment_confirmed: {
      title: '%{actorName} confirmed %{amount}',
      detail: '%{possessive} payment for round %{roundNumber}.',
    },
    payment_rejected: {
      title: '%{actorName} rejected a proof',
      detail: '%{possessive} payment for round %{roundNumber}.',
    },
    payment_reversed: {
      title: '%{actorName} reversed %{amount}',
      detail: '%{possessive} payment for round %{roundNumber}.',
    },
    cash_recorded: {
      title: '%{actorName} got %{amount} cash',
      detail: '%{possessive} payment for round %{roundNumber}.',
    },
    payment_covered: {
      title: '%{creditorName} covered %{amount}',
      detail: '%{memberName} owes it for round %{roundNumber}.',
    },
    debt_settled: {
      title: '%{amount} was paid back',
      detail: '%{memberName} no longer owes it to %{creditorName}.',
    },
    round_ready: {
      title: 'Everyone has paid for round %{roundNumber}',
      detail: 'The pot of %{amount} is ready for %{memberName}.',
    },
    payout_recorded: {
      title: '%{memberName} has the pot',
      detail: '%{amount} paid out for round %{roundNumber}.',
    },
    own_payout_recorded: {
      title: 'Your pot has been paid out',
      detail: 'Tell everyone if the money for round %{roundNumber} reached you.',
    },
    payout_acknowledged: {
      title: '%{memberName} received the pot',
      detail: '%{amount} for round %{roundNumber}.',
    },
    payout_disputed: {
      title: '%{memberName} has not received the pot',
      detail: 'Check the payout of %{amount} for round %{roundNumber}.',
    },
  },
};
