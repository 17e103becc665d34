import { writeStoredProof, type QueuedProof } from '../features/payments/queue/proofStorage';
import { buildContributionSummary, buildPayment, buildUser } from './builders';

/** Defaults to a full payment of the default contribution. */
export function buildQueuedProof(overrides: Partial<QueuedProof> = {}): QueuedProof {
  const contribution = buildContributionSummary();
  const { committeeId, committeeName, roundId, roundNumber, memberName, currency } = contribution;
  const { id, createdAt, amountMinor, paidDate, method } = buildPayment();
  return {
    version: 1,
    status: 'queued',
    contributionId: contribution.id,
    ...{ committeeId, committeeName, roundId, roundNumber, memberName, currency },
    ...{ id, createdAt, amountMinor, paidDate, method, reference: '' },
    image: { fileName: 'proof-1.jpg', width: 1200, height: 1600 },
    ...overrides,
  };
}

/** Stores an entry for the default user, as an earlier run would have. Call it before rendering. */
export function storeQueuedProof(overrides: Partial<QueuedProof> = {}): Promise<void> {
  return writeStoredProof(buildUser().id, buildQueuedProof(overrides));
}
