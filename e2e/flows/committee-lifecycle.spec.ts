import type { Page } from '@playwright/test';

import { expect, test } from '../support';
import { submitProofForm } from '../support/proofs';
import { getContributionRow, submitCashForm, submitPayoutForm } from '../support/rounds';
import { enterLatestCode, requestCode } from '../support/signIn';
import { fillField, fillTerms, pressButton } from '../support/wizard';

async function createCommittee(page: Page): Promise<string> {
  await pressButton(page, /^Create/);
  await fillTerms(page);
  await pressButton(page, 'Continue');
  await fillField(page, 'Number of slots', '3');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Create committee');
  await pressButton(page, 'Invite');
  const inviteCode = await page.getByTestId('invite-code').innerText();
  await pressButton(page, 'Back');
  return inviteCode;
}

async function joinCommittee(page: Page, inviteCode: string) {
  await pressButton(page, /^Join/);
  await fillField(page, 'Invite code', inviteCode);
  await pressButton(page, 'Join');
}

async function sendProof(page: Page) {
  await pressButton(page, 'Add proof');
  await submitProofForm(page);
  await expect(page.getByRole('heading', { name: 'Proof sent' })).toBeVisible();
  await pressButton(page, 'Done');
}

async function confirmProofs(page: Page, memberNames: string[]) {
  await pressButton(page, new RegExp(`^Review ${memberNames.length} proof`));
  for (const name of memberNames) {
    await expect(page.getByRole('button', { name: `View ${name}'s proof` })).toBeVisible();
    await pressButton(page, 'Confirm');
  }
}

test('three people run a committee from sign-in to completion', async ({ server, openApp }) => {
  test.slow();

  async function signUpInApp(name: string, email: string) {
    const page = await openApp(null);
    await requestCode(page, email);
    await enterLatestCode(page, server);
    await fillField(page, 'Your name', name);
    await pressButton(page, 'Continue');
    return { name, page };
  }

  const admin = await signUpInApp('Ayesha Khan', 'ayesha@example.com');
  const members = [
    await signUpInApp('Bilal Ahmed', 'bilal@example.com'),
    await signUpInApp('Sana Malik', 'sana@example.com'),
  ];
  const people = [admin, ...members];

  await test.step('create, join and start', async () => {
    const inviteCode = await createCommittee(admin.page);
    await admin.page.getByRole('tab', { name: /^Members/ }).click();
    for (const { name, page } of members) {
      await joinCommittee(page, inviteCode);
      await pressButton(admin.page, `Approve ${name}`);
      await pressButton(page, 'Open committee');
    }
    await admin.page.getByRole('tab', { name: /^Rounds/ }).click();
    await pressButton(admin.page, 'Start committee');
    await pressButton(admin.page, 'Start now');
  });

  for (const [index, recipient] of people.entries()) {
    await test.step(`round ${index + 1}`, async () => {
      for (const { page } of people)
        await pressButton(page, new RegExp(`^Round ${index + 1} · now`));
      const payers = members.filter((member) => member !== recipient);
      for (const { page } of payers) await sendProof(page);
      await confirmProofs(
        admin.page,
        payers.map(({ name }) => name),
      );
      if (recipient !== admin) await submitCashForm(admin.page, admin.name);
      for (const { name, page } of payers)
        await expect(getContributionRow(page, name)).toContainText('Confirmed');

      await submitPayoutForm(admin.page);
      const title = recipient === admin ? 'The pot is yours' : `${recipient.name} has the pot`;
      await expect(admin.page.getByRole('heading', { name: title })).toBeVisible();
      await pressButton(admin.page, 'Done');

      if (recipient !== admin) {
        await pressButton(recipient.page, 'Received');
        await pressButton(recipient.page, 'Yes, I received it');
        for (const { page } of members)
          await expect(page.getByText(`Answered by ${recipient.name}`)).toBeVisible();
      }
      for (const { page } of members) await pressButton(page, 'Back');
    });
  }

  for (const { page } of people) {
    await expect(page.getByText('Together you saved Rs 90,000 over 3 rounds.')).toBeVisible();
  }
});
