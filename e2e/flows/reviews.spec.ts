import {
  blockLiveUpdates,
  collectRound,
  createActiveCommittee,
  expect,
  getData,
  getRound,
  reviewProof,
  test,
} from '../support';
import { attachImage } from '../support/proofs';
import { getContributionRow, getRoundPath } from '../support/rounds';
import { createRoundScenario } from '../support/roundScenario';
import { pressButton } from '../support/wizard';

test('a stale review shows "Already handled" and reloads the round', async ({
  signUp,
  openApp,
}) => {
  const { admin, committee, loadContribution } = await createRoundScenario(signUp);
  const page = await openApp(admin, getRoundPath(committee), { beforeLoad: blockLiveUpdates });
  await pressButton(page, /^Zara Sheikh/);
  await expect(page.getByText('1 of 2')).toBeVisible();
  await reviewProof(admin, await loadContribution('Zara'), 'Rejected on another phone');

  await pressButton(page, 'Confirm');

  await expect(page.getByRole('alert')).toHaveText('Already handled');
  await pressButton(page, 'Close');
  await expect(getContributionRow(page, 'Zara Sheikh')).toContainText('Rejected on another phone');
});

test('the viewer zooms with a double tap and its buttons, and pans', async ({
  signUp,
  openApp,
}) => {
  const { admin, loadContribution } = await createRoundScenario(signUp);
  const { latestPayment } = await loadContribution('Bilal');
  const page = await openApp(admin, `/proofs/${latestPayment?.proofId}`);
  const proof = page.getByTestId('zoomed-proof');

  await pressButton(page, 'Zoom in');
  await expect(proof).toHaveCSS('transform', 'matrix(2, 0, 0, 2, 0, 0)');

  await page.mouse.move(20, 400);
  await page.mouse.down();
  await page.mouse.move(380, 400, { steps: 12 });
  await page.mouse.up();
  await expect(proof).toHaveCSS('transform', 'matrix(2, 0, 0, 2, 195, 0)');

  await page.mouse.dblclick(200, 400);
  await expect(proof).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
});

test('a double tap records one payout, with its image', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createActiveCommittee(admin, { members: ['Bilal Ahmed'] });
  await collectRound(admin, committee);
  const page = await openApp(admin, `${getRoundPath(committee)}/payout`);
  await attachImage(page);
  await pressButton(page, 'Confirm payout');

  await page.getByRole('button', { name: 'Record payout' }).dblclick();

  await expect
    .poll(() => getRound(admin, committee))
    .toMatchObject({ payoutStatus: 'paid', payoutProofId: expect.any(String) });
  await expect(page.getByRole('dialog')).toBeHidden();
  const { items } = await getData(
    admin.api.GET('/activity', { params: { query: { committeeId: committee.id } } }),
  );
  expect(items.filter(({ kind }) => kind === 'payout_recorded')).toHaveLength(1);
});
