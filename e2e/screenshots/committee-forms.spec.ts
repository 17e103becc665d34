import {
  captureScreen,
  createActiveCommittee,
  createDraftCommittee,
  expect,
  failRequests,
  getDate,
  pickDateTime,
  test,
} from '../support';
import { URDU_NAMES } from '../support/members';
import { fillField, fillRoster, fillTerms, pressButton } from '../support/wizard';

test('create wizard', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp('Ayesha Khan'), '/create');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Enter an amount')).toBeVisible();
  await captureScreen(page, 'committees/create-invalid');

  await fillTerms(page);
  await pressButton(page, /^Start date/);
  await pickDateTime(page, getDate(22));
  await captureScreen(page, 'committees/create-terms');

  await pressButton(page, /PKR/);
  await captureScreen(page, 'committees/create-currency');
  await page.getByRole('radio', { name: 'Pakistani rupee' }).click();

  await pressButton(page, 'Continue');
  await fillField(page, 'Where to pay (optional)', 'JazzCash 0300 1234567');
  await captureScreen(page, 'committees/create-slots');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'committees/create-review');

  await failRequests(page, /^\/committees$/);
  await pressButton(page, 'Create committee');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'committees/create-failed');
});

test('bring-in wizard', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp('Ayesha Khan'), '/import');
  await fillTerms(page);
  await captureScreen(page, 'committees/import-terms');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'committees/import-roster-empty');
  await fillField(page, 'Names in payout order', URDU_NAMES.join('\n'));
  await page.getByRole('checkbox', { name: 'ثنا ملک' }).last().click();
  await captureScreen(page, 'committees/import-roster-urdu');
  await fillField(page, 'Names in payout order', '');
  await fillRoster(page);
  await captureScreen(page, 'committees/import-roster');

  await pressButton(page, 'Continue');
  await fillField(page, 'Current round', '4');
  await captureScreen(page, 'committees/import-progress');

  await page.getByRole('switch').click();
  await pressButton(page, /^Round 2/);
  await page.getByRole('checkbox', { name: 'Hamza Ali' }).click();
  await captureScreen(page, 'committees/import-arrears-sheet');
  await pressButton(page, 'Done');
  await captureScreen(page, 'committees/import-arrears');

  await pressButton(page, 'Continue');
  await expect(page.getByText('Owed from earlier rounds')).toBeVisible();
  await captureScreen(page, 'committees/import-review');
});

for (const [status, createCommittee] of Object.entries({
  draft: createDraftCommittee,
  active: createActiveCommittee,
})) {
  test(`edit, ${status}`, async ({ signUp, openApp }) => {
    const admin = await signUp('Ayesha Khan');
    const { id } = await createCommittee(admin, { members: ['Bilal Ahmed'] });
    const page = await openApp(admin, `/committees/${id}/edit`);
    await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
    await captureScreen(page, `committees/edit-${status}`);
  });
}
