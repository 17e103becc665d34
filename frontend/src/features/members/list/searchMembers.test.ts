import { buildMembership } from '../../../testing/builders';
import { searchMembers } from './searchMembers';

const memberships = [
  buildMembership({ slotNumber: 1, displayName: 'Ayesha Khan', contactPhone: '+923001234567' }),
  buildMembership({ slotNumber: 2, displayName: "O'Neil" }),
  buildMembership({ slotNumber: 3, displayName: 'علی اکبر' }),
];

it.each([
  ['', [1, 2, 3]],
  ['KHAN aye', [1]],
  ['o’neil', [2]],
  ['علي اكبر', [3]],
  ['۳', [3]],
  ['0300-123', [1]],
  ['Kamran', []],
])('matches %j to slots %j', (searchText, expectedSlots) => {
  expect(searchMembers(memberships, searchText).map(({ slotNumber }) => slotNumber)).toEqual(
    expectedSlots,
  );
});
