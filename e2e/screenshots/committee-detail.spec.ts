import {
  captureScreen,
  createActiveCommittee,
  createDraftCommittee,
  expect,
  failRequests,
  getContribution,
  importCommittee,
  payOutRound,
  recordCash,
  requestMembership,
  reviewProof,
  setOffline,
  stallRequests,
  submitProof,
  test,
  withId,
} from '../support';
import { pressButton, ROSTER } from '../support/wizard';

const MEMBERS = ROSTER.slice(1);

test('active committee and its activity', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await importCommittee(admin, {
    currentRound: 4,
    members: MEMBERS,
    paymentInstructions: 'JazzCash 0300 1234567',
  });
  const findContribution = (memberName: string) =>
    getContribution(admin, committee, { memberName });
  for (const name of [...ROSTER.slice(6), 'Ayesha Khan'])
    await recordCash(admin, await findContribution(name));
  await reviewProof(
    admin,
    await submitProof(admin, await findContribution('Hamza Ali')),
    'The photo is blurred',
  );
  for (const name of ['Bilal Ahmed', 'Zara Sheikh'])
    await submitProof(admin, await findContribution(name));

  const page = await openApp(admin, `/committees/${committee.id}`);
  await expect(page.getByText('6 of 10 confirmed')).toBeVisible();
  await captureScreen(page, 'committees/active');

  await pressButton(page, 'Terms and options');
  await captureScreen(page, 'committees/menu');
  await pressButton(page, 'Cancel committee');
  await captureScreen(page, 'committees/cancel');
  await pressButton(page, 'Keep it going');

  await page.getByRole('button', { name: 'onboarded' }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'committees/paid-rounds');

  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText('Reason: The photo is blurred')).toBeVisible();
  await captureScreen(page, 'committees/activity');

  await setOffline(page, true);
  await captureScreen(page, 'committees/activity-offline');
});

test('draft', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const member = await signUp('Bilal Ahmed');
  const { id, inviteCode } = await createDraftCommittee(admin, {
    slotCount: 5,
    members: [member, 'Nasreen Bibi', 'Sana Malik'],
  });
  const request = await requestMembership(await signUp('Hamza Ali'), inviteCode);

  const page = await openApp(admin, `/committees/${id}`);
  await expect(page.getByText('4 of 5 slots filled')).toBeVisible();
  await captureScreen(page, 'committees/draft');
  await pressButton(page, 'Start committee');
  await captureScreen(page, 'committees/start-blocked');

  await admin.api.POST('/memberships/{id}/approve', withId(request.id));
  await expect(page.getByText('Everyone is in')).toBeVisible();
  await pressButton(page, 'Start committee');
  await captureScreen(page, 'committees/start');

  const memberPage = await openApp(member, `/committees/${id}`);
  await expect(memberPage.getByText(/For now your turn/)).toBeVisible();
  await captureScreen(memberPage, 'committees/draft-member');
});

test('completed and cancelled', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const member = await signUp('Bilal Ahmed');
  const completed = await createActiveCommittee(admin, {
    members: [member, ...MEMBERS.slice(1, 4)],
  });
  for (const { number } of completed.rounds) await payOutRound(admin, completed, number);
  const cancelled = await importCommittee(admin, {
    currentRound: 3,
    members: [member, ...MEMBERS.slice(1, 3)],
  });
  await admin.api.POST('/committees/{id}/cancel', withId(cancelled.id));

  const page = await openApp(member, `/committees/${completed.id}`);
  await expect(page.getByText(/Together you saved/)).toBeVisible();
  await captureScreen(page, 'committees/completed');

  await page.goto(`/committees/${cancelled.id}`);
  await expect(page.getByText('This committee was cancelled')).toBeVisible();
  await captureScreen(page, 'committees/cancelled');
});

test('50 rounds with long names', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const names = ['Sahibzada Muhammad Abdul Rehman Siddiqui of Gulshan-e-Iqbal', 'نسرین بی بی'];
  const { id } = await importCommittee(admin, {
    name: 'Anarkali Bazaar Cloth Merchants and Tailors Yearly Committee',
    contributionMinor: 100_000_000,
    currentRound: 2,
    members: Array.from({ length: 49 }, (_, index) => names[index % 3] ?? `Member ${index + 2}`),
  });
  const page = await openApp(admin, `/committees/${id}`);
  await expect(page.getByText('1 of 50 confirmed')).toBeVisible();
  await captureScreen(page, 'committees/large');
});

test('loading and error', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const { id } = await createActiveCommittee(admin, { members: ['Bilal Ahmed'] });
  const path = `/committees/${id}`;

  const loadingPage = await openApp(admin, path, {
    beforeLoad: (page) => stallRequests(page, /^\/committees\/./),
  });
  await expect(loadingPage.getByRole('progressbar')).toBeVisible();
  await captureScreen(loadingPage, 'committees/loading');

  const failedPage = await openApp(admin, path, {
    beforeLoad: (page) => failRequests(page, /^\/committees\/./),
  });
  await expect(failedPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(failedPage, 'committees/error');
});
