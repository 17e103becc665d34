import { captureScreen, expect, reviewProof, setOffline, test } from '../support';
import { createRoundScenario, SCENARIO_SIZES } from '../support/roundScenario';
import { pressButton } from '../support/wizard';

for (const [sizeName, size] of Object.entries(SCENARIO_SIZES)) {
  test(`review of ${sizeName} size`, async ({ signUp, openApp }) => {
    const { admin, loadContribution } = await createRoundScenario(signUp, size);
    const page = await openApp(
      admin,
      `/review?contributionId=${(await loadContribution('Bilal')).id}`,
    );
    await expect(page.getByText(/This reference was also used for/)).toBeVisible();
    await captureScreen(page, `review/duplicate-${sizeName}`);

    await pressButton(page, 'Compare');
    await expect(page.getByText('Same reference')).toBeVisible();
    await captureScreen(page, `review/compare-${sizeName}`);

    await pressButton(page, 'Back');
    await pressButton(page, 'Confirm');
    await expect(page.getByText('2 of 2')).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
    await captureScreen(page, `review/part-payment-${sizeName}`);

    await pressButton(page, 'Reject');
    await pressButton(page, 'Reject proof');
    await captureScreen(page, `review/reject-${sizeName}`);
  });
}

test('review in the viewer, offline, and handled elsewhere', async ({ signUp, openApp }) => {
  const { admin, loadContribution } = await createRoundScenario(signUp);
  const contribution = await loadContribution('Zara');
  const page = await openApp(admin, `/review?contributionId=${contribution.id}`);
  await pressButton(page, "View Zara Sheikh's proof");
  await captureScreen(page, 'review/viewer');

  await pressButton(page, 'Close');
  await setOffline(page, true);
  await expect(page.getByText('Connect to review')).toBeVisible();
  await captureScreen(page, 'review/offline');

  await reviewProof(admin, contribution);
  await setOffline(page, false);
  await expect(page.getByText('Already handled')).toBeVisible();
  await captureScreen(page, 'review/handled');
});

test('review when empty', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp('Ayesha Khan'), '/review');
  await expect(page.getByRole('heading', { name: 'Nothing to review' })).toBeVisible();
  await captureScreen(page, 'review/empty');
});
