import { isolateAccountNumbers } from './isolateAccountNumbers';

test.each(['0300 1234567', '0300-1234567', '+92 300 1234567', 'PK36 MEZN 0001 2345 6789 0123'])(
  'keeps %s left to right inside Urdu text',
  (number) => {
    expect(isolateAccountNumbers(`اکاؤنٹ ${number} عائشہ`)).toBe(
      `اکاؤنٹ \u2066${number}\u2069 عائشہ`,
    );
  },
);

test('leaves English text unchanged', () => {
  expect(isolateAccountNumbers('JazzCash 0300 1234567')).toBe('JazzCash 0300 1234567');
});
