import {
  createDraftCommittee,
  expect,
  getRecords,
  importCommittee,
  setLocale,
  test,
} from '../support';
import { getMemberPath } from '../support/members';

test('a member claims a name-only slot with its history, from a message in Urdu', async ({
  signUp,
  openApp,
}) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await importCommittee(admin, {
    currentRound: 3,
    members: ['Bilal', 'Sana', 'Rubina'],
  });
  const adminPage = await openApp(admin, `/committees/${committee.id}/invite`);
  await adminPage.getByRole('button', { name: 'Rubina' }).click();
  await setLocale(adminPage, 'ur');
  await adminPage.getByRole('button', { name: 'دعوت بھیجیں' }).click();
  const [message = ''] = (await getRecords(adminPage)).sharedTexts;
  await setLocale(adminPage, 'en');

  const memberPage = await openApp(await signUp('Rubina Aslam'), '/join');
  await memberPage.getByRole('textbox', { name: 'Invite code' }).fill(message);
  await expect(memberPage.getByText('This code is for the slot "Rubina"')).toBeVisible();
  await memberPage.getByRole('button', { name: 'Join', exact: true }).click();

  await adminPage.getByRole('button', { name: 'Close' }).click();
  await adminPage.getByRole('button', { name: '1 request is waiting' }).click();
  await expect(adminPage.getByText('Used the code for slot 4, "Rubina"')).toBeVisible();
  await adminPage.getByRole('button', { name: 'Approve Rubina Aslam' }).click();

  await memberPage.getByRole('button', { name: 'Open committee' }).click();
  await memberPage.getByRole('tab', { name: 'Members' }).click();
  await expect(memberPage.getByRole('button', { name: 'Rubina (you)' })).toContainText(
    'Slot 4 · turn 4 · 2 paid',
  );
});

test('an unlinked member loses the committee, and the slot keeps its history', async ({
  signUp,
  openApp,
}) => {
  const admin = await signUp('Ayesha Khan');
  const member = await signUp('Bilal Ahmed');
  const committee = await importCommittee(admin, { currentRound: 3, members: [member, 'Sana'] });
  const memberPage = await openApp(member);
  await expect(memberPage.getByTestId('committee-card')).toBeVisible();

  const page = await openApp(admin, getMemberPath(committee, 'Bilal Ahmed'));
  await page.getByRole('button', { name: 'Unlink account' }).click();
  await page.getByRole('button', { name: 'Lost their number' }).click();
  await page.getByRole('button', { name: 'Unlink account', exact: true }).click();

  await expect(page.getByText('Name only', { exact: true })).toBeVisible();
  await expect(page.getByText('2 of 3 rounds')).toBeVisible();
  await expect(memberPage.getByRole('heading', { name: 'No committees yet' })).toBeVisible();
});

test('an invite link that is opened while signed out leads to the preview', async ({
  signUp,
  openApp,
  server,
}) => {
  const committee = await createDraftCommittee(await signUp('Ayesha Khan'), {
    name: 'Eid Committee',
  });
  const page = await openApp(null, `/join/${committee.inviteCode}`);

  await page.getByRole('radio', { name: 'E-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill('sana@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await expect(codeField).toBeAttached();
  await codeField.fill(await server.getSignInCode('sana@example.com'));
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sana Malik');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Eid Committee' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join', exact: true })).toBeVisible();
});

test('removing a member frees the turn, blocks Start and stays in Activity', async ({
  signUp,
  openApp,
}) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createDraftCommittee(admin, { members: ['Bilal', 'Sana', 'Hamza'] });
  const page = await openApp(admin, `/committees/${committee.id}/members`);

  await page.getByRole('button', { name: 'Sana' }).click();
  await page.getByRole('button', { name: 'Remove from committee' }).click();
  await page.getByRole('button', { name: 'Remove from committee', exact: true }).click();

  await expect(page.getByRole('button', { name: '1 slot is open' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Hamza' })).toContainText('turn 4');
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText(/removed Sana/)).toBeVisible();
  await page.getByRole('tab', { name: 'Rounds' }).click();
  await page.getByRole('button', { name: /^Start/ }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'Fill all 4 slots' })).toBeVisible();
});
