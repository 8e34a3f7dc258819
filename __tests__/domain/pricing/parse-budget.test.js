import { parseBudget } from '../../../src/domain/pricing/parse-budget';

it.each([
  ['400', 400],
  ['€ 399,50', 399.5],
  ['1,500', 1500],
  ['1 500', 1500],
  ['1,500.50', 1500.5],
  [' ', null],
])('reads %j as %j', (text, value) => {
  expect(parseBudget(text, 'EUR')).toEqual({ value });
});

it.each([
  ['1,500', 'KWD', 'ambiguous'],
  ['-1,500', 'EUR', 'below-minimum'],
  ['1000000000', 'EUR', 'above-maximum'],
  ['cheap', 'EUR', 'not-a-number'],
])('rejects %j in %s as %s', (text, currency, code) => {
  expect(parseBudget(text, currency).error.code).toBe(code);
});
