import { randomUUID } from 'node:crypto';

import type {
  CommitteeDetail,
  CreateCommitteeRequest,
  ImportCommitteeRequest,
} from '../../frontend/src/api/schema';
import { addMonths } from '../../frontend/src/i18n/calendarDate';
import { getDate } from './dates';
import { TIME_ZONE } from './environment';
import { getData, type TestUser } from './users';

type CommitteeOptions = Partial<CreateCommitteeRequest> & {
  /** In payout order after the admin, who has turn 1. A string is a name-only member. */
  members?: (TestUser | string)[];
};

type ImportOptions = Partial<Omit<ImportCommitteeRequest, 'members'>> & {
  currentRound: number;
  /** In payout order after the admin, who has turn 1. Users claim their slot. */
  members: (TestUser | string)[];
};

export const withId = (id: string) => ({ params: { path: { id } } });

function createTerms(slotCount: number): CreateCommitteeRequest {
  return {
    id: randomUUID(),
    name: 'Family Committee',
    currency: 'PKR',
    contributionMinor: 1_000_000,
    frequency: 'monthly',
    startDate: getDate(3),
    graceDays: 2,
    slotCount,
    timeZone: TIME_ZONE,
  };
}

export function getCommittee(user: TestUser, committeeId: string): Promise<CommitteeDetail> {
  return getData(user.api.GET('/committees/{id}', withId(committeeId)));
}

export function requestMembership(user: TestUser, code = '') {
  return getData(user.api.POST('/memberships/join', { body: { code } }));
}

async function admitUser(admin: TestUser, user: TestUser, code?: string) {
  const request = await requestMembership(user, code);
  await admin.api.POST('/memberships/{id}/approve', withId(request.id));
}

export async function addMember(
  admin: TestUser,
  committee: CommitteeDetail,
  member: TestUser | string,
) {
  if (typeof member !== 'string') return admitUser(admin, member, committee.inviteCode);
  const body = { id: randomUUID(), committeeId: committee.id, displayName: member };
  await admin.api.POST('/memberships', { body });
}

/** `slotCount` defaults to the number of people, or to 5 without `members`. */
export async function createDraftCommittee(admin: TestUser, options: CommitteeOptions = {}) {
  const { members, ...terms } = options;
  const body = { ...createTerms(members ? members.length + 1 : 5), ...terms };
  const committee = await getData(admin.api.POST('/committees', { body }));
  for (const member of members ?? []) await addMember(admin, committee, member);
  return getCommittee(admin, committee.id);
}

export async function createActiveCommittee(admin: TestUser, options: CommitteeOptions) {
  const { id } = await createDraftCommittee(admin, options);
  return getData(admin.api.POST('/committees/{id}/start', withId(id)));
}

/** By default the current round is due within three days. */
export async function importCommittee(admin: TestUser, { members, ...terms }: ImportOptions) {
  const people = [admin, ...members];
  const body = {
    ...createTerms(people.length),
    startDate: addMonths(getDate(3), 1 - terms.currentRound),
    ...terms,
    members: people.map((person) => ({
      displayName: typeof person === 'string' ? person : person.displayName,
      isSelf: person === admin,
    })),
  };
  const committee = await getData(admin.api.POST('/committees/import', { body }));

  for (const { id, payoutRound = 0 } of committee.memberships) {
    const person = people[payoutRound - 1];
    if (typeof person !== 'object' || person === admin) continue;
    const { code } = await getData(admin.api.POST('/memberships/{id}/claim-code', withId(id)));
    await admitUser(admin, person, code);
  }
  return getCommittee(admin, committee.id);
}
