import { createDraftCommittee, expect, getCommittee, test } from '../support';
import { pressButton, ROSTER } from '../support/wizard';

test('4. Start is blocked when slots are unfilled', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const { id } = await createDraftCommittee(admin, { slotCount: 5, members: ROSTER.slice(1, 4) });
  const page = await openApp(admin, `/committees/${id}`);

  await pressButton(page, 'Start committee');

  await expect(page.getByText('Fill all 5 slots')).toBeVisible();
  expect((await getCommittee(admin, id)).status).toBe('draft');
});
