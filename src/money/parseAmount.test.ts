import * as fc from 'fast-check';

import { currencies, findCurrency } from './currencies';
import { createMoneyFormat } from './moneyFormat';
import { MAX_AMOUNT_MINOR } from './parseAmount';

const moneyOf = (locale, code) => createMoneyFormat(locale, code, findCurrency(code).digits);

const LOCALES =
  'en-US en-IN en-ZA de-DE de-CH de-AT fr-FR es-ES pt-BR sv-SE da-DK pl-PL ru-RU tr-TR ja-JP ko-KR ar-EG ar-LY fa-IR he-IL bn-BD my-MM th-TH'.split(
    ' ',
  );
const anyMoney = fc.tuple(
  fc.constantFrom(...LOCALES),
  fc.constantFrom(...currencies.map(({ code }) => code)),
);

test.each([
  ['86,40', 'de-DE', 'EUR', 8640],
  ['2,55', 'en-US', 'EUR', 255],
  ['2.55', 'en-US', 'EUR', 255],
  ['12.50', 'de-DE', 'EUR', 1250],
  [' $200 ', 'en-US', 'USD', 20000],
  ['200 usd', 'en-US', 'USD', 20000],
  ['$200', 'en-US', 'CAD', 20000],
  ['5000', 'en-US', 'JPY', 5000],
  ['5,000', 'en-US', 'JPY', 5000],
  ['￥５，０００', 'ja-JP', 'JPY', 5000],
  ['5000円', 'ja-JP', 'JPY', 5000],
  ['463.872', 'en-US', 'LYD', 463872],
  ['1.234', 'de-DE', 'EUR', 123400],
  ['1,234,567', 'de-DE', 'EUR', 123456700],
  ['1,23,456.50', 'en-IN', 'INR', 12345650],
  ["1'234.50", 'de-CH', 'CHF', 123450],
  ['١٢٣٫٥', 'ar-EG', 'EGP', 12350],
  ['0.500', 'en-US', 'USD', 50],
  ['0', 'en-US', 'USD', 0],
  ['100000000', 'en-US', 'USD', MAX_AMOUNT_MINOR],
])('reads %j on %s in %s as %d', (text, locale, code, minor) => {
  expect(moneyOf(locale, code).parse(text)).toBe(minor);
});

test.each(LOCALES)('reads unambiguous dollars alike on %s', (locale) => {
  const typed = ['1,234.50', '1.234,50', '1 234,50', ' $200 ', '200.', '.5'];
  expect(typed.map(moneyOf(locale, 'USD').parse)).toEqual([
    123450, 123450, 123450, 20000, 20000, 50,
  ]);
});

test.each([
  ['', 'USD', 'empty'],
  [' $ ', 'USD', 'empty'],
  ['1.234', 'USD', 'tooManyDecimals'],
  ['12.5', 'JPY', 'tooManyDecimals'],
  ['1,234', 'KWD', 'ambiguous'],
  ['1e3', 'USD', 'notANumber'],
  ['abc', 'USD', 'notANumber'],
  ['.', 'USD', 'notANumber'],
  ['€50', 'USD', 'notANumber'],
  ['-50', 'USD', 'negative'],
  ['−$50', 'USD', 'negative'],
  ['12,34,5', 'USD', 'badGrouping'],
  ['12,34.50', 'USD', 'badGrouping'],
  ['1,234.5,6', 'USD', 'badGrouping'],
  ["12'50", 'USD', 'badGrouping'],
  ['12$500', 'USD', 'badGrouping'],
  ['100000000.01', 'USD', 'tooLarge'],
  ['9'.repeat(20), 'USD', 'tooLarge'],
])('refuses %j in %s as %s', (text, code, problem) => {
  expect(moneyOf('en-US', code).parse(text)).toBe(problem);
});

test('reads back whatever it shows or offers for editing', () => {
  fc.assert(
    fc.property(
      anyMoney,
      fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_AMOUNT_MINOR })),
      (setting, minor) => {
        const money = moneyOf(...setting);
        expect(money.parse(money.editable(minor))).toBe(minor);
        expect(money.parse(money.amount(minor))).toBe(minor);
      },
    ),
    { numRuns: 1500 },
  );
});

test('mangled text gives a storable amount or a named problem', () => {
  const junk = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom('.', ',', ' ', "'", '-', '000'),
  );
  fc.assert(
    fc.property(
      anyMoney,
      fc.nat(),
      fc.nat(15),
      fc.nat(2),
      junk,
      (setting, minor, at, dropped, added) => {
        const money = moneyOf(...setting);
        const text = money.amount(minor);
        const parsed = money.parse(text.slice(0, at) + added + text.slice(at + dropped));
        return (
          typeof parsed === 'string' ||
          (Number.isInteger(parsed) && parsed >= 0 && parsed <= MAX_AMOUNT_MINOR)
        );
      },
    ),
    { numRuns: 1000 },
  );
});
