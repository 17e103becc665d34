import { createDraftCommittee, expect, getCommittee, test as baseTest } from '../support';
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
  const handle = page.getByTestId('drag-handle').last();
  await handle.hover();
  const { x = 0, y = 0, height = 0 } = (await handle.boundingBox()) ?? {};

  await page.mouse.down();
  // The list stops scrolling once it holds the row.
  await expect(page.getByTestId('payout-order')).toHaveCSS('overflow-y', 'hidden');
  await page.mouse.move(x, y - 1.5 * height, { steps: 40 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Turn 2: Hamza' })).toBeVisible();
});
