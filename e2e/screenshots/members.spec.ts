import {
  captureScreen,
  collectRound,
  createActiveCommittee,
  createDraftCommittee,
  expect,
  failRequests,
  getData,
  importCommittee,
  requestMembership,
  setOffline,
  stallRequests,
  test,
  withId,
} from '../support';
import {
  createMemberNames,
  getMemberPath,
  getMembership,
  LARGEST_COMMITTEE,
  LONG_NAME,
} from '../support/members';

test('Members tab', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const members = [
    await signUp('Bilal Ahmed'),
    'Nasreen Bibi',
    await signUp('Sana Malik'),
    await signUp('Hamza Ali'),
    'Zara Sheikh',
    'Rubina',
    'Rubina 2',
    'Rubina 3',
  ];
  const committee = await importCommittee(admin, {
    currentRound: 4,
    members,
    unpaidContributions: [{ payoutRound: 3, roundNumber: 2 }],
  });
  const { code } = await getData(
    admin.api.POST('/memberships/{id}/claim-code', withId(getMembership(committee, 'Rubina').id)),
  );
  await requestMembership(await signUp('Rubina Aslam'), code);
  const page = await openApp(admin, `/committees/${committee.id}/members`);

  await expect(page.getByText('Waiting for you')).toBeVisible();
  await captureScreen(page, 'members/list');

  await page.getByRole('button', { name: 'Search members' }).click();
  await page.getByRole('textbox').fill('Kamran');
  await captureScreen(page, 'members/search-empty');

  await page.getByRole('textbox').fill('ali');
  await setOffline(page, true);
  await captureScreen(page, 'members/search-offline');
});

test('Members tab of a draft, loading and failing', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createDraftCommittee(admin, {
    slotCount: 5,
    members: createMemberNames(2),
  });
  await requestMembership(await signUp('Sana Malik'), committee.inviteCode);
  const path = `/committees/${committee.id}/members`;

  const page = await openApp(admin, path);
  await expect(page.getByText('2 slots are open')).toBeVisible();
  await captureScreen(page, 'members/list-draft');

  const failingPage = await openApp(admin, path, {
    beforeLoad: (newPage) => failRequests(newPage, /^\/committees\/./),
  });
  await expect(failingPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(failingPage, 'members/list-error');

  const loadingPage = await openApp(admin, path, {
    beforeLoad: (newPage) => stallRequests(newPage, /^\/committees\/./),
  });
  await expect(loadingPage.getByRole('heading', { name: 'Members' })).toBeVisible();
  await captureScreen(loadingPage, 'members/list-loading');
});

test('Members at the limits', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await importCommittee(admin, { ...LARGEST_COMMITTEE, currentRound: 24 });
  const page = await openApp(admin, `/committees/${committee.id}/members`);

  await expect(page.getByText('50 members')).toBeVisible();
  await captureScreen(page, 'members/list-largest');

  await page.getByRole('button', { name: LONG_NAME }).click();
  await captureScreen(page, 'members/member-largest');
});

const SHEETS = {
  'Bilal Ahmed': {
    turn: 'Mark as payout recipient',
    promote: 'Make admin',
    unlink: 'Unlink account',
    remove: 'Remove from committee',
  },
  'Nasreen Bibi': { edit: 'Edit name and phone', payer: 'Choose who pays' },
};

test('Member of a draft', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createDraftCommittee(admin, {
    slotCount: 5,
    members: [await signUp('Bilal Ahmed'), 'Nasreen Bibi'],
  });
  const page = await openApp(admin, getMemberPath(committee, 'Bilal Ahmed'));
  await expect(page.getByText('Manage')).toBeVisible();
  await captureScreen(page, 'members/member-draft');

  for (const [memberName, sheets] of Object.entries(SHEETS)) {
    await page.goto(getMemberPath(committee, memberName));
    for (const [sheetName, label] of Object.entries(sheets)) {
      await page.getByRole('button', { name: label }).click();
      await captureScreen(page, `members/sheet-${sheetName}`);
      await page.getByRole('button', { name: 'Close' }).click();
    }
  }

  await admin.api.DELETE('/memberships/{id}', withId(getMembership(committee, 'Nasreen Bibi').id));
  await expect(page.getByText('No longer a member')).toBeVisible();
  await captureScreen(page, 'members/member-removed');
});

test('Member whose pot is ready', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createActiveCommittee(admin, { members: createMemberNames(4) });
  const body = { payerMembershipId: getMembership(committee, 'Ayesha Khan').id };
  await admin.api.PATCH('/memberships/{id}', {
    ...withId(getMembership(committee, 'Nasreen Bibi').id),
    body,
  });
  await collectRound(admin, committee);
  const page = await openApp(admin, getMemberPath(committee, 'Ayesha Khan'));

  await expect(page.getByText('The pot is ready to hand over')).toBeVisible();
  await captureScreen(page, 'members/member-recipient');
});
