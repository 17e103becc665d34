import { addDirectionControls, splitLatinRuns } from './script';

describe('splitLatinRuns', () => {
  it('keeps a grouped amount in one run', () => {
    expect(splitLatinRuns('کل 60,000 روپے')).toEqual(['کل ', '60,000', ' روپے']);
  });

  it('keeps the words of a Latin name in one run', () => {
    expect(splitLatinRuns('Sana Malik کی باری')).toEqual(['', 'Sana Malik', ' کی باری']);
  });
});

describe('addDirectionControls', () => {
  it.each([
    ['English in English', 'Round 4 of 10.', false, 'Round 4 of 10.'],
    ['Urdu in Urdu', '10 میں سے باری 4', true, '10 میں سے باری 4'],
    ['a Latin name in Urdu', 'Sana Malik', true, 'Sana Malik'],
    ['an Urdu sentence that starts with a Latin name', 'Sana کی باری', true, '\u200FSana کی باری'],
    ['an English sentence that starts with an Urdu name', 'ثنا paid', false, '\u200Eثنا paid'],
    ['English with final punctuation in Urdu', 'Ali (shop)', true, '\u2066Ali (shop)\u2069'],
    ['a phone number in Urdu', '0300 1234567', true, '\u20660300 1234567\u2069'],
  ])('handles %s', (_name, text, isRTL, expected) => {
    expect(addDirectionControls(text, isRTL)).toBe(expected);
  });
});
