import { en } from './en';
import { createTranslator } from './translator';
import { ur } from './ur';

const t = createTranslator('en');

function flattenMessages(tree, path = []) {
  if (typeof tree === 'string') return [[path.join('.'), tree]];
  return Object.entries(tree).flatMap(([key, value]) => flattenMessages(value, [...path, key]));
}

/** `count` is left out, because a language can spell out a singular. */
function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, message]) => [
      key,
      new Set(message.match(/%\{(?!count\})\w+\}/g)),
    ]),
  );
}

test('every Urdu message has the placeholders of its English message', () => {
  expect(getPlaceholdersByKey(ur)).toEqual(getPlaceholdersByKey(en));
});

test.each([
  [0, 'Everyone is in'],
  [1, '1 more member to go'],
  [4, '4 more members to go'],
])('selects the plural form for %i', (count, expected) => {
  expect(t('committees.draft.freeSlots', { count })).toBe(expected);
});

test.each(['%{member}', '{{member}}', '$&', '<b>Ali</b>'])('keeps the name %s as text', (actor) => {
  expect(t('activity.kinds.member_added', { actor, member: 'Sana' })).toBe(`${actor} added Sana`);
});

test('isolates an Urdu name in an English sentence', () => {
  expect(t('common.nameWithYou', { name: 'نسرین' })).toBe('\u2068نسرین\u2069 (you)');
});

test('isolates a Latin name in an Urdu sentence', () => {
  expect(createTranslator('ur')('common.nameWithYou', { name: 'Sana' })).toBe(
    '\u2068Sana\u2069 (آپ)',
  );
});
