import {
  createDraftCommittee,
  expect,
  getCommittee,
  getContribution,
  getDate,
  getRecords,
  getRound,
  payOutRound,
  reviewProof,
  setOffline,
  test,
  withId,
} from '../support';
import { submitProofForm, waitForPersistedCache } from '../support/proofs';
import { enterLatestCode, requestCode } from '../support/signIn';
import { pressButton } from '../support/wizard';

const MEMBER_TIME_ZONE = 'America/Toronto';
const MEMBER_NAME = 'Bilal Ahmed';

const formatLocalTime = (instant) =>
  new Date(instant).toLocaleTimeString('en-GB', { timeZone: MEMBER_TIME_ZONE });

test('a member abroad with an unstable connection goes from invite to payout', async ({
  server,
  signUp,
  openApp,
}) => {
  const admin = await signUp('Ayesha Khan');
  let committee = await createDraftCommittee(admin, {
    members: ['Nasreen Bibi'],
    slotCount: 3,
    startDate: getDate(5),
  });
  const page = await openApp(null, `/join/${committee.inviteCode}`, {
    timeZone: MEMBER_TIME_ZONE,
    permissions: { notifications: 'undetermined' },
  });
  const card = page.getByTestId('committee-card');
  const openTab = (name) => page.getByRole('tab', { name }).click();
  const getScheduledReminders = async () => (await getRecords(page)).scheduledNotifications;

  async function runWhileOffline(action) {
    await setOffline(page, true);
    await action();
    await setOffline(page, false);
  }

  await test.step('signs in from the link and joins', async () => {
    await requestCode(page, '+1 416 555 0134');
    await enterLatestCode(page, server);
    await page.getByRole('textbox', { name: 'Your name' }).fill(MEMBER_NAME);
    await runWhileOffline(async () => {
      await pressButton(page, 'Continue');
      await expect(page.getByRole('alert')).toContainText("Couldn't connect");
    });
    await pressButton(page, 'Continue');
    await expect(page.getByText('Family Committee')).toBeVisible();
    await pressButton(page, 'Join');
    await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
    await pressButton(page, 'Done');

    await runWhileOffline(async () => {
      const { memberships } = await getCommittee(admin, committee.id);
      const request = memberships.find(({ status }) => status === 'pending');
      await admin.api.POST('/memberships/{id}/approve', withId(request.id));
      committee = (await admin.api.POST('/committees/{id}/start', withId(committee.id))).data;
    });
    await expect(card).toContainText('Due');
  });

  await test.step('gets reminders at 09:00 local time', async () => {
    await pressButton(page, 'Allow notifications');
    await expect.poll(getScheduledReminders).not.toEqual([]);
    const [reminder] = await getScheduledReminders();
    expect(formatLocalTime(reminder.scheduledAt)).toBe('09:00:00');
  });

  await test.step('sends a proof offline, across a restart', async () => {
    await waitForPersistedCache(page, 'payment_reminder');
    await runWhileOffline(async () => {
      await pressButton(page, 'Add proof');
      await submitProofForm(page);
      await pressButton(page, 'Done');
      await page.goto('/');
      await expect(card).toContainText('Queued');
    });
    await expect(card).toContainText('Submitted');
  });

  await test.step('replaces a rejected proof from the Inbox', async () => {
    await runWhileOffline(async () => {
      const contribution = await getContribution(admin, committee, { memberName: MEMBER_NAME });
      await reviewProof(admin, contribution, 'The photo is blurred');
    });
    await openTab('Inbox');
    await pressButton(page, /The photo is blurred/);
    await pressButton(page, /^Add .*proof/);
    await submitProofForm(page);
    await expect(page.getByRole('heading', { name: 'Proof sent' })).toBeVisible();
    await pressButton(page, 'Done');
    await pressButton(page, 'Back');
    await payOutRound(admin, committee, 1);
  });

  await test.step('finds a reminder that was sent while offline in the Inbox', async () => {
    const getNextRound = async () => (await getScheduledReminders())[0]?.data.payload.roundNumber;
    await expect.poll(getNextRound).toBe(2);
    const [reminder] = await getScheduledReminders();
    await runWhileOffline(async () => {
      await server.setClock(reminder.scheduledAt);
      await server.runJobs();
    });
    await pressButton(page, /Your payment for round 2/);
    await expect(page.getByRole('heading', { name: 'Round 2 of 3' })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('acknowledges the last payout', async () => {
    await runWhileOffline(async () => {
      await payOutRound(admin, committee, 2);
      await payOutRound(admin, committee, 3);
    });
    await pressButton(page, /Your pot has been paid out/);
    await pressButton(page, 'Received');
    await pressButton(page, 'Yes, I received it');
    await expect(page.getByRole('dialog')).toBeHidden();
    expect((await getRound(admin, committee, 3)).acknowledgement).toBe('received');

    await pressButton(page, 'Back');
    await openTab('Home');
    await expect(card).toContainText('Completed');
  });
});
