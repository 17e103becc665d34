import {
  captureScreen,
  collectRound,
  createActiveCommittee,
  expect,
  payOutRound,
  pickImage,
  setOffline,
  test,
} from '../support';
import { getRoundPath } from '../support/rounds';
import { createRoundScenario, SCENARIO_SIZES } from '../support/roundScenario';
import { pressButton } from '../support/wizard';

for (const [sizeName, size] of Object.entries(SCENARIO_SIZES)) {
  test(`payout of ${sizeName} size`, async ({ signUp, openApp }) => {
    const { admin, recipient, committee } = await createRoundScenario(signUp, size);
    // The first pass confirms a part payment, and the second collects its balance.
    await collectRound(admin, committee);
    await collectRound(admin, committee);
    const page = await openApp(admin, `${getRoundPath(committee)}/payout`);
    await expect(page.getByText('= Hand over')).toBeVisible();
    await captureScreen(page, `payout/form-${sizeName}`);

    await pickImage(page.getByRole('button', { name: 'Gallery' }));
    await expect(page.getByRole('button', { name: 'Remove' })).toBeVisible();
    await pressButton(page, 'Confirm payout');
    await captureScreen(page, `payout/confirmation-${sizeName}`);

    await pressButton(page, 'Record payout');
    await expect(page.getByRole('heading', { name: /has the pot$/ })).toBeVisible();
    await captureScreen(page, `payout/recorded-${sizeName}`);

    const recipientPage = await openApp(recipient, getRoundPath(committee));
    await expect(recipientPage.getByText(/reach you\?$/)).toBeVisible();
    await captureScreen(recipientPage, `payout/recipient-${sizeName}`);

    await pressButton(recipientPage, 'Received');
    await captureScreen(recipientPage, `payout/acknowledgement-${sizeName}`);

    await pressButton(recipientPage, 'Yes, I received it');
    await expect(recipientPage.getByText(/^Answered by Sana/)).toBeVisible();
    await captureScreen(recipientPage, `payout/received-${sizeName}`);
  });
}

test('payout that is not ready, offline, then the last one', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createActiveCommittee(admin, {
    members: ['Bilal Ahmed', 'نسرین بی بی'],
    autoConfirmRecipient: false,
  });
  const page = await openApp(admin, `${getRoundPath(committee)}/payout`);
  await expect(page.getByRole('heading', { name: 'Not ready for payout' })).toBeVisible();
  await captureScreen(page, 'payout/not-ready');

  await collectRound(admin, committee);
  await expect(page.getByRole('button', { name: 'Confirm payout' })).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText('Connect to review')).toBeVisible();
  await captureScreen(page, 'payout/offline');

  for (const { number } of committee.rounds) await payOutRound(admin, committee, number);
  const completedPage = await openApp(admin, `${getRoundPath(committee, 3)}/paid`);
  await expect(
    completedPage.getByText('Everyone has had their turn').filter({ visible: true }),
  ).toBeVisible();
  await captureScreen(completedPage, 'payout/completed');
});
