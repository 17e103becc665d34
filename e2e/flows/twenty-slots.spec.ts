import type { Page } from '@playwright/test';

import {
  expect,
  formatMoney,
  getCommittee,
  getContribution,
  getData,
  importCommittee,
  submitProof,
  test,
  withId,
  type TestUser,
} from '../support';
import { submitProofForm } from '../support/proofs';

const CONTRIBUTION_MINOR = 25_000_000;
const CASH_MEMBER_NAMES = ['Nasreen', 'Rubina', 'Tariq', 'Shazia', 'Imran'];
const SLOT_COUNTS = {
  Sana: 3,
  Bilal: 2,
  Hamza: 1,
  Zara: 2,
  Farah: 2,
  Omar: 1,
  Hina: 1,
  Asad: 1,
  Maryam: 1,
};

const formatShares = (shareCount: number) => formatMoney(shareCount * CONTRIBUTION_MINOR, 'PKR');

/** The admin, nine app members and five cash members hold 20 slots. Round 4 is Hamza's turn. */
async function importTwentySlots(admin: TestUser, users: TestUser[]) {
  const extraSlotNames = Object.entries(SLOT_COUNTS).flatMap(([name, slotCount]) =>
    Array.from({ length: slotCount - 1 }, (_, index) => `${name} ${index + 2}`),
  );
  const committee = await importCommittee(admin, {
    contributionMinor: CONTRIBUTION_MINOR,
    currentRound: 4,
    members: [...users, ...extraSlotNames, ...CASH_MEMBER_NAMES],
  });
  const getSlotId = (name?: string) =>
    committee.memberships.find(({ displayName }) => displayName === name)!.id;
  for (const name of extraSlotNames) {
    const body = { payerMembershipId: getSlotId(name.split(' ')[0]) };
    await admin.api.PATCH('/memberships/{id}', { ...withId(getSlotId(name)), body });
  }
  return committee;
}

async function getDueShareCounts(users: TestUser[]) {
  const shareCounts: Record<string, number> = {};
  for (const user of users) {
    const { items } = await getData(user.api.GET('/committees'));
    shareCounts[user.displayName] = items[0]!.balanceMinor / CONTRIBUTION_MINOR;
  }
  return shareCounts;
}

async function payAllSlots(page: Page, slotCount: number) {
  await expect(page.getByTestId('payment-totals')).toContainText(formatShares(slotCount));
  await page.getByRole('button', { name: 'Add proof' }).first().click();
  for (let paidCount = 1; paidCount <= slotCount; paidCount++) {
    await submitProofForm(page);
    await page.getByRole('button', { name: paidCount < slotCount ? /^Next:/ : 'Done' }).click();
  }
  await expect(page.getByRole('heading', { name: 'Nothing to pay' })).toBeVisible();
}

test('15 people with 20 slots pay round 4, and it is paid out', async ({ signUp, openApp }) => {
  test.slow();
  const admin = await signUp('Ayesha');
  const users: TestUser[] = [];
  for (const name of Object.keys(SLOT_COUNTS)) users.push(await signUp(name));
  const [sana, ...otherUsers] = users as [TestUser, ...TestUser[]];
  const committee = await importTwentySlots(admin, users);
  expect(committee.slotCount).toBe(20);
  expect(await getDueShareCounts(users)).toEqual({ ...SLOT_COUNTS, Hamza: 0 });

  await test.step('the app members send their proofs', async () => {
    const page = await openApp(sana, '/payments');
    await payAllSlots(page, 3);
    await page.close();
    for (const user of otherUsers) {
      const params = { query: { filter: 'payable' } } as const;
      const { items } = await getData(user.api.GET('/contributions', { params }));
      for (const contribution of items) await submitProof(user, contribution);
    }
  });

  const page = await openApp(admin, '/payments');

  await test.step('the admin records the cash', async () => {
    await page.getByRole('button', { name: 'Record my payment' }).click();
    await page.getByRole('button', { name: 'Record cash' }).click();
    await page.getByRole('radio', { name: 'To collect, 5' }).click();
    await expect(page.getByTestId('payment-totals')).toContainText(formatShares(5));
    for (const name of CASH_MEMBER_NAMES) {
      await page.getByRole('button', { name: `Got cash from ${name}` }).click();
      await page.getByRole('button', { name: 'Record cash' }).click();
    }
    await expect(page.getByRole('heading', { name: 'Nothing to collect' })).toBeVisible();
  });

  await test.step('the admin confirms the proofs', async () => {
    await page.getByRole('radio', { name: 'To review, 13' }).click();
    await page.getByRole('button', { name: 'Review', exact: true }).click();
    for (let position = 1; position <= 13; position++) {
      await expect(page.getByText(`${position} of 13`, { exact: true })).toBeVisible();
      await page.getByRole('button', { name: 'Confirm', exact: true }).click();
    }
    await expect(page.getByText('13 of 13')).toBeHidden();
  });

  const { roundId } = await getContribution(admin, committee);
  await page.goto(`/committees/${committee.id}/rounds/${roundId}/payout`);
  await expect(page.getByText(formatShares(19)).first()).toBeVisible();
  await page.getByRole('button', { name: 'Confirm payout' }).click();
  await page.getByRole('button', { name: 'Record payout' }).click();

  await expect(page.getByRole('heading', { name: 'Hamza has the pot' })).toBeVisible();
  expect((await getCommittee(admin, committee.id)).currentRound).toBe(5);
});
