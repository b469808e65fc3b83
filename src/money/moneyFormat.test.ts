import { createNumberFormat } from '@/text/numberFormat';

import { findCurrency, localCurrency } from './currencies';
import { createMoneyFormat } from './moneyFormat';
import { percentage, ratio } from './ratio';

const dollars = createMoneyFormat('en-US', 'USD', 2);

test('results carry both signs; balances and rates only the minus', () => {
  expect([15000, -5000, 0, -0].map(dollars.result)).toEqual([
    '+$150.00',
    '−$50.00',
    '$0.00',
    '$0.00',
  ]);
  expect([100000, -1].map(dollars.amount)).toEqual(['$1,000.00', '−$0.01']);
  expect([5000, -2990, null].map(dollars.hourly)).toEqual(['$50.00/h', '−$29.90/h', '—']);
});

test('the largest total keeps every digit', () => {
  expect(dollars.amount(999_999_999_999_999)).toBe('$9,999,999,999,999.99');
});

test("amounts follow the device's locale and the stored digits", () => {
  expect(createMoneyFormat('de-DE', 'EUR', 2).result(-123450)).toBe('−1.234,50\u00a0€');
  expect(createMoneyFormat('en-US', 'JPY', 0).amount(5000)).toBe('¥5,000');
  expect(createMoneyFormat('en-US', 'JPY', 2).amount(1250)).toBe('¥12.50');
});

test('a right-to-left amount is isolated from its sign and sentence', () => {
  expect(createMoneyFormat('ar-EG', 'EGP', 2).result(-100)).toMatch(/^−\u2068.+\u2069$/);
});

test('axes abbreviate', () => {
  expect([0, 50, -50000, 250000, 3e8].map(dollars.axis)).toEqual([
    '$0',
    '$0.5',
    '−$500',
    '$2.5k',
    '$3M',
  ]);
  expect(createMoneyFormat('de-DE', 'EUR', 2).axis(250000)).toBe('2,5k\u00a0€');
});

test('ratios round half away from zero, and never to −0', () => {
  expect([ratio(5, 2), ratio(-5, 2), ratio(1, 0)]).toEqual([3, -3, null]);
  expect(percentage(1005, 10000)).toBe(10.1);
  expect(createNumberFormat('en-US').percent(percentage(-1, 100000))).toBe('0.0%');
});

test('digits come from ISO 4217, where Intl would disagree', () => {
  const codes = ['HUF', 'IDR', 'IQD', 'ISK', 'XCG'];
  expect(codes.map((code) => findCurrency(code).digits)).toEqual([2, 2, 3, 0, 2]);
});

test("the default currency is the device's, then its region's, then dollars", () => {
  expect(localCurrency({ currencyCode: 'CHF', regionCode: 'DE' }).code).toBe('CHF');
  expect(localCurrency({ currencyCode: null, regionCode: 'DE' }).code).toBe('EUR');
  expect(localCurrency({ currencyCode: null, regionCode: null }).code).toBe('USD');
});

test('places are written as ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 41, 113].map(createNumberFormat('en-US').ordinal)).toEqual([
    '1st',
    '2nd',
    '3rd',
    '4th',
    '11th',
    '12th',
    '41st',
    '113th',
  ]);
});
