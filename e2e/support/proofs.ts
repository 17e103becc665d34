import { expect, type Page } from '@playwright/test';

import type { CommitteeDetail, Contribution } from '../../frontend/src/api/schema';
import { createActiveCommittee, withId } from './committees';
import { pickImage } from './device';
import { getContribution } from './payments';
import { getData, type TestUser } from './users';

export const UPLOAD_PATH = /^\/contributions\/[^/]+\/payments$/;

export function getSubmitPath(committee: CommitteeDetail, { id, roundId }: Contribution): string {
  return `/committees/${committee.id}/rounds/${roundId}/submit/${id}`;
}

/** Starts a committee in which `member` owes Rs 10,000. `path` is the link to the proof form. */
export async function createDueContribution(signUp: (displayName: string) => Promise<TestUser>) {
  const admin = await signUp('Ayesha Khan');
  const member = await signUp('Bilal Ahmed');
  const committee = await createActiveCommittee(admin, {
    members: [member, 'Nasreen Bibi'],
    paymentInstructions: 'JazzCash 0300 1234567',
  });
  const contribution = await getContribution(member, committee);
  return { admin, member, contribution, path: getSubmitPath(committee, contribution) };
}

/** Picks an image from the gallery and waits until it is encoded. */
export async function attachImage(page: Page, imagePath?: string) {
  await pickImage(page.getByRole('button', { name: 'Gallery' }), imagePath);
  await expect(page.getByRole('button', { name: 'Crop' })).toBeVisible({ timeout: 90_000 });
}

export async function submitProofForm(page: Page, imagePath?: string) {
  await attachImage(page, imagePath);
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
}

export async function listPayments(user: TestUser, { id }: Contribution) {
  return (await getData(user.api.GET('/contributions/{id}', withId(id)))).payments;
}

/** The app writes its query cache up to a second after a response. */
export async function waitForPersistedCache(page: Page, expectedText: string) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('baari.queryCache') ?? ''))
    .toContain(expectedText);
}
