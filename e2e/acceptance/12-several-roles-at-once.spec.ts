import { createActiveCommittee, expect, test } from '../support';

test('12. Several roles at once', async ({ openApp, signUp }) => {
  const ayesha = await signUp('Ayesha Khan');
  const bilal = await signUp('Bilal Ahmed');
  await createActiveCommittee(ayesha, { name: 'Family Committee', members: [bilal] });
  await createActiveCommittee(bilal, { name: 'Office Committee', members: [ayesha] });

  const page = await openApp(ayesha);

  const cards = page.getByTestId('committee-card');
  const getRoleBadge = (name: string) =>
    cards.filter({ hasText: name }).getByText(/^(Admin|Member)$/);
  await expect(cards).toHaveCount(2);
  await expect(getRoleBadge('Family Committee')).toHaveText('Admin');
  await expect(getRoleBadge('Office Committee')).toHaveText('Member');
});
