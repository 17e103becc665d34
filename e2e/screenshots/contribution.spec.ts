import { captureScreen, expect, test } from '../support';
import { getContributionPath } from '../support/rounds';
import { createRoundScenario, SCENARIO_SIZES } from '../support/roundScenario';
import { pressButton } from '../support/wizard';

const FIRST_NAMES_BY_STATE = {
  empty: 'Nasreen',
  'own-share': 'Sana',
  submitted: 'Bilal',
  rejected: 'Hamza',
};

test('contribution in each state', async ({ signUp, openApp }) => {
  const { admin, committee, loadContribution } = await createRoundScenario(signUp);

  for (const [state, firstName] of Object.entries(FIRST_NAMES_BY_STATE)) {
    const page = await openApp(
      admin,
      getContributionPath(committee, await loadContribution(firstName)),
    );
    await expect(page.getByRole('progressbar', { name: /paid$/ })).toBeVisible();
    await captureScreen(page, `contribution/${state}`);
  }
});

for (const [sizeName, size] of Object.entries(SCENARIO_SIZES)) {
  test(`covered contribution of ${sizeName} size`, async ({ signUp, openApp }) => {
    const { admin, committee, loadContribution } = await createRoundScenario(signUp, size);
    const page = await openApp(
      admin,
      getContributionPath(committee, await loadContribution('Tariq')),
    );
    await expect(page.getByText(/^Covered by Ayesha/)).toBeVisible();
    await captureScreen(page, `contribution/covered-${sizeName}`);

    await pressButton(page, 'Settle this cover');
    await captureScreen(page, `contribution/settle-${sizeName}`);

    await pressButton(page, 'Not now');
    await pressButton(page, 'Reverse');
    await pressButton(page, 'Wrong member');
    await captureScreen(page, `contribution/reverse-${sizeName}`);

    await pressButton(page, 'Reverse payment');
    await expect(page.getByText(/^Reversed by Ayesha/)).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
    await captureScreen(page, `contribution/reversed-${sizeName}`);
  });
}
