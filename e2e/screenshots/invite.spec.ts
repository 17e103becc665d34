import {
  captureScreen,
  createActiveCommittee,
  createDraftCommittee,
  expect,
  getCommittee,
  importCommittee,
  requestMembership,
  scanQrCode,
  stallRequests,
  test,
  withId,
} from '../support';
import { createMemberNames, getMembership, LARGEST_COMMITTEE, LONG_NAME } from '../support/members';

test('Invite to a draft', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createDraftCommittee(admin, {
    name: 'Eid Committee',
    slotCount: 5,
    members: createMemberNames(2),
  });
  await requestMembership(await signUp('Sana Malik'), committee.inviteCode);
  const page = await openApp(admin, `/committees/${committee.id}/invite`);

  await expect(page.getByText('3 of 5 slots filled')).toBeVisible();
  await captureScreen(page, 'invite/draft');

  await page.getByRole('button', { name: 'Add by name' }).click();
  await page.getByRole('textbox').fill('Hamza Ali\nZara Sheikh');
  await captureScreen(page, 'invite/add-by-name');

  await page.getByRole('button', { name: 'Add 2 members' }).click();
  await expect(page.getByText('All 5 slots are filled')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'invite/full');
});

test('Invite after Start', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await importCommittee(admin, {
    currentRound: 2,
    members: [LONG_NAME, ...createMemberNames(5)],
  });
  const page = await openApp(admin, `/committees/${committee.id}/invite`);

  await page.getByRole('button', { name: 'Bilal Ahmed' }).click();
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await captureScreen(page, 'invite/claim-code');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'invite/claim-list');

  const linkedCommittee = await createActiveCommittee(admin, {
    members: [await signUp('Bilal Ahmed')],
  });
  await page.goto(`/committees/${linkedCommittee.id}/invite`);
  await expect(page.getByText('Everyone is on the app')).toBeVisible();
  await captureScreen(page, 'invite/claim-list-empty');
});

test('Join', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createDraftCommittee(admin, { name: 'Eid Committee' });
  const page = await openApp(await signUp('Bilal Ahmed'), '/join');
  const codeField = page.getByRole('textbox', { name: 'Invite code' });

  await expect(codeField).toBeVisible();
  await captureScreen(page, 'join/empty');

  await page.getByRole('button', { name: 'Scan QR code' }).click();
  await captureScreen(page, 'join/scanner');

  const releaseRequests = await stallRequests(page, /^\/invites/);
  await scanQrCode(page, 'baari://join/AAAAAA');
  await captureScreen(page, 'join/loading');

  releaseRequests();
  await expect(page.getByText('Code not found')).toBeVisible();
  await captureScreen(page, 'join/not-found');

  await codeField.fill(committee.inviteCode ?? '');
  await expect(page.getByText('Eid Committee')).toBeVisible();
  await captureScreen(page, 'join/preview');

  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
  await captureScreen(page, 'join/waiting');

  const request = getMembership(await getCommittee(admin, committee.id), 'Bilal Ahmed');
  await admin.api.POST('/memberships/{id}/approve', withId(request.id));
  await expect(page.getByRole('heading', { name: "You're in" })).toBeVisible();
  await captureScreen(page, 'join/approved');
});

test('Join without the camera, at the limits', async ({ signUp, openApp }) => {
  const committee = await createDraftCommittee(await signUp(LONG_NAME), {
    ...LARGEST_COMMITTEE,
    members: undefined,
  });
  const page = await openApp(await signUp('Bilal Ahmed'), `/join/${committee.inviteCode}`, {
    permissions: { camera: 'denied' },
  });

  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'join/preview-largest');

  await page.getByRole('button', { name: 'Clear' }).click();
  await page.getByRole('button', { name: 'Scan QR code' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'join/camera-denied');
});
