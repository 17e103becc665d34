import type { Locator } from '@playwright/test';

import { createDraftCommittee, expect, getData, importCommittee, test } from '../support';

const MEMBER_NAMES = Array.from({ length: 49 }, (_, index) => `Row ${index + 2}`);

/** A list mounts its rows in batches, so this waits until their number stops growing. */
async function countMountedRows(rows: Locator) {
  await expect(rows.first()).toBeVisible();
  let previousCount;
  let rowCount = await rows.count();
  while (rowCount !== previousCount) {
    await rows.page().waitForTimeout(500);
    [previousCount, rowCount] = [rowCount, await rows.count()];
  }
  return rowCount;
}

for (const [screen, getPath] of Object.entries({
  Members: () => 'members',
  Rounds: () => 'rounds',
  Invite: () => 'invite',
  Round: ({ rounds }) => `rounds/${rounds[0].id}`,
})) {
  test(`${screen} mounts a part of 50 rows`, async ({ signUp, openApp }) => {
    const admin = await signUp('Row 1');
    const committee = await importCommittee(admin, { currentRound: 1, members: MEMBER_NAMES });

    const page = await openApp(admin, `/committees/${committee.id}/${getPath(committee)}`);

    expect(await countMountedRows(page.getByText(/^Row \d+$/))).toBeLessThan(40);
  });
}

test('the register mounts a part of 2,500 cells', async ({ signUp, openApp }) => {
  const admin = await signUp('Row 1');
  const committee = await importCommittee(admin, { currentRound: 25, members: MEMBER_NAMES });

  const page = await openApp(admin, `/committees/${committee.id}/ledger`);

  expect(await countMountedRows(page.getByLabel(/, round \d+:/))).toBeLessThan(400);
});

test('Home mounts a part of 100 committees', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  await Promise.all(Array.from({ length: 100 }, () => createDraftCommittee(admin)));

  const page = await openApp(admin);

  expect(await countMountedRows(page.getByTestId('committee-card'))).toBeLessThan(30);
});

test('Activity mounts a part of 5,000 loaded entries', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const { id: committeeId } = await createDraftCommittee(admin);
  const activity = await getData(
    admin.api.GET('/activity', { params: { query: { committeeId } } }),
  );
  // One response stands for the 100 pages that scrolling would load.
  const items = Array.from({ length: 5_000 }, (_, index) => ({
    ...activity.items[0],
    id: String(index),
  }));

  const page = await openApp(admin, `/committees/${committeeId}/activity`, {
    beforeLoad: (newPage) =>
      newPage.route(/\/activity\?/, (route) => route.fulfill({ json: { items } })),
  });

  expect(await countMountedRows(page.getByText('created the committee'))).toBeLessThan(60);
});
