import { remapArrears, remapOwnRounds, toggleOwnRound } from './rosterSelection';

const NAMES = ['Ayesha', 'Bilal', 'Sana'];

test.each([
  [['Bilal', 'ayesha khan'], [2]],
  [['Bilal', 'Ayesha'], [2]],
  [['Ayesha', 'Ayesha Khan'], [2]],
  [
    ['Ayesha', 'Bilal', 'Ayesha', 'Ayesha (۳)'],
    [1, 3, 4],
  ],
  [['Bilal', 'Ayesha Malik'], []],
])('in %j the suggested rounds of Ayesha Khan are %j', (names, expected) => {
  expect(remapOwnRounds([], [], names, 'Ayesha Khan')).toEqual(expected);
});

test("a suggestion is withdrawn when the typing goes on to another person's name", () => {
  expect(remapOwnRounds([1], ['Ayesha'], ['Ayesha M'], 'Ayesha Khan')).toEqual([]);
});

test.each([
  ['follows its name down', ['Omar', 'Ayesha', 'Bilal', 'Sana'], [3]],
  ['survives a spelling correction', ['Ayesha', 'Bilaal', 'Sana'], [2]],
  ['is cleared with its name', ['Ayesha', 'Sana'], []],
])('a marked slot %s', (_name, names, expected) => {
  expect(remapOwnRounds([2], NAMES, names, 'Baji')).toEqual(expected);
});

test('a mark stays on the second of two equal names when a line is inserted', () => {
  expect(remapOwnRounds([2], ['Ali', 'Ali'], ['Omar', 'Ali', 'Ali'], 'Ali')).toEqual([3]);
});

test.each([
  ['marks every slot of the name at first', [], 3, [1, 3]],
  ["adds a relative's slot after the user's", [3], 2, [3, 2]],
  ['unmarks only that slot', [1, 3], 1, [3]],
])('a tap %s', (_name, ownRounds, payoutRound, expected) => {
  expect(toggleOwnRound(ownRounds, payoutRound, ['Baji', 'Ammi', 'Baji 2'])).toEqual(expected);
});

test('a debt stays with its member when a line is inserted', () => {
  expect(
    remapArrears([{ payoutRound: 3, roundNumber: 1 }], NAMES, ['Ayesha', 'Omar', 'Bilal', 'Sana']),
  ).toEqual([{ payoutRound: 4, roundNumber: 1 }]);
});
