import {
  captureScreen,
  collectRound,
  createActiveCommittee,
  expect,
  failRequests,
  getContribution,
  getDate,
  setOffline,
  stallRequests,
  t,
  test,
  withId,
} from '../support';
import { attachImage } from '../support/proofs';
import { getContributionPath, getRoundPath } from '../support/rounds';
import { createRoundScenario, SCENARIO_SIZES } from '../support/roundScenario';
import { pressButton } from '../support/wizard';

for (const [sizeName, size] of Object.entries(SCENARIO_SIZES)) {
  test(`round of ${sizeName} size, as its admin`, async ({ signUp, openApp }) => {
    const { admin, committee } = await createRoundScenario(signUp, size);
    const page = await openApp(admin, getRoundPath(committee));
    await expect(page.getByRole('button', { name: 'Review 2 proofs' })).toBeVisible();
    await captureScreen(page, `round/admin-${sizeName}`);

    await pressButton(page, /^Got cash from Nasreen/);
    await captureScreen(page, `round/cash-${sizeName}`);

    await pressButton(page, /^Paid by/);
    await captureScreen(page, `round/cash-creditor-${sizeName}`);

    await page.getByRole('radio', { name: /^Ayesha/ }).click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('12,5');
    await pressButton(page, 'Record cash');
    await captureScreen(page, `round/cash-invalid-${sizeName}`);

    await page.getByRole('textbox', { name: 'Amount' }).fill('4,000');
    await pressButton(page, 'Record cash');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('alert')).toBeHidden();
    await page
      .getByRole('heading', { name: /^Not paid/ })
      .evaluate((element) => element.scrollIntoView());
    await captureScreen(page, `round/rows-${sizeName}`);
  });
}

test('round with a search', async ({ signUp, openApp }) => {
  const { admin, committee } = await createRoundScenario(signUp, SCENARIO_SIZES.maximum);
  const page = await openApp(admin, getRoundPath(committee));
  await pressButton(page, 'Search members');
  await page.getByRole('textbox', { name: 'Search members' }).fill('nasreen');
  await expect(page.getByTestId('contribution-row')).toHaveCount(1);
  await captureScreen(page, 'round/search');
});

test('round as a member, then with a queued proof', async ({ signUp, openApp }) => {
  const { member, committee } = await createRoundScenario(signUp);
  const page = await openApp(member, getRoundPath(committee));
  await expect(page.getByText('Photo is not clear')).toBeVisible();
  await captureScreen(page, 'round/member');

  await page
    .getByRole('heading', { name: /^Confirmed/ })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'round/confirmed-rows');

  await pressButton(page, 'Add proof');
  await attachImage(page);
  await setOffline(page, true);
  await pressButton(page, 'Submit');
  await pressButton(page, 'Done');
  await page.getByTestId('round-hero').scrollIntoViewIfNeeded();
  await captureScreen(page, 'round/queued');
});

test('round that is ready, onboarded or upcoming', async ({ signUp, openApp }) => {
  const { admin, committee } = await createRoundScenario(signUp);
  // The first pass confirms a part payment, and the second collects its balance.
  await collectRound(admin, committee);
  await collectRound(admin, committee);

  for (const [state, number] of Object.entries({ onboarded: 2, ready: 4, upcoming: 5 })) {
    const page = await openApp(admin, getRoundPath(committee, number));
    await expect(page.getByTestId('round-hero')).toBeVisible();
    await captureScreen(page, `round/${state}`);
  }
});

test('round that is overdue, offline, then cancelled', async ({ signUp, openApp, server }) => {
  const admin = await signUp('عائشہ خان');
  const committee = await createActiveCommittee(admin, {
    name: 'خاندان کی کمیٹی',
    members: ['نسرین بی بی', 'بلال احمد', 'Sana Malik'],
    startDate: getDate(-10),
  });
  await server.runJobs();
  const page = await openApp(admin, getRoundPath(committee));
  await expect(page.getByRole('button', { name: t('rounds.remind.main') })).toBeVisible();
  await captureScreen(page, 'round/overdue');

  await setOffline(page, true);
  await pressButton(page, /^Got cash from .*نسرین/);
  await expect(page.getByText('Connect to review')).toBeVisible();
  await captureScreen(page, 'round/cash-offline');

  await admin.api.POST('/committees/{id}/cancel', withId(committee.id));
  const cancelledPage = await openApp(admin, getRoundPath(committee));
  await expect(cancelledPage.getByTestId('round-hero')).toContainText('Cancelled');
  await captureScreen(cancelledPage, 'round/cancelled');
});

for (const area of ['round', 'contribution', 'payout', 'review'] as const) {
  test(`${area} while loading and after a failure`, async ({ signUp, openApp }) => {
    const admin = await signUp('Ayesha Khan');
    const committee = await createActiveCommittee(admin, { members: ['Bilal Ahmed'] });
    const paths = {
      round: getRoundPath(committee),
      contribution: getContributionPath(committee, await getContribution(admin, committee)),
      payout: `${getRoundPath(committee)}/payout`,
      review: '/review',
    };
    const requestPath = /^\/(rounds|contributions)/;
    let releaseRequests = () => {};
    const page = await openApp(admin, paths[area], {
      async beforeLoad(newPage) {
        await failRequests(newPage, requestPath);
        releaseRequests = await stallRequests(newPage, requestPath);
      },
    });
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, `${area}/loading`);

    releaseRequests();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, `${area}/error`);
  });
}
