import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type {
  CashPaymentRequest,
  CommitteeDetail,
  Contribution,
  SubmitPaymentRequest,
} from '../../frontend/src/api/schema';
import { withId } from './committees';
import { getDate } from './dates';
import { RECEIPT_PATH } from './environment';
import { getData, type TestUser } from './users';

export function getRound(
  user: TestUser,
  committee: CommitteeDetail,
  number = committee.currentRound,
) {
  const round = committee.rounds[number - 1];
  if (!round) throw new Error(`committee has no round with number=${number}`);
  return getData(user.api.GET('/rounds/{id}', withId(round.id)));
}

/** Returns the contribution of `memberName`, by default the user's own in the current round. */
export async function getContribution(
  user: TestUser,
  committee: CommitteeDetail,
  { memberName = user.displayName, roundNumber = committee.currentRound } = {},
): Promise<Contribution> {
  const { contributions } = await getRound(user, committee, roundNumber);
  const contribution = contributions.find((candidate) => candidate.memberName === memberName);
  if (!contribution) throw new Error(`round has no contribution with memberName=${memberName}`);
  return contribution;
}

function createFullPayment({ amountMinor, paidMinor }: Contribution) {
  return { id: randomUUID(), amountMinor: amountMinor - paidMinor, paidDate: getDate() };
}

/** Images with the same `marker` have the same bytes, which the server reports as a duplicate. */
export function createReceiptImage(marker: string = randomUUID()): Blob {
  return new Blob([new Uint8Array(readFileSync(RECEIPT_PATH)), marker], { type: 'image/jpeg' });
}

export function submitProof(
  user: TestUser,
  contribution: Contribution,
  overrides: Partial<SubmitPaymentRequest> = {},
) {
  const request = user.api.POST('/contributions/{id}/payments', {
    ...withId(contribution.id),
    body: {
      ...createFullPayment(contribution),
      method: 'wallet',
      image: createReceiptImage(),
      ...overrides,
    },
    bodySerializer(body) {
      const form = new FormData();
      for (const [name, value] of Object.entries(body)) {
        form.append(name, value instanceof Blob ? value : String(value));
      }
      return form;
    },
  });
  return getData(request);
}

/** Confirms the submitted payment of `contribution`, or rejects it when given `rejectReason`. */
export function reviewProof(admin: TestUser, contribution: Contribution, rejectReason?: string) {
  const request = admin.api.POST('/contributions/{id}/review', {
    ...withId(contribution.id),
    body: {
      paymentId: contribution.latestPayment?.id ?? '',
      decision: rejectReason ? 'reject' : 'confirm',
      reason: rejectReason,
    },
  });
  return getData(request);
}

export function recordCash(
  admin: TestUser,
  contribution: Contribution,
  overrides: Partial<CashPaymentRequest> = {},
) {
  const body = { ...createFullPayment(contribution), ...overrides };
  return getData(
    admin.api.POST('/contributions/{id}/cash-payments', { ...withId(contribution.id), body }),
  );
}

/** Confirms every contribution of a round, which makes it ready for its payout. */
export async function collectRound(admin: TestUser, committee: CommitteeDetail, number?: number) {
  const { contributions } = await getRound(admin, committee, number);
  for (const contribution of contributions) {
    if (contribution.actions.includes('review')) await reviewProof(admin, contribution);
    if (contribution.actions.includes('record_cash')) await recordCash(admin, contribution);
  }
  return getRound(admin, committee, number);
}

export async function payOutRound(admin: TestUser, committee: CommitteeDetail, number?: number) {
  const { id } = await collectRound(admin, committee, number);
  const body = { paidOutAt: getDate() };
  return getData(admin.api.POST('/rounds/{id}/payout', { ...withId(id), body }));
}
