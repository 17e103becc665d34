import {
  createActiveCommittee,
  createDraftCommittee,
  expect,
  getCommittee,
  requestMembership,
  test,
} from '../support';
import { fillField, fillRoster, fillTerms, pressButton } from '../support/wizard';

test('a due date keeps its day on a phone west of UTC', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const startDate = `${new Date().getFullYear() + 1}-03-01`;
  const { id } = await createActiveCommittee(admin, { startDate, members: ['Bilal Ahmed'] });

  const page = await openApp(admin, `/committees/${id}`, { timeZone: 'America/Toronto' });

  await expect(page.getByText(/^Next due \w+, 1\sMar/)).toBeVisible();
});

test('arrears marked while bringing in show as overdue on their round', async ({
  signUp,
  openApp,
}) => {
  const page = await openApp(await signUp('Ayesha Khan'), '/import');
  await fillTerms(page);
  await pressButton(page, 'Continue');
  await fillRoster(page);
  await pressButton(page, 'Continue');
  await fillField(page, 'Current round', '3');

  await page.getByRole('switch', { name: 'Earlier rounds are fully paid' }).click();
  await pressButton(page, /^Round 2/);
  await page.getByRole('checkbox', { name: 'Hamza Ali' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Bring in committee');

  await expect(page.getByRole('button', { name: 'onboarded' })).toHaveText([/Paid/, /1 overdue/]);
});

test('an organiser listed three times owes three shares', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp('Ayesha Khan'), '/import');
  await fillTerms(page);
  await pressButton(page, 'Continue');
  await fillField(page, 'Names in payout order', 'Bilal\nAyesha\nSana\nAyesha\nAyesha 3');
  await pressButton(page, 'Continue');
  await expect(page.getByText("Bilal's turn")).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Bring in committee');
  await expect(page.getByText('1 of 5 confirmed')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(page.getByTestId('committee-card')).toContainText('Rs 30,000');
});

test("an edit reaches another member's Activity", async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const member = await signUp('Bilal Ahmed');
  const { id } = await createActiveCommittee(admin, { members: [member] });
  const memberPage = await openApp(member, `/committees/${id}/activity`);
  const page = await openApp(admin, `/committees/${id}`);

  await pressButton(page, 'Edit');
  await fillField(page, 'Grace days', '5');
  await pressButton(page, 'Save');

  await expect(memberPage.getByText('Ayesha Khan changed the grace days')).toBeVisible();
});

test('cancelling leaves a read-only history', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const { id } = await createActiveCommittee(admin, { members: ['Bilal Ahmed'] });
  const page = await openApp(admin, `/committees/${id}`);

  await pressButton(page, 'Terms and options');
  await pressButton(page, 'Cancel committee');
  await expect(page.getByText('Cancel Family Committee?')).toBeVisible();
  await pressButton(page, 'Cancel committee');

  await expect(page.getByText('This committee was cancelled')).toBeVisible();
  expect(await getCommittee(admin, id)).toMatchObject({ status: 'cancelled', actions: [] });
});

test("a draft's waiting request opens the Members tab each time", async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const { id, inviteCode } = await createDraftCommittee(admin);
  await requestMembership(await signUp('Bilal Ahmed'), inviteCode);
  const page = await openApp(admin, `/committees/${id}`);

  await pressButton(page, /1 request is waiting/);
  await page.getByRole('tab', { name: 'Rounds' }).click();
  await pressButton(page, /1 request is waiting/);

  await expect(page.getByRole('button', { name: 'Approve Bilal Ahmed' })).toBeVisible();
});

test('Back from a linked committee tab leads to Home', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const { id } = await createActiveCommittee(admin, { members: ['Bilal Ahmed'] });
  const page = await openApp(admin, `/committees/${id}/activity`);

  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'My committees' })).toBeVisible();
});
