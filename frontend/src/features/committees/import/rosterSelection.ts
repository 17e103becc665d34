import type { UnpaidContribution } from '../../../api';
import { isSameName } from '../isSameName';

/** Returns the payout rounds that are listed under `name`. */
function findRounds(names: string[], name: string): number[] {
  return names.flatMap((otherName, index) => (isSameName(otherName, name) ? index + 1 : []));
}

/** Suggests the user's slots by full name or, failing that, by first name alone. */
function suggestOwnRounds(names: string[], displayName: string): number[] {
  const [firstName = ''] = displayName.split(' ');
  const rounds = findRounds(names, displayName);
  return rounds.length > 0 ? rounds : findRounds(names, firstName);
}

/** Marks or unmarks a slot. The first mark includes the other slots under the same name. */
export function toggleOwnRound(
  ownRounds: number[],
  payoutRound: number,
  names: string[],
): number[] {
  if (ownRounds.includes(payoutRound)) return ownRounds.filter((round) => round !== payoutRound);
  if (ownRounds.length > 0) return [...ownRounds, payoutRound];
  return findRounds(names, names[payoutRound - 1] ?? '');
}

/** Returns a slot's payout round after the roster was edited, or 0 if the slot is gone. */
function remapRound(payoutRound: number, previousNames: string[], names: string[]): number {
  const index = payoutRound - 1;
  const areOthersUnchanged =
    names.length === previousNames.length &&
    names.every((name, otherIndex) => otherIndex === index || name === previousNames[otherIndex]);
  if (areOthersUnchanged) return payoutRound;

  const name = previousNames[index] ?? '';
  const previousRounds = findRounds(previousNames, name);
  const rounds = findRounds(names, name);
  if (rounds.length === previousRounds.length)
    return rounds[previousRounds.indexOf(payoutRound)] ?? 0;
  return rounds.includes(payoutRound) ? payoutRound : 0;
}

/** Returns the user's slots after the roster was edited. An unchanged suggestion is made afresh. */
export function remapOwnRounds(
  ownRounds: number[],
  previousNames: string[],
  names: string[],
  displayName: string,
): number[] {
  const isSuggestion = ownRounds.join() === suggestOwnRounds(previousNames, displayName).join();
  if (isSuggestion) return suggestOwnRounds(names, displayName);
  return ownRounds
    .map((round) => remapRound(round, previousNames, names))
    .filter((round) => round > 0);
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
