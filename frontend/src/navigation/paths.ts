import type { MainStackParamList } from './routes';

const COMMITTEE = 'committees/:committeeId';
const MEMBER = `${COMMITTEE}/members/:membershipId`;
const ROUND = `${COMMITTEE}/rounds/:roundId`;

/** The link path of each route, as in `baari://join/K7M4QX`. */
export const SCREEN_PATHS = {
  Tabs: { screens: { Home: '', Payments: 'payments', Inbox: 'inbox', Profile: 'profile' } },
  Privacy: 'privacy',
  CreateCommittee: 'create',
  ImportCommittee: 'import',
  EditCommittee: `${COMMITTEE}/edit`,
  Committee: {
    path: COMMITTEE,
    screens: { Rounds: 'rounds', Members: 'members', Activity: 'activity' },
  },
  Invite: `${COMMITTEE}/invite`,
  Join: 'join/:code?',
  PayoutOrder: `${COMMITTEE}/payout-order`,
  Member: MEMBER,
  Ledger: `${COMMITTEE}/ledger`,
  Statement: `${MEMBER}/statement`,
  Round: ROUND,
  PayoutConfirm: `${ROUND}/payout`,
  PayoutSuccess: `${ROUND}/paid`,
  Contribution: `${ROUND}/members/:membershipId`,
  ReviewProof: 'review',
  CompareProofs: `${COMMITTEE}/contributions/:contributionId/compare/:paymentId`,
  ProofViewer: 'proofs/:proofId',
  SubmitProof: `${ROUND}/submit/:contributionId`,
  Reminders: `${COMMITTEE}/reminders`,
} satisfies Record<keyof MainStackParamList, unknown>;
