import { getShortNames } from './shortNames';

it('shortens a name only when its first word identifies the member', () => {
  expect(getShortNames(['Ayesha Khan', 'Muhammad Ali', 'muhammad Usman', 'نسرین بی بی'])).toEqual([
    'Ayesha',
    'Muhammad Ali',
    'muhammad Usman',
    'نسرین',
  ]);
});

it.each(['Abdul Rehman', 'عبد الرحمن', 'Dr. Sana', 'M Usman'])('keeps %s whole', (name) => {
  expect(getShortNames([name])).toEqual([name]);
});
