import {
  captureScreen,
  createActiveCommittee,
  createDraftCommittee,
  expect,
  failRequests,
  getContribution,
  getDate,
  payOutRound,
  recordCash,
  requestMembership,
  reviewProof,
  setOffline,
  stallRequests,
  submitProof,
  t,
  test,
} from '../support';

test('inbox', async ({ server, signUp, openApp }) => {
  const ayesha = await signUp('Ayesha Khan');
  const bilal = await signUp('Bilal Ahmed');
  const sana = await signUp('Sana Malik');
  const office = await createActiveCommittee(bilal, {
    name: 'Office Committee',
    members: [ayesha],
  });
  await reviewProof(
    bilal,
    await submitProof(ayesha, await getContribution(ayesha, office)),
    'The photo is blurred',
  );
  await recordCash(bilal, await getContribution(ayesha, office));
  await payOutRound(bilal, office);
  await ayesha.api.POST('/notifications/read', { body: {} });
  const family = await createActiveCommittee(ayesha, {
    members: [bilal, sana],
    startDate: getDate(-36),
  });
  await server.runJobs();
  await submitProof(bilal, await getContribution(bilal, family));
  await requestMembership(
    sana,
    (await createDraftCommittee(ayesha, { name: 'عید کمیٹی' })).inviteCode,
  );

  const page = await openApp(ayesha, '/inbox');
  await expect(page.getByRole('button', { name: t('notifications.markAllRead') })).toBeVisible();
  await captureScreen(page, 'inbox/list');

  await setOffline(page, true);
  await captureScreen(page, 'inbox/offline');
});

test('inbox without notifications', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp('Ayesha Khan'), '/inbox');
  await expect(page.getByText(t('notifications.empty.title'))).toBeVisible();
  await captureScreen(page, 'inbox/empty');
});

test('inbox while loading', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp('Ayesha Khan'), '/inbox', {
    beforeLoad: (page) => stallRequests(page, /^\/notifications/),
  });
  await expect(page.getByRole('heading', { name: t('notifications.title') })).toBeVisible();
  await captureScreen(page, 'inbox/loading');
});

test('inbox after a failed load', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp('Ayesha Khan'), '/inbox', {
    beforeLoad: (page) => failRequests(page, /^\/notifications/),
  });
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen(page, 'inbox/error');
});
