import { importCommittee } from './committees';
import { getDate } from './dates';
import { getContribution, recordCash, reviewProof, submitProof } from './payments';
import type { TestUser } from './users';
import { ROSTER } from './wizard';

const LONG_NAME_SUFFIX = ' Muhammad Abdul Rehman Siddiqui Qureshi of Gulshan-e-Iqbal';

export const SCENARIO_SIZES = {
  typical: { names: ROSTER, name: 'Family Committee', contributionMinor: 1_000_000 },
  /** 50 members with 60-character names, and a pot of Rs 50,000,000. */
  maximum: {
    names: Array.from({ length: 50 }, (_, index) =>
      `${ROSTER[index] ?? `Member ${index + 1}`}${LONG_NAME_SUFFIX}`.slice(0, 60).trim(),
    ),
    name: 'The Cloth Merchants of Liberty Market Annual Grand Committee',
    contributionMinor: 100_000_000,
  },
};

/** Creates a committee in round 4, Sana's turn, with a contribution in every state. */
export async function createRoundScenario(
  signUp: (displayName: string) => Promise<TestUser>,
  { names, ...terms } = SCENARIO_SIZES.typical,
) {
  const getName = (firstName: string) => names.find((name) => name.startsWith(firstName)) ?? '';
  const admin = await signUp(getName('Ayesha'));
  const recipient = await signUp(getName('Sana'));
  const member = await signUp(getName('Hamza'));
  const members = names
    .slice(1)
    .map((name) => [recipient, member].find((user) => user.displayName === name) ?? name);
  const committee = await importCommittee(admin, {
    ...terms,
    members,
    currentRound: 4,
    paymentInstructions: 'JazzCash 0300 1234567',
  });
  const loadContribution = (firstName: string) =>
    getContribution(admin, committee, { memberName: getName(firstName) });
  const partMinor = terms.contributionMinor / 4;
  const reference = '48210937';

  await reviewProof(admin, await submitProof(admin, await loadContribution('Ayesha')));
  await reviewProof(admin, await submitProof(admin, await loadContribution('Omar'), { reference }));
  await submitProof(admin, await loadContribution('Bilal'), { reference, paidDate: getDate(-2) });
  await submitProof(admin, await loadContribution('Zara'), {
    method: 'bank',
    amountMinor: partMinor * 3,
  });
  await recordCash(admin, await loadContribution('Farah'), { paidDate: getDate(-3) });
  await recordCash(admin, await loadContribution('Rubina'));
  await recordCash(admin, await loadContribution('Tariq'), {
    creditorMembershipId: (await loadContribution('Ayesha')).membershipId,
  });
  const partlyPaid = await recordCash(admin, await loadContribution('Hamza'), {
    amountMinor: partMinor,
  });
  await reviewProof(admin, await submitProof(member, partlyPaid), 'Photo is not clear');

  return { admin, recipient, member, committee, loadContribution };
}
