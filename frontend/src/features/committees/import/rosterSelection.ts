import type { UnpaidContribution } from '../../../api';

/** Returns the payout round of the only name that matches, or 0. */
function findUniqueRound(names: string[], isMatch: (name: string) => boolean): number {
  return names.filter(isMatch).length === 1 ? names.findIndex(isMatch) + 1 : 0;
}

/** Suggests the user's slot by full name, or by first name alone. Returns 0 if it is unclear. */
export function findOwnRound(names: string[], displayName: string): number {
  const fullName = displayName.toLowerCase();
  return findUniqueRound(names, (name) =>
    [fullName, fullName.split(' ')[0]].includes(name.toLowerCase()),
  );
}

/** Returns a slot's payout round after the roster was edited, or 0 if the slot is gone. */
export function remapRound(payoutRound: number, previousNames: string[], names: string[]): number {
  const index = payoutRound - 1;
  const previousName = previousNames[index];
  if (previousName === undefined) return 0;

  const areOthersUnchanged =
    names.length === previousNames.length &&
    names.every((name, otherIndex) => otherIndex === index || name === previousNames[otherIndex]);
  if (areOthersUnchanged || names[index] === previousName) return payoutRound;
  return findUniqueRound(names, (name) => name === previousName);
}

/** Keeps each debt with its member when lines are inserted, removed or moved. */
export function remapArrears(
  arrears: UnpaidContribution[],
  previousNames: string[],
  names: string[],
): UnpaidContribution[] {
  return arrears
    .map(({ payoutRound, roundNumber }) => ({
      payoutRound: remapRound(payoutRound, previousNames, names),
      roundNumber,
    }))
    .filter(({ payoutRound, roundNumber }) => payoutRound > 0 && payoutRound !== roundNumber);
}
