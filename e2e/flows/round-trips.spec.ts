import type { Page } from '@playwright/test';

import {
  collectRound,
  createActiveCommittee,
  createDraftCommittee,
  expect,
  payOutRound,
  test,
} from '../support';
import { getMemberPath } from '../support/members';
import { getSubmitPath, waitForPersistedCache } from '../support/proofs';
import { discardPersistedCache, queueRequests } from '../support/requests';
import { getContributionPath, getRoundPath } from '../support/rounds';
import { createRoundScenario } from '../support/roundScenario';

const COMMITTEE = '/committees/{id}';
const ROUND = '/rounds/{id}';
const LEDGER = '/committees/{id}/ledger';
const CONTRIBUTION = '/contributions/{id}';
const PAYABLE = '/contributions?filter=payable';
const REVIEWABLE = '/contributions?filter=reviewable';

/** Returns a row for each screen that caches data: its link, its requests and a text from its data. */
async function createScreens(signUp) {
  const { admin, committee, loadContribution } = await createRoundScenario(signUp);
  const draft = await createDraftCommittee(admin, { name: 'Draft', members: ['Yasmin'] });
  const collected = await createActiveCommittee(admin, { name: 'Collected', members: ['Noor'] });
  await payOutRound(admin, collected, 1);
  await collectRound(admin, collected, 2);
  const unpaid = await loadContribution('Nasreen');
  const submitted = await loadContribution('Bilal');
  const committeePath = `/committees/${committee.id}`;
  const memberPath = getMemberPath(committee, 'Omar Raza');
  const comparePath = `${committeePath}/contributions/${submitted.id}/compare/${submitted.latestPayment.id}`;

  const screens = [
    ['/', ['/committees', PAYABLE], '2 to review'],
    ['/payments', [PAYABLE, REVIEWABLE, '/contributions?filter=collectable'], /^2\s*To review/],
    ['/inbox', ['/notifications'], 'New proof from Hamza Ali'],
    [`${committeePath}/rounds`, [COMMITTEE], "Sana Malik's turn"],
    [`${committeePath}/members`, [COMMITTEE], 'Slot 2'],
    [`${committeePath}/activity`, ['/activity?committeeId={id}'], 'Photo is not clear'],
    [`${committeePath}/edit`, [COMMITTEE], 'were locked'],
    [`${committeePath}/invite`, [COMMITTEE], 'Not on the app · 7'],
    [`${committeePath}/ledger`, [COMMITTEE, LEDGER], 'In hand'],
    [`/committees/${draft.id}/payout-order`, [COMMITTEE], 'Yasmin'],
    [memberPath, [COMMITTEE], 'Omar Raza'],
    [`${memberPath}/statement`, [COMMITTEE, LEDGER], 'Round by round'],
    [getRoundPath(committee), [COMMITTEE, ROUND], 'Not paid · 2'],
    [`${getRoundPath(collected, 1)}/paid`, [COMMITTEE, ROUND], 'Share with the group'],
    [`${getRoundPath(collected, 2)}/payout`, [COMMITTEE, ROUND], 'Hand over to'],
    [getContributionPath(committee, submitted), [`${ROUND}/contributions/{id}`], '48210937'],
    [getSubmitPath(committee, unpaid), [CONTRIBUTION], 'For Nasreen Bibi'],
    ['/review', [REVIEWABLE], '1 of 2'],
    [comparePath, [CONTRIBUTION], 'Same reference'],
    [
      `${committeePath}/reminders`,
      [COMMITTEE, '/reminder-rules?committeeId={id}'],
      '2 days before',
    ],
  ];
  return { admin, screens };
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Opens a link without restarting the app. */
function followLink(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

// Each test opens every screen.
test.slow();

test('every screen opens after one round trip', async ({ signUp, openApp }) => {
  const { admin, screens } = await createScreens(signUp);
  const { inviteCode } = await createDraftCommittee(await signUp('Sadia Noor'));
  const joinScreen = [`/join/${inviteCode}`, [`/invites/${inviteCode}`], 'Sadia Noor'];
  const page = await openApp(admin);

  for (const [path, expectedRoutes, text] of [joinScreen, ...screens]) {
    await test.step(path, async () => {
      await discardPersistedCache(page);
      await page.goto('about:blank');
      const queue = await queueRequests(page);
      await page.goto(path);
      await expect
        .poll(queue.listRoutes, { intervals: [100] })
        .toEqual(expect.arrayContaining(expectedRoutes));
      await expect(getVisibleText(page, text)).toBeHidden();

      await queue.release();

      await expect(getVisibleText(page, text)).toBeVisible();
    });
  }
});

test('after a restart, every cached screen opens before any response', async ({
  signUp,
  openApp,
}) => {
  const { admin, screens } = await createScreens(signUp);
  const page = await openApp(admin);
  async function openScreens() {
    await expect(getVisibleText(page, 'My committees')).toBeVisible();
    for (const [path, , text] of screens) {
      await followLink(page, path);
      await expect(getVisibleText(page, text)).toBeVisible();
    }
  }
  await openScreens();
  await waitForPersistedCache(page, 'reminderRules');

  await queueRequests(page);
  await page.goto('/');

  await openScreens();
});
