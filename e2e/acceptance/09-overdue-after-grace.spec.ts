import {
  createActiveCommittee,
  expect,
  getDate,
  getInstant,
  getRecords,
  t,
  test,
  waitForLiveUpdates,
} from '../support';

test('9. Overdue after grace', async ({ server, signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const member = await signUp('Bilal Ahmed');
  await createActiveCommittee(admin, { members: [member], startDate: getDate(5), graceDays: 2 });
  const page = await openApp(member);
  const card = page.getByTestId('committee-card');
  await expect(card.getByText('Due', { exact: true })).toBeVisible();
  await waitForLiveUpdates(page);

  await server.setClock(getInstant(getDate(5 + 3), '10:00'));
  await server.runJobs();

  await expect(card.getByText('Overdue', { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await getRecords(page)).shownNotifications.map(({ data }) => data.kind))
    .toEqual(['payment_overdue']);
  await page.getByRole('tab', { name: t('common.tabs.inbox') }).click();
  await expect(page.getByRole('button', { name: 'Unread, Rs 10,000 is overdue' })).toBeVisible();
});
