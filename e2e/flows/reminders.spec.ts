import {
  createActiveCommittee,
  expect,
  getContribution,
  getDate,
  getInstant,
  getRecords,
  openNotification,
  pickDateTime,
  setOffline,
  submitProof,
  t,
  test,
  waitForLiveUpdates,
} from '../support';
import { getSubmitPath, submitProofForm } from '../support/proofs';
import { enterLatestCode, requestCode } from '../support/signIn';

const UNDETERMINED = { permissions: { notifications: 'undetermined' } };

let member;
let committee;

test.beforeEach(async ({ signUp }) => {
  member = await signUp('Bilal Ahmed');
  committee = await createActiveCommittee(await signUp('Ayesha Khan'), {
    members: [member],
    startDate: getDate(5),
  });
});

async function getScheduledTimes(page) {
  const { scheduledNotifications } = await getRecords(page);
  return scheduledNotifications.map(({ scheduledAt }) => new Date(scheduledAt));
}

async function waitForScheduledReminder(page) {
  await expect.poll(() => getScheduledTimes(page)).not.toEqual([]);
  return (await getRecords(page)).scheduledNotifications[0].data;
}

async function expectNoPrompt(page) {
  await waitForLiveUpdates(page);
  await page.waitForLoadState('networkidle');
  await expect(page.getByText(t('reminders.permission.title'))).toBeHidden();
  expect((await getRecords(page)).permissionRequests).toEqual([]);
}

test('a personal reminder is scheduled on the device', async ({ openApp }) => {
  const page = await openApp(member, `/committees/${committee.id}/reminders`);

  await page.getByRole('button', { name: t('reminders.add') }).click();
  await page.getByRole('radio', { name: t('reminders.form.on') }).click();
  await page.getByRole('button', { name: t('reminders.form.timeOfDay') }).click();
  await pickDateTime(page, '20:30');
  await page.getByRole('button', { name: t('common.save') }).click();

  await expect
    .poll(() => getScheduledTimes(page))
    .toContainEqual(getInstant(committee.startDate, '20:30'));
});

test('reminders are withdrawn once the proof is submitted', async ({ openApp }) => {
  const page = await openApp(member);
  await waitForScheduledReminder(page);

  await submitProof(member, await getContribution(member, committee));

  await expect.poll(() => getScheduledTimes(page)).toEqual([]);
});

test('reminders are withdrawn once the proof is queued', async ({ openApp }) => {
  const page = await openApp(
    member,
    getSubmitPath(committee, await getContribution(member, committee)),
  );
  await waitForScheduledReminder(page);
  await page.getByRole('button', { name: 'Gallery' }).waitFor();
  await setOffline(page, true);

  await submitProofForm(page);

  await expect.poll(() => getScheduledTimes(page)).toEqual([]);
});

test('a tap on a reminder opens its round', async ({ openApp }) => {
  const page = await openApp(member);

  await openNotification(page, await waitForScheduledReminder(page));

  await expect(page.getByRole('heading', { name: 'Round 1 of 2' })).toBeVisible();
});

test('a tap before sign-in opens its round after sign-in', async ({ server, openApp }) => {
  const { data: reminders } = await member.api.GET('/reminders');
  // The member's first code was sent a moment ago, and the server spaces codes apart.
  await server.setClock(new Date(Date.now() + 60_000));
  const page = await openApp(null);
  await openNotification(page, reminders.items[0]);

  await requestCode(page, member.address);
  await enterLatestCode(page, server);

  await expect(page.getByRole('heading', { name: 'Round 1 of 2' })).toBeVisible();
});

test('reminders are scheduled once the user allows notifications', async ({ openApp }) => {
  const page = await openApp(member, '/', UNDETERMINED);

  await page.getByRole('button', { name: t('reminders.permission.allow') }).click();

  await expect.poll(() => getScheduledTimes(page)).not.toEqual([]);
});

test('a declined permission prompt does not return', async ({ openApp }) => {
  const page = await openApp(member, '/', UNDETERMINED);
  await page.getByRole('button', { name: t('components.notNow') }).click();

  await page.reload();

  await expectNoPrompt(page);
});

test('a user with nothing to pay is not asked for permission', async ({ signUp, openApp }) => {
  await expectNoPrompt(await openApp(await signUp('Sana Malik'), '/', UNDETERMINED));
});
