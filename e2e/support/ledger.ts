import { importCommittee } from './committees';
import { createMemberNames, getMembership } from './members';
import { getContribution, recordCash, reviewProof, submitProof } from './payments';
import type { TestUser } from './users';

/** Ten slots of Rs 10,000 in round 4, with every contribution state and a cover by the admin. */
export async function createCommitteeWithEveryState(admin: TestUser) {
  const committee = await importCommittee(admin, {
    currentRound: 4,
    members: createMemberNames(9),
    unpaidContributions: [{ payoutRound: 9, roundNumber: 3 }],
  });
  const findContribution = (memberName: string) =>
    getContribution(admin, committee, { memberName });
  const creditorMembershipId = getMembership(committee, admin.displayName).id;

  await recordCash(admin, await findContribution(admin.displayName));
  await submitProof(admin, await findContribution('Bilal Ahmed'));
  await reviewProof(
    admin,
    await submitProof(admin, await findContribution('Hamza Ali')),
    'Blurred',
  );
  await recordCash(admin, await findContribution('Zara Sheikh'), { amountMinor: 400_005 });
  await recordCash(admin, await findContribution('Farah Iqbal'), { creditorMembershipId });
  return committee;
}
