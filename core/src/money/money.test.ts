import { formatMoneyInput, parseMoney } from './money.ts';

test.each([
  ['50', 'USD', 5000],
  ['0', 'USD', 0],
  ['.5', 'USD', 50],
  ['50.', 'USD', 5000],
  ['19.99', 'USD', 1999],
  ['49,50 €', 'EUR', 4950],
  ['$1,200', 'USD', 120_000],
  ['$1,200.50', 'USD', 120_050],
  ['1.200,50', 'EUR', 120_050],
  ['1,20,000', 'INR', 12_000_000],
  ['5,000', 'JPY', 5000],
  ['12.500', 'KWD', 12_500],
])('parseMoney(%s, %s) is %i', (text, currency, expected) => {
  expect(parseMoney(text, currency)).toBe(expected);
});

test.each(['', 'free', '-5', '(5)', '1.2.3', '12.3456', '0.125', '1e5', '50-60'])('parseMoney rejects "%s"', (text) => {
  expect(parseMoney(text, 'USD')).toBeUndefined();
});

test('formatMoneyInput distinguishes no price from zero', () => {
  expect([null, 0, 4950].map((amount) => formatMoneyInput(amount, 'USD'))).toEqual(['', '0', '49.50']);
});
