import { randomUUID } from 'node:crypto';

import {
  captureScreen,
  createActiveCommittee,
  expect,
  failRequests,
  stallRequests,
  t,
  test,
  withId,
} from '../support';

let admin;
let member;
let committee;
let path;

test.beforeEach(async ({ signUp }) => {
  admin = await signUp('Ayesha Khan');
  member = await signUp('Bilal Ahmed');
  committee = await createActiveCommittee(admin, { members: [member] });
  path = `/committees/${committee.id}/reminders`;
});

test("an admin's reminders", async ({ openApp }) => {
  const page = await openApp(admin, path);
  await expect(page.getByText(t('reminders.offset.on'))).toBeVisible();
  await captureScreen(page, 'reminders/admin');

  await page.getByRole('button', { name: t('reminders.add') }).click();
  await captureScreen(page, 'reminders/add');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('reminders.offset.on') }).click();
  await captureScreen(page, 'reminders/edit');

  await admin.api.POST('/committees/{id}/cancel', withId(committee.id));
  await expect(page.getByText(t('reminders.closed.title'))).toBeVisible();
  await captureScreen(page, 'reminders/cancelled');
});

test("a member's reminders with notifications denied", async ({ openApp }) => {
  const rule = { id: randomUUID(), scope: 'personal', offsetDays: -5, timeOfDay: '20:30' };
  await member.api.POST('/reminder-rules', { body: { ...rule, committeeId: committee.id } });
  const page = await openApp(member, path, { permissions: { notifications: 'denied' } });
  await expect(page.getByText(t('reminders.permission.denied'))).toBeVisible();
  await captureScreen(page, 'reminders/member-denied');
});

test('the permission prompt', async ({ openApp }) => {
  const page = await openApp(member, '/', { permissions: { notifications: 'undetermined' } });
  await expect(page.getByText(t('reminders.permission.title'))).toBeVisible();
  await captureScreen(page, 'reminders/permission');
});

test('reminders while loading', async ({ openApp }) => {
  const page = await openApp(member, path, {
    beforeLoad: (page) => stallRequests(page, /^\/reminder-rules/),
  });
  await expect(page.getByRole('heading', { name: t('reminders.title') })).toBeVisible();
  await captureScreen(page, 'reminders/loading');
});

test('reminders after a failed load', async ({ openApp }) => {
  const page = await openApp(member, path, {
    beforeLoad: (page) => failRequests(page, /^\/reminder-rules/),
  });
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen(page, 'reminders/error');
});
