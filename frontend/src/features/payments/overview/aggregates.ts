import type { ContributionSummary } from '../../../api';
import { getBalanceMinor, getSubmittedMinor } from '../balance';

/** The amount of the payment that awaits review, or else the balance. */
export function getOpenAmountMinor(contribution: ContributionSummary): number {
  return getSubmittedMinor(contribution) || getBalanceMinor(contribution);
}

/** Currencies are never added together. They are in order of first appearance. */
export function sumByCurrency(contributions: ContributionSummary[]) {
  const totals = new Map<string, number>();
  for (const contribution of contributions) {
    const { currency } = contribution;
    totals.set(currency, (totals.get(currency) ?? 0) + getOpenAmountMinor(contribution));
  }
  return Array.from(totals, ([currency, amountMinor]) => ({ currency, amountMinor }));
}

/** `key` is the committee's id. */
export type CommitteeSection = { key: string; title: string; data: ContributionSummary[] };

/** Keeps the order of `contributions`, so the committee with the earliest due date is first. */
export function groupByCommittee(contributions: ContributionSummary[]): CommitteeSection[] {
  const sections = new Map<string, CommitteeSection>();
  for (const contribution of contributions) {
    const { committeeId: key, committeeName: title } = contribution;
    const section = sections.get(key) ?? { key, title, data: [] };
    section.data.push(contribution);
    sections.set(key, section);
  }
  return [...sections.values()];
}
