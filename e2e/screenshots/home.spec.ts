import {
  captureScreen,
  collectRound,
  createActiveCommittee,
  createDraftCommittee,
  expect,
  failRequests,
  getContribution,
  getDate,
  importCommittee,
  payOutRound,
  recordCash,
  requestMembership,
  reviewProof,
  setOffline,
  stallRequests,
  submitProof,
  t,
  test,
  withId,
} from '../support';
import { submitProofForm } from '../support/proofs';

const HOME_PATHS = /^\/(committees|contributions)$/;

const createNames = (count: number) =>
  Array.from({ length: count }, (_, index) => `Member ${index + 1}`);

test('home while loading, failed and empty', async ({ openApp, signUp }) => {
  const user = await signUp('Ayesha Khan');
  const loadingPage = await openApp(user, '/', {
    beforeLoad: (page) => stallRequests(page, HOME_PATHS),
  });
  await captureScreen(loadingPage, 'home/loading');

  const failedPage = await openApp(user, '/', {
    beforeLoad: (page) => failRequests(page, HOME_PATHS),
  });
  await expect(failedPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(failedPage, 'home/error');

  const emptyPage = await openApp(user);
  await expect(emptyPage.getByText('No committees yet')).toBeVisible();
  await captureScreen(emptyPage, 'home/empty');

  await emptyPage.getByRole('button', { name: t('common.addCommittee.title') }).click();
  await captureScreen(emptyPage, 'home/add-sheet');
});

test('home with running committees', async ({ openApp, signUp }) => {
  const user = await signUp('Ayesha Khan');
  const organiser = await signUp('Bilal Ahmed');
  const family = await importCommittee(user, { currentRound: 4, members: createNames(9) });
  await recordCash(user, await getContribution(user, family));
  for (const memberName of ['Member 1', 'Member 2']) {
    await submitProof(user, await getContribution(user, family, { memberName }));
  }
  await importCommittee(organiser, {
    name: 'Office Committee',
    contributionMinor: 500_000,
    currentRound: 7,
    members: [...createNames(10), user],
  });
  const bazaar = await importCommittee(organiser, {
    name: 'بازار کی کمیٹی',
    contributionMinor: 200_000,
    currentRound: 6,
    members: [user, ...createNames(6)],
  });
  await submitProof(user, await getContribution(user, bazaar));

  const page = await openApp(user);
  await expect(page.getByRole('button', { name: 'Add proof' })).toBeVisible();
  await captureScreen(page, 'home/committees');

  await setOffline(page, true);
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await captureScreen(page, 'home/offline');

  await page.getByRole('button', { name: 'Add proof' }).click();
  await submitProofForm(page);
  await expect(page.getByText('Queued').first()).toBeAttached();
  await page.goto('/');
  await expect(page.getByText('Sends when you reconnect')).toBeVisible();
  await captureScreen(page, 'home/queued');
});

test("an admin's home with her own payment and a ready round", async ({ openApp, signUp }) => {
  const admin = await signUp('Ayesha Khan');
  await importCommittee(admin, { currentRound: 4, members: createNames(9) });
  await collectRound(
    admin,
    await createActiveCommittee(admin, { name: 'Cousins Committee', members: ['Sana'] }),
  );

  const page = await openApp(admin);
  await expect(page.getByRole('button', { name: 'Ready to pay out' })).toBeVisible();
  await captureScreen(page, 'home/admin');
});

test('home with overdue and rejected payments at the largest sizes', async ({
  openApp,
  signUp,
}) => {
  const user = await signUp('Ayesha Khan');
  const organiser = await signUp('Bilal Ahmed');
  await importCommittee(organiser, {
    name: 'Anarkali Bazaar Cloth Merchants and Shopkeepers Weekly Group',
    contributionMinor: 100_000_000,
    frequency: 'weekly',
    startDate: getDate(-7 * 23),
    currentRound: 23,
    members: [...createNames(48), user],
  });
  const committee = await createActiveCommittee(organiser, { members: [user, 'Sana Malik'] });
  const contribution = await submitProof(user, await getContribution(user, committee));
  await reviewProof(organiser, contribution, 'The photo is blurred');

  const page = await openApp(user);
  await expect(page.getByText('Overdue')).toBeVisible();
  await captureScreen(page, 'home/overdue');
});

test('home with a request, a draft and ended committees', async ({ openApp, signUp }) => {
  const user = await signUp('Ayesha Khan');
  const neighbour = await signUp('Bilal Ahmed');
  const otherDraft = await createDraftCommittee(neighbour, { name: 'Street Committee' });
  await requestMembership(user, otherDraft.inviteCode);
  const draft = await createDraftCommittee(user, { name: 'Eid Committee' });
  await requestMembership(neighbour, draft.inviteCode);
  const completed = await createActiveCommittee(user, { name: 'Wedding Fund', members: ['Sana'] });
  await payOutRound(user, completed, 1);
  await payOutRound(user, completed, 2);
  const cancelled = await importCommittee(user, { currentRound: 3, members: createNames(5) });
  await user.api.POST('/committees/{id}/cancel', withId(cancelled.id));

  const page = await openApp(user);
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await captureScreen(page, 'home/statuses');

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await captureScreen(page, 'home/withdraw');
});
