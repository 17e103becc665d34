import { createActiveCommittee, expect, getContribution, submitProof, test } from '../support';
import { submitProofForm } from '../support/proofs';

test('6. Upload proof', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const member = await signUp('Bilal Ahmed');
  const otherMember = await signUp('Sana Malik');
  const committee = await createActiveCommittee(admin, { members: [member, otherMember] });
  await submitProof(otherMember, await getContribution(otherMember, committee));
  const adminCard = (await openApp(admin)).getByTestId('committee-card');
  await expect(adminCard).toContainText('1 to review');
  const page = await openApp(member);
  await expect(page.getByTestId('committee-card')).toContainText('Due');

  await page.getByRole('button', { name: 'Add proof' }).click();
  await submitProofForm(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByTestId('committee-card')).toContainText('Submitted');
  await expect(adminCard).toContainText('2 to review');
});
