import { createDraftCommittee, expect, getRecords, test } from '../support';

test('3. Join by code', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createDraftCommittee(admin, { name: 'Eid Committee' });
  const adminPage = await openApp(admin, `/committees/${committee.id}/invite`);
  await adminPage.getByRole('button', { name: 'Share invite' }).click();
  const code = await adminPage.getByTestId('invite-code').innerText();
  expect((await getRecords(adminPage)).sharedTexts[0]).toContain(code.replace(' ', ''));

  const memberPage = await openApp(await signUp('Bilal Ahmed'));
  await memberPage.getByRole('button', { name: 'Join' }).click();
  await memberPage.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await expect(memberPage.getByRole('heading', { name: 'Eid Committee' })).toBeVisible();
  await memberPage.getByRole('button', { name: 'Join', exact: true }).click();
  await memberPage.getByRole('button', { name: 'Done' }).click();

  await adminPage.getByRole('button', { name: '1 request is waiting' }).click();
  await expect(adminPage.getByRole('heading', { name: 'Waiting for you' })).toBeVisible();
  await adminPage.getByRole('button', { name: 'Approve Bilal Ahmed' }).click();

  const card = memberPage.getByTestId('committee-card');
  await expect(card).toContainText('Eid Committee');
  await expect(card.getByText('Member', { exact: true })).toBeVisible();
});
