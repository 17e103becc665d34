import {
  blockLiveUpdates,
  createActiveCommittee,
  expect,
  failRequests,
  getContribution,
  recordCash,
  setOffline,
  stallRequests,
  test,
} from '../support';
import {
  createDueContribution,
  listPayments,
  submitProofForm,
  UPLOAD_PATH,
  waitForPersistedCache,
} from '../support/proofs';

const NEXT_YEAR = new Date().getFullYear() + 1;

test('a proof added after an offline cold start survives another restart', async ({
  signUp,
  openApp,
}) => {
  const { admin, member, contribution } = await createDueContribution(signUp);
  const page = await openApp(member);
  await waitForPersistedCache(page, '"payable"');
  await waitForPersistedCache(page, '"committees"');
  await setOffline(page, true);
  await page.reload();

  await page.getByRole('button', { name: 'Add proof' }).click();
  await expect(page.getByText('JazzCash 0300 1234567')).toBeVisible();
  await submitProofForm(page);
  await expect(page.getByRole('heading', { name: 'Proof saved' })).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('committee-card')).toContainText('Queued');
  await setOffline(page, false);

  await expect(page.getByTestId('committee-card')).toContainText('Submitted');
  expect(await listPayments(admin, contribution)).toHaveLength(1);
});

test('a member in Toronto pays once over a connection that keeps dropping', async ({
  signUp,
  openApp,
  server,
}) => {
  // 21:00 on 1 March in Toronto is 07:00 on 2 March in Karachi.
  const now = new Date(`${NEXT_YEAR}-03-02T02:00:00Z`);
  await server.setClock(now);
  const admin = await signUp('Ayesha Khan');
  const member = await signUp('Bilal Ahmed');
  const committee = await createActiveCommittee(admin, {
    members: [member],
    startDate: `${NEXT_YEAR}-03-01`,
  });
  const page = await openApp(member, '/payments', {
    timeZone: 'America/Toronto',
    beforeLoad: (newPage) => newPage.clock.install({ time: now }),
  });
  await expect(page.getByText('Due 1 Mar')).toBeVisible();

  // The first request is lost, then the response to the second.
  let attemptCount = 0;
  await page.route(
    (url) => UPLOAD_PATH.test(url.pathname),
    async (route) => {
      attemptCount += 1;
      if (attemptCount > 2) return route.fallback();
      if (attemptCount === 2) expect((await route.fetch()).status()).toBe(201);
      await route.abort('connectionreset');
    },
  );
  await page.getByRole('button', { name: 'Add proof' }).click();
  await submitProofForm(page);

  await expect(page.getByRole('heading', { name: 'Proof sent' })).toBeVisible({ timeout: 60_000 });
  expect(attemptCount).toBe(3);
  expect(await listPayments(admin, await getContribution(member, committee))).toMatchObject([
    { status: 'submitted', paidDate: `${NEXT_YEAR}-03-01` },
  ]);
});

test('at 02:00 on 1 March in Karachi the paid date is 1 March', async ({
  signUp,
  openApp,
  server,
}) => {
  const now = new Date(`${NEXT_YEAR}-03-01T02:00:00+05:00`);
  await server.setClock(now);
  const { admin, member, contribution, path } = await createDueContribution(signUp);
  const page = await openApp(member, path, {
    beforeLoad: (newPage) => newPage.clock.install({ time: now }),
  });

  await submitProofForm(page);

  await expect(page.getByRole('heading', { name: 'Proof sent' })).toBeVisible();
  expect(await listPayments(admin, contribution)).toMatchObject([
    { paidDate: `${NEXT_YEAR}-03-01` },
  ]);
});

test('a sent proof stays submitted when every later request fails', async ({ signUp, openApp }) => {
  const { member } = await createDueContribution(signUp);
  const page = await openApp(member, '/', { beforeLoad: blockLiveUpdates });
  await page.getByRole('button', { name: 'Add proof' }).click();
  await failRequests(page, /^\/(committees|rounds|contributions)(\/[^/]+)?$/);

  await submitProofForm(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByTestId('committee-card')).toContainText('Submitted');
  await expect(page.getByRole('button', { name: 'Add proof' })).toBeHidden();
});

test('a slow upload shows as queued with Retry and then completes', async ({ signUp, openApp }) => {
  const { member, path } = await createDueContribution(signUp);
  const page = await openApp(member, path);
  const releaseUpload = await stallRequests(page, UPLOAD_PATH);

  await submitProofForm(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 60_000 });
  releaseUpload();

  await expect(page.getByRole('heading', { name: 'Proof sent' })).toBeVisible();
});

test('a queued proof that exceeds the new balance is fixed with its stored photo', async ({
  signUp,
  openApp,
}) => {
  const { admin, member, contribution, path } = await createDueContribution(signUp);
  const page = await openApp(member, path);
  await expect(page.getByRole('button', { name: 'Submit' })).toBeVisible();
  await setOffline(page, true);
  await submitProofForm(page);
  await expect(page.getByRole('heading', { name: 'Proof saved' })).toBeVisible();
  await recordCash(admin, contribution, { amountMinor: 400_000 });
  await setOffline(page, false);
  await page.goto('/payments');

  await page.getByRole('button', { name: 'Fix' }).click();
  await page.getByRole('textbox', { name: 'Amount paid' }).fill('6000');
  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(page.getByRole('heading', { name: 'Proof sent' })).toBeVisible();
  expect(await listPayments(admin, contribution)).toMatchObject([
    { status: 'confirmed', amountMinor: 400_000 },
    { status: 'submitted', amountMinor: 600_000 },
  ]);
});

test('a proof that meets a 401 is sent after its owner signs in again', async ({
  signUp,
  openApp,
  server,
}) => {
  const { admin, member, contribution, path } = await createDueContribution(signUp);
  const page = await openApp(member, path);
  await page.route(
    (url) => UPLOAD_PATH.test(url.pathname),
    (route) => route.fulfill({ status: 401, json: { code: 'unauthenticated', message: '' } }),
    { times: 1 },
  );
  await submitProofForm(page);

  // An address gets one sign-in code in 30 seconds.
  await server.setClock(new Date(Date.now() + 60_000));
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(member.address);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.fill(await server.getSignInCode(member.address));

  await expect(page.getByTestId('committee-card')).toContainText('Submitted');
  expect(await listPayments(admin, contribution)).toHaveLength(1);
});
