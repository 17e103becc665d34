import { expect, setOffline, test } from '../support';
import { createDueContribution, listPayments, submitProofForm } from '../support/proofs';

test('11. Offline proof', async ({ signUp, openApp }) => {
  const { admin, member, contribution } = await createDueContribution(signUp);
  const page = await openApp(member);
  await expect(page.getByRole('button', { name: 'Add proof' })).toBeVisible();
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Add proof' }).click();
  await submitProofForm(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByTestId('committee-card')).toContainText('Queued');
  expect(await listPayments(admin, contribution)).toEqual([]);

  await setOffline(page, false);

  await expect(page.getByTestId('committee-card')).toContainText('Submitted');
  expect(await listPayments(admin, contribution)).toMatchObject([{ status: 'submitted' }]);
});
