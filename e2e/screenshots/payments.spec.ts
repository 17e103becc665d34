import {
  captureScreen,
  collectRound,
  createActiveCommittee,
  expect,
  failRequests,
  getContribution,
  getDate,
  importCommittee,
  recordCash,
  reviewProof,
  setOffline,
  stallRequests,
  submitProof,
  test,
} from '../support';
import { submitProofForm } from '../support/proofs';

const LIST_PATH = /^\/contributions$/;

test('to pay, to review and to collect', async ({ signUp, openApp, server }) => {
  const ayesha = await signUp('Ayesha Khan');
  const bilal = await signUp('Bilal Ahmed');
  const zara = await signUp('Zara Sheikh');
  const family = await createActiveCommittee(ayesha, {
    members: [bilal, zara, 'Nasreen Bibi', 'حمزہ علی'],
  });
  await submitProof(bilal, await getContribution(bilal, family));
  await submitProof(zara, await getContribution(zara, family), { amountMinor: 400_000 });
  await createActiveCommittee(ayesha, {
    name: 'Anarkali Bazaar Cloth Merchants and Tailors Savings Circle',
    contributionMinor: 100_000_000,
    startDate: getDate(-6),
    members: ['Syed Muhammad Abdul Rehman Shah Bukhari'],
  });
  const office = await createActiveCommittee(bilal, {
    name: 'Office Committee',
    contributionMinor: 500_000,
    members: [ayesha],
  });
  const submitted = await submitProof(ayesha, await getContribution(ayesha, office));
  await reviewProof(bilal, submitted, 'The photo is blurred');
  await createActiveCommittee(zara, {
    name: 'Dubai Cousins',
    currency: 'AED',
    contributionMinor: 50_000,
    startDate: getDate(5),
    members: [ayesha],
  });
  await server.runJobs();

  const page = await openApp(ayesha, '/payments');
  await expect(page.getByRole('radio', { name: 'To pay, 2' })).toBeChecked();
  await captureScreen(page, 'payments/to-pay');
  await page.getByRole('radio', { name: 'To review, 2' }).click();
  await captureScreen(page, 'payments/to-review');
  await page.getByRole('radio', { name: 'To collect, 3' }).click();
  await captureScreen(page, 'payments/to-collect');
});

test("an admin's own payment and a collected round", async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const members = ['Nasreen Bibi', 'Hamza Ali'];
  await importCommittee(admin, { name: 'Office Committee', members, currentRound: 2 });
  await collectRound(admin, await createActiveCommittee(admin, { members }));

  const page = await openApp(admin, '/payments');
  await expect(page.getByRole('button', { name: 'Record my payment' })).toBeVisible();
  await captureScreen(page, 'payments/ready');
});

test('a member with a queued and then refused proof', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const member = await signUp('Bilal Ahmed');
  const committee = await createActiveCommittee(admin, { members: [member] });
  await createActiveCommittee(admin, {
    name: 'Bazaar Weekly',
    contributionMinor: 200_000,
    startDate: getDate(5),
    members: [member],
  });
  const page = await openApp(member, '/payments');
  await expect(page.getByTestId('payment-totals')).toBeVisible();
  await captureScreen(page, 'payments/member');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Add proof' }).first().click();
  await submitProofForm(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId('queued-proof')).toContainText('Sends when you reconnect');
  await captureScreen(page, 'payments/queued');

  await recordCash(admin, await getContribution(member, committee), { amountMinor: 400_000 });
  await setOffline(page, false);
  await expect(page.getByRole('button', { name: 'Fix' })).toBeVisible();
  await captureScreen(page, 'payments/refused');
});

test('empty, loading and error', async ({ signUp, openApp }) => {
  const user = await signUp('Ayesha Khan');
  const emptyPage = await openApp(user, '/payments');
  await expect(emptyPage.getByRole('heading', { name: 'Nothing to pay' })).toBeVisible();
  await captureScreen(emptyPage, 'payments/empty');

  await createActiveCommittee(user, { members: ['Nasreen Bibi'] });
  const loadingPage = await openApp(user, '/payments', {
    beforeLoad: (page) => stallRequests(page, LIST_PATH),
  });
  await expect(loadingPage.getByRole('radio', { name: 'To pay' })).toBeVisible();
  await captureScreen(loadingPage, 'payments/loading');

  const errorPage = await openApp(user, '/payments', {
    beforeLoad: (page) => failRequests(page, LIST_PATH),
  });
  await expect(errorPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(errorPage, 'payments/error');
});
