import { getLocaleCurrency } from '../../../src/domain/format/currencies';

it.each([
  ['en-GB', 'GBP'],
  ['en-US', 'USD'],
  ['de-DE', 'EUR'],
  ['de-CH', 'CHF'],
  ['es-CL', 'CLP'],
  ['zh-Hant-TW', 'TWD'],
  ['en', 'EUR'],
])('gives %s the currency %s', (locale, expected) => {
  expect(getLocaleCurrency(locale)).toBe(expected);
});
