import type { CommitteeDetail, Membership } from '../../frontend/src/api/schema';

export const LONG_NAME = 'Sahibzada Muhammad Abdul Rehman Siddiqui Naqshbandi Qadri II';
export const LONG_URDU_NAME = 'صاحبزادی سیدہ فاطمہ الزہرا بنت محمد عبدالرحمن صدیقی نقشبندی';

export const URDU_NAMES = [
  'محمد عمران',
  'محمد عرفان صدیقی',
  'نسرین بی بی',
  'عبد الرحمن',
  'ثنا ملک',
  'خالہ شمیم',
  'ثنا ملک',
  'چوہدری غلام مصطفیٰ',
  'کلثوم',
];

const FIRST_NAMES = [
  'Bilal',
  'Nasreen',
  'Sana',
  'Hamza',
  'Zara',
  'Farah',
  'Omar',
  'Rubina',
  'Tariq',
];
const FAMILY_NAMES = ['Ahmed', 'Bibi', 'Malik', 'Ali', 'Sheikh', 'Iqbal', 'Raza'];

/** Returns up to 63 distinct names, starting with Bilal Ahmed, Nasreen Bibi and Sana Malik. */
export function createMemberNames(count: number): string[] {
  return Array.from(
    { length: count },
    (_, index) =>
      `${FIRST_NAMES[index % FIRST_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
  );
}

/** The options of a committee at every limit: 50 slots, the longest names and the largest pot. */
export const LARGEST_COMMITTEE = {
  name: 'Gulshan-e-Iqbal Block 13-D Traders and Shopkeepers Committee',
  contributionMinor: 100_000_000,
  members: [LONG_NAME, LONG_URDU_NAME, 'نسرین بی بی', ...createMemberNames(46)],
};

export function getMembership(committee: CommitteeDetail, displayName: string): Membership {
  const membership = committee.memberships.find(
    (candidate) => candidate.displayName === displayName,
  );
  if (!membership) throw new Error(`committee has no membership with displayName=${displayName}`);
  return membership;
}

export function getMemberPath(committee: CommitteeDetail, displayName: string): string {
  return `/committees/${committee.id}/members/${getMembership(committee, displayName).id}`;
}
