import Big from 'big.js';
import {
  formatMoney,
  formatMoneyDifference,
  formatRate,
  formatUnitPrice,
} from '../../../src/domain/format/format-money';

it.each([
  ['EUR', '€1,234.00'],
  ['JPY', '¥1,234'],
  ['KWD', 'KWD\u00A01,234.000'],
])('formats %s to its minor unit', (currency, expected) => {
  expect(formatMoney(1234, currency)).toBe(expected);
});

it('keeps every digit of a total that a double cannot hold', () => {
  expect(formatMoney(Big('123456789012345678.91'), 'USD')).toBe(
    '$123,456,789,012,345,678.91',
  );
});

it.each([
  [12, '+€12.00'],
  [-3.5, '−€3.50'],
])('signs the difference %d', (amount, expected) => {
  expect(formatMoneyDifference(amount, 'EUR')).toBe(expected);
});

it.each([
  [0.0228, '€0.0228'],
  [0.000001, '€0.000001'],
  [3, '€3.00'],
])('shows the rate %d unrounded', (rate, expected) => {
  expect(formatRate(rate, 'EUR')).toBe(expected);
});

it.each([
  [0.02934, '€0.0293'],
  [0.19, '€0.190'],
  [12.345, '€12.35'],
])('gives the unit price %d useful digits', (unitPrice, expected) => {
  expect(formatUnitPrice(unitPrice, 'EUR')).toBe(expected);
});
