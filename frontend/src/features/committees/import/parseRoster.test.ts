import { parseRoster } from './parseRoster';

const NAMES = ['Ayesha', 'Bilal', 'نسرین', 'Sana'];

test.each([
  ['mixed numbering', '1. Ayesha\n2) Bilal\n۳۔ نسرین\n- Sana'],
  ['other numbering', '1 Ayesha\n(2) Bilal\n3️⃣ نسرین\n04-Sana'],
  ['blank lines and CRLF', '\uFEFFAyesha\r\n\r\n  Bilal \r\nنسرین\r\nSana\r\n'],
  ['direction marks', '\u200EAyesha\n\u202ABilal\u202C\n\u200Fنسرین\nSana'],
  ['one line with commas', 'Ayesha, Bilal، نسرین, Sana'],
  ['one numbered line', '1. Ayesha 2. Bilal 3. نسرین 4. Sana'],
  ['trailing commas', 'Ayesha,\nBilal,\nنسرین،\nSana'],
  ['a chat message with a title', '*Committee 2027*\n\n1. *Ayesha*\n2. Bilal\n3. نسرین\n4. Sana'],
  ['a monospace chat message', '```\nAyesha\nBilal\nنسرین\nSana\n```'],
  [
    'phone numbers and amounts',
    'Ayesha 0300-1234567\nBilal (+92 301 2345678)\nنسرین - 5000\nSana: Rs 5,000/-',
  ],
  ['a spreadsheet column', 'Name\nAyesha\nBilal\nنسرین\nSana'],
  [
    'spreadsheet rows',
    '1\tAyesha\t5000\n2\tBilal\t5000\n3\tنسرین\t5000\n4\tSana\t5000\n\tTotal\t20000',
  ],
  ['a role column', 'Ayesha\tAdmin\nBilal\tMember\nنسرین\tMember\nSana\tMember'],
  ['a table with a heading', 'Month,Name\nJan,Ayesha\nFeb,"Bilal"\nMar,نسرین\nApr,Sana'],
])('reads %s', (_name, text) => {
  expect(parseRoster(text)).toEqual(NAMES);
});

test('keeps names as typed, repeated ones included', () => {
  const names = [
    'Ali',
    'Ali',
    'Ali 2',
    "O'Neil",
    'Khan, Sana',
    'M. Noor-ul-Haq',
    '🌸',
    '<b>Ali</b>',
  ];

  expect(parseRoster(names.join('\n'))).toEqual(names);
});

test('joins the lines of one spreadsheet cell', () => {
  expect(parseRoster('"Ayesha\nKhan"\nBilal')).toEqual(['Ayesha Khan', 'Bilal']);
});

test.each(['', ' \n', '1.\n2.', 'No,Name,Phone'])('finds no name in %j', (text) => {
  expect(parseRoster(text)).toEqual([]);
});
