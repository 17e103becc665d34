import {
  captureScreen,
  createDraftCommittee,
  expect,
  stallRequests,
  test,
  withId,
} from '../support';
import { createMemberNames, LARGEST_COMMITTEE } from '../support/members';

test('Payout order', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createDraftCommittee(admin, {
    slotCount: 7,
    members: createMemberNames(5),
  });
  const page = await openApp(admin, `/committees/${committee.id}/payout-order`);

  await page.getByRole('switch', { name: 'Pin Ayesha Khan' }).click();
  await captureScreen(page, 'payout-order/list');

  await page.getByRole('button', { name: 'Turn 2: Bilal Ahmed' }).click();
  await captureScreen(page, 'payout-order/move');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Shuffle' }).click();
  await captureScreen(page, 'payout-order/draw-ready');

  const releaseRequests = await stallRequests(page, /shuffle$/);
  await page.getByRole('button', { name: 'Draw now' }).click();
  await captureScreen(page, 'payout-order/drawing');

  releaseRequests();
  await expect(page.getByText('drew turn 2')).toBeVisible();
  await captureScreen(page, 'payout-order/drawn');
});

test('Payout order at the limits, then locked', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createDraftCommittee(admin, LARGEST_COMMITTEE);
  const page = await openApp(admin, `/committees/${committee.id}/payout-order`);

  await expect(page.getByRole('button', { name: 'Shuffle' })).toBeVisible();
  await captureScreen(page, 'payout-order/largest');

  await admin.api.POST('/committees/{id}/start', withId(committee.id));
  await expect(page.getByText('The order is locked')).toBeVisible();
  await captureScreen(page, 'payout-order/locked');
});
