import type {
  CommitteeDetail,
  CommitteeSummary,
  Contribution,
  ContributionDetail,
  ContributionSummary,
  Membership,
  Payment,
  Round,
  RoundDetail,
  User,
} from '../api';
import { addDays, addMonths, getToday } from '../i18n/calendarDate';

// The defaults describe one committee: three slots of Rs 10,000, in round 1, due in three days.
// The signed-in user, Ayesha Khan, is its admin and holds slot 1.
const MEMBER_NAMES = ['Ayesha Khan', 'Bilal Ahmed', 'Sana Malik'];
const SLOT_NUMBERS = [1, 2, 3];
const TIMESTAMP = '2027-01-01T09:00:00Z';
const COMMITTEE = {
  id: 'committee-1',
  name: 'Family Committee',
  status: 'active',
  role: 'admin',
  currency: 'PKR',
  contributionMinor: 1_000_000,
  potMinor: 3_000_000,
  currentRound: 1,
  slotCount: 3,
} as const;

const getMemberName = (slotNumber: number) =>
  MEMBER_NAMES[slotNumber - 1] ?? `Member ${slotNumber}`;
const getDueDate = (roundNumber: number) => addMonths(addDays(getToday(), 3), roundNumber - 1);

/** Builds an unsigned JWT. */
export function buildToken(expiresAt = new Date('2200-01-01')): string {
  const payload = JSON.stringify({ exp: Math.floor(expiresAt.getTime() / 1000) });
  return `e30.${Buffer.from(payload).toString('base64url')}.signature`;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    address: 'ayesha@example.com',
    displayName: getMemberName(1),
    locale: 'en',
    timeZone: 'Asia/Karachi',
    notificationsEnabled: true,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** `slotNumber` determines the default id (`membership-2`), name and payout round. */
export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  const { slotNumber = 1 } = overrides;
  return {
    id: `membership-${slotNumber}`,
    committeeId: COMMITTEE.id,
    userId: `user-${slotNumber}`,
    displayName: getMemberName(slotNumber),
    role: slotNumber === 1 ? 'admin' : 'member',
    status: 'active',
    slotNumber,
    payoutRound: slotNumber,
    joinedAt: TIMESTAMP,
    paidCount: 0,
    overdueCount: 0,
    isOwn: slotNumber === 1,
    actions: [],
    ...overrides,
  };
}

/** `number` determines the default id (`round-2`), due date and recipient. */
export function buildRound(overrides: Partial<Round> = {}): Round {
  const { number = 1 } = overrides;
  return {
    id: `round-${number}`,
    committeeId: COMMITTEE.id,
    number,
    dueDate: getDueDate(number),
    recipientMembershipId: `membership-${number}`,
    recipientName: getMemberName(number),
    payoutStatus: 'open',
    onboarded: false,
    collectedMinor: 0,
    handoverMinor: 2_000_000,
    confirmedCount: 0,
    submittedCount: 0,
    overdueCount: 0,
    pendingReviewCount: 0,
    actions: [],
    ...overrides,
  };
}

export function buildCommittee(overrides: Partial<CommitteeDetail> = {}): CommitteeDetail {
  return {
    ...COMMITTEE,
    nextDueDate: getDueDate(1),
    frequency: 'monthly',
    startDate: getDueDate(1),
    graceDays: 2,
    timeZone: 'Asia/Karachi',
    autoConfirmRecipient: true,
    paymentInstructions: '',
    onboarded: false,
    inviteCode: 'K7M4QX',
    createdBy: 'user-1',
    createdAt: TIMESTAMP,
    actions: ['edit', 'invite', 'cancel'],
    memberships: SLOT_NUMBERS.map((slotNumber) => buildMembership({ slotNumber })),
    rounds: SLOT_NUMBERS.map((number) => buildRound({ number })),
    ...overrides,
  };
}

export function buildDraftCommittee(overrides: Partial<CommitteeDetail> = {}): CommitteeDetail {
  return buildCommittee({
    status: 'draft',
    currentRound: 0,
    nextDueDate: undefined,
    rounds: [],
    actions: ['edit', 'invite', 'add_member', 'reorder', 'start', 'cancel'],
    ...overrides,
  });
}

export function buildCommitteeSummary(overrides: Partial<CommitteeSummary> = {}): CommitteeSummary {
  return {
    ...COMMITTEE,
    nextDueDate: getDueDate(1),
    contributionState: 'due',
    balanceMinor: COMMITTEE.contributionMinor,
    pendingReviewCount: 0,
    pendingRequestCount: 0,
    ownPayoutRounds: [1],
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    status: 'submitted',
    amountMinor: COMMITTEE.contributionMinor,
    paidDate: getToday(),
    method: 'wallet',
    proofId: 'proof-1',
    recordedByAdmin: false,
    selfConfirmed: false,
    actions: [],
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** `slotNumber` determines the default id (`contribution-2`) and member. */
export function buildContribution(
  overrides: Partial<Contribution> = {},
  slotNumber = 1,
): Contribution {
  return {
    id: `contribution-${slotNumber}`,
    roundId: 'round-1',
    membershipId: `membership-${slotNumber}`,
    memberName: getMemberName(slotNumber),
    amountMinor: COMMITTEE.contributionMinor,
    paidMinor: 0,
    state: 'due',
    autoConfirmed: false,
    isOwn: slotNumber === 1,
    actions: [],
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildContributionSummary(
  overrides: Partial<ContributionSummary> = {},
  slotNumber = 1,
): ContributionSummary {
  return {
    ...buildContribution({}, slotNumber),
    committeeId: COMMITTEE.id,
    committeeName: COMMITTEE.name,
    currency: COMMITTEE.currency,
    paymentInstructions: '',
    roundNumber: 1,
    dueDate: getDueDate(1),
    ...overrides,
  };
}

export function buildContributionDetail(
  overrides: Partial<ContributionDetail> = {},
  slotNumber = 1,
): ContributionDetail {
  const payments = overrides.latestPayment ? [overrides.latestPayment] : [];
  return { ...buildContributionSummary({}, slotNumber), payments, ...overrides };
}

export function buildRoundDetail(overrides: Partial<RoundDetail> = {}): RoundDetail {
  const round = buildRound(overrides);
  const contributions = SLOT_NUMBERS.map((slotNumber) =>
    buildContribution({ roundId: round.id }, slotNumber),
  );
  return { contributions, ...round };
}
