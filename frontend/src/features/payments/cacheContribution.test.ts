import { getSummaryKey } from '../../api';
import { createQueryClient } from '../../api/queryClient';
import {
  buildCommitteeSummary,
  buildContributionDetail,
  buildContributionSummary,
  buildRoundDetail,
} from '../../testing/builders';
import { getRoundKey } from '../rounds/queries';
import { cacheContribution } from './cacheContribution';
import { getContributionsKey } from './queries';
import {
  buildSubmission,
  createQueueHarness,
  SENT_CONTRIBUTION,
} from './queue/fixtures/queueHarness';

const PAYABLE_KEY = getContributionsKey('payable');
const COMMITTEES_KEY = getSummaryKey('committees');
const ROUND_KEY = getRoundKey('committee-1', 'round-1');
const DUE = buildContributionSummary();

function createCache(payable = [DUE]) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(PAYABLE_KEY, { items: payable });
  queryClient.setQueryData(COMMITTEES_KEY, { items: [buildCommitteeSummary()] });
  queryClient.setQueryData(ROUND_KEY, buildRoundDetail());
  return queryClient;
}

test('a sent proof has left the payable list by the time its queue entry is removed', async () => {
  const queue = createQueueHarness().startQueue();
  queue.queryClient.setQueryData(PAYABLE_KEY, { items: [DUE] });
  const snapshots = [];
  queue.subscribe(() =>
    snapshots.push({
      queuedCount: queue.getProofs().length,
      payableCount: queue.queryClient.getQueryData(PAYABLE_KEY).items.length,
    }),
  );

  await queue.submitProof(buildSubmission());

  expect(snapshots).toEqual([
    { queuedCount: 1, payableCount: 1 },
    { queuedCount: 0, payableCount: 0 },
  ]);
});

test('a response that was requested earlier does not bring the due payment back', async () => {
  const queryClient = createCache();
  let sendResponse;
  const queryFn = () => new Promise((resolve) => (sendResponse = resolve));
  const request = queryClient.prefetchQuery({ queryKey: PAYABLE_KEY, queryFn, staleTime: 0 });

  await cacheContribution(queryClient, SENT_CONTRIBUTION);
  sendResponse({ items: [DUE] });
  await request;

  expect(queryClient.getQueryData(PAYABLE_KEY).items).toEqual([]);
});

test("the committee's summary becomes submitted", async () => {
  const queryClient = createCache();

  await cacheContribution(queryClient, SENT_CONTRIBUTION);

  expect(queryClient.getQueryData(COMMITTEES_KEY).items).toMatchObject([
    { contributionState: 'submitted', balanceMinor: 0 },
  ]);
});

test("the committee's summary stays due for the user's second slot", async () => {
  const queryClient = createCache([DUE, buildContributionSummary({ isOwn: true }, 2)]);

  await cacheContribution(queryClient, SENT_CONTRIBUTION);

  expect(queryClient.getQueryData(COMMITTEES_KEY).items).toMatchObject([
    { contributionState: 'due', balanceMinor: 1_000_000 },
  ]);
});

test('a confirmed part payment stays payable with its balance', async () => {
  const queryClient = createCache();

  await cacheContribution(queryClient, buildContributionDetail({ paidMinor: 400_000 }));

  expect(queryClient.getQueryData(PAYABLE_KEY).items).toMatchObject([{ paidMinor: 400_000 }]);
});

test("only the contribution's own row changes in its round", async () => {
  const queryClient = createCache();

  await cacheContribution(queryClient, SENT_CONTRIBUTION);

  const states = queryClient.getQueryData(ROUND_KEY).contributions.map(({ state }) => state);
  expect(states).toEqual(['submitted', 'due', 'due']);
});

test("a confirmed payment counts in its round's total", async () => {
  const queryClient = createCache();

  await cacheContribution(queryClient, buildContributionDetail({ paidMinor: 400_000 }));

  expect(queryClient.getQueryData(ROUND_KEY).collectedMinor).toBe(400_000);
});

test('an upcoming reminder is dropped unless it also covers an unpaid slot', async () => {
  const queryClient = createCache();
  const remindersKey = getSummaryKey('reminders', 'Asia/Karachi');
  queryClient.setQueryData(remindersKey, {
    items: [
      { id: 'one-slot', payload: { contributionIds: ['contribution-1'] } },
      { id: 'two-slots', payload: { contributionIds: ['contribution-1', 'contribution-2'] } },
    ],
  });

  await cacheContribution(queryClient, SENT_CONTRIBUTION);

  expect(queryClient.getQueryData(remindersKey).items).toEqual([
    { id: 'two-slots', payload: { contributionIds: ['contribution-2'] } },
  ]);
});
