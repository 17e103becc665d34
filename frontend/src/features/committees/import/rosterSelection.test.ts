import { findOwnRound, remapArrears, remapRound } from './rosterSelection';

const NAMES = ['Ayesha', 'Bilal', 'Sana'];

test.each([
  [['Bilal', 'ayesha khan'], 2],
  [['Bilal', 'Ayesha'], 2],
  [['Ayesha', 'Ayesha'], 0],
  [['Bilal', 'Ayesha Malik'], 0],
])('in %j the suggested round of Ayesha Khan is %i', (names, expected) => {
  expect(findOwnRound(names, 'Ayesha Khan')).toBe(expected);
});

test.each([
  ['follows its name down', ['Omar', 'Ayesha', 'Bilal', 'Sana'], 3],
  ['survives a spelling correction', ['Ayesha', 'Bilaal', 'Sana'], 2],
  ['is cleared with its name', ['Ayesha', 'Sana'], 0],
])('a marked slot %s', (_name, names, expected) => {
  expect(remapRound(2, NAMES, names)).toBe(expected);
});

test('a debt stays with its member when a line is inserted', () => {
  expect(
    remapArrears([{ payoutRound: 3, roundNumber: 1 }], NAMES, ['Ayesha', 'Omar', 'Bilal', 'Sana']),
  ).toEqual([{ payoutRound: 4, roundNumber: 1 }]);
});
