import {
  createActiveCommittee,
  expect,
  getContribution,
  recordCash,
  test,
  waitForLiveUpdates,
} from '../support';
import { waitForPersistedCache } from '../support/proofs';
import { recordRequests } from '../support/requests';
import { getContributionRow } from '../support/rounds';
import { pressButton } from '../support/wizard';

const SUMMARY_ROUTES = [
  '/committees',
  '/contributions?filter=payable',
  '/notifications',
  '/reminders',
];

let admin;
let openCommittee;
let otherCommittee;
let page;

async function recordPartPayment(committee) {
  const contribution = await getContribution(admin, committee, { memberName: 'Bilal Ahmed' });
  await recordCash(admin, contribution, { amountMinor: 10_000 });
}

/** Retries, because the first attempt can also record a late request from opening the screens. */
async function expectRefetches(changedCommittee, expectedRoutes) {
  await expect(async () => {
    const routes = recordRequests(page);
    await recordPartPayment(changedCommittee);
    await expect.poll(() => routes).toEqual(expect.arrayContaining(expectedRoutes));
    expect(routes.toSorted()).toEqual(expectedRoutes.toSorted());
  }).toPass({ timeout: 60_000 });
}

// Opens a round, which covers its committee's mounted Activity tab.
test.beforeEach(async ({ signUp, openApp }) => {
  admin = await signUp('Ayesha Khan');
  const members = ['Bilal Ahmed', 'Sana Malik'];
  openCommittee = await createActiveCommittee(admin, { name: 'Open', members });
  otherCommittee = await createActiveCommittee(admin, { name: 'Other', members });
  page = await openApp(admin);
  await waitForLiveUpdates(page);
  for (const { rounds } of [openCommittee, otherCommittee]) {
    await waitForPersistedCache(page, `"round","${rounds[0].id}"`);
  }
  await pressButton(page, /^Open, /);
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText('started the committee')).toBeVisible();
  await page.getByRole('tab', { name: 'Rounds' }).click();
  await pressButton(page, /Ayesha Khan's turn/);
  await expect(getContributionRow(page, 'Bilal Ahmed')).toContainText('Due');
});

test("a live event refetches its committee's visible queries and the summaries", async () => {
  await expectRefetches(openCommittee, ['/committees/{id}', '/rounds/{id}', ...SUMMARY_ROUTES]);
});

test("another committee's live event refetches only the summaries", async () => {
  await expectRefetches(otherCommittee, SUMMARY_ROUTES);
});

test('a screen that was covered during a live event refetches when it is shown', async () => {
  await recordPartPayment(openCommittee);
  await expect(getContributionRow(page, 'Bilal Ahmed')).toContainText('9,900');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Activity' }).click();

  await expect(page.getByText(/cash from Bilal Ahmed/)).toBeVisible();
});
