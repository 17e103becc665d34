import { createDraftCommittee, expect, getCommittee, test as baseTest } from '../support';
import { createMemberNames } from '../support/members';
import type { Page } from '@playwright/test';

interface Editor {
  page: Page;
  getSavedOrder(): Promise<string[]>;
}

const test = baseTest.extend<{ editor: Editor }>({
  editor: async ({ signUp, openApp }, use) => {
    const admin = await signUp('Ayesha');
    const { id } = await createDraftCommittee(admin, { members: ['Bilal', 'Sana', 'Hamza'] });
    await use({
      page: await openApp(admin, `/committees/${id}/payout-order`),
      async getSavedOrder() {
        const { memberships } = await getCommittee(admin, id);
        return memberships
          .sort((first, second) => (first.payoutRound ?? 0) - (second.payoutRound ?? 0))
          .map(({ displayName }) => displayName);
      },
    });
  },
});

/** Presses the drag handle at `index` and returns its bounding box. */
async function holdHandle(page: Page, index: number) {
  const handle = page.getByTestId('drag-handle').nth(index);
  await handle.hover();
  const box = (await handle.boundingBox())!;
  await page.mouse.down();
  // The list stops scrolling once it holds the row.
  await expect(page.getByTestId('payout-order')).toHaveCSS('overflow-y', 'hidden');
  return box;
}

test('the payout order changes without dragging', async ({ editor: { page, getSavedOrder } }) => {
  await page.getByRole('button', { name: 'Turn 4: Hamza' }).click();
  await page.getByRole('radio', { name: 'Bilal' }).click();
  await page.getByRole('button', { name: 'Turn 1: Ayesha' }).click();
  await page.getByRole('button', { name: 'Move down' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Payout order saved')).toBeVisible();
  expect(await getSavedOrder()).toEqual(['Hamza', 'Ayesha', 'Bilal', 'Sana']);
});

test('a draw keeps a member who was just moved and pinned', async ({
  editor: { page, getSavedOrder },
}) => {
  await page.getByRole('button', { name: 'Turn 3: Sana' }).click();
  await page.getByRole('radio', { name: 'Ayesha' }).click();
  await page.getByRole('switch', { name: 'Pin Sana' }).click();
  await page.getByRole('button', { name: 'Shuffle' }).click();
  await page.getByRole('button', { name: 'Draw now' }).click();
  await expect(page.getByText('drew turn 2')).toBeVisible();

  const order = await getSavedOrder();
  expect(order[0]).toBe('Sana');
  await expect(page.getByText(`${order[1]} drew turn 2`)).toBeVisible();
  await page.getByRole('button', { name: 'See the full order' }).click();
  await expect(page.getByRole('button', { name: /^Turn \d/ })).toContainText(order);
});

test('a row follows its handle to another turn', async ({ editor: { page } }) => {
  const { x, y, height } = await holdHandle(page, 3);
  await page.mouse.move(x, y - 1.5 * height, { steps: 40 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Turn 2: Hamza' })).toBeVisible();
});

test('a row held at the edge scrolls to the last turn, also after a drop in place', async ({
  signUp,
  openApp,
}) => {
  const admin = await signUp('Ayesha');
  const { id } = await createDraftCommittee(admin, { members: createMemberNames(29) });
  const page = await openApp(admin, `/committees/${id}/payout-order`);
  const list = page.getByTestId('payout-order');
  await holdHandle(page, 2);
  await page.mouse.up();
  await expect(list).not.toHaveCSS('overflow-y', 'hidden');
  await list.evaluate((element) => (element.scrollTop = 150));

  const { x } = await holdHandle(page, 4);
  const { y, height } = (await list.boundingBox())!;
  await page.mouse.move(x, y + height - 5, { steps: 40 });
  await expect
    .poll(() =>
      list.evaluate((element) => element.scrollHeight - element.scrollTop - element.clientHeight),
    )
    .toBeLessThan(5);
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Turn 30: Hamza Ali' })).toBeVisible();
});
