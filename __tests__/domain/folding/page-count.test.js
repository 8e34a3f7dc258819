import {
  getNextPageCount,
  getPreviousPageCount,
  parsePageCount,
  roundUpPageCount,
} from '../../../src/domain/folding/page-count';

it.each([
  [8, 12],
  [10, 12],
  [0, 8],
  [1000, 1000],
])('steps up from %d pages to %d', (pageCount, expected) => {
  expect(getNextPageCount(pageCount)).toBe(expected);
});

it.each([
  [16, 12],
  [14, 12],
  [8, 8],
])('steps down from %d pages to %d', (pageCount, expected) => {
  expect(getPreviousPageCount(pageCount)).toBe(expected);
});

it.each([
  [12, 12],
  [13, 16],
  [0, 8],
])('rounds %d pages up to %d', (pageCount, expected) => {
  expect(roundUpPageCount(pageCount)).toBe(expected);
});

describe('parsePageCount', () => {
  it.each([
    ['8', 8],
    ['32 pp', 32],
    ['1,000', 1000],
  ])('accepts "%s"', (text, value) => {
    expect(parsePageCount(text)).toEqual({ value });
  });

  it.each([
    ['10', 10, 'invalid-page-count'],
    ['4', 4, 'invalid-page-count'],
    ['', 0, 'empty'],
    ['abc', 0, 'not-a-number'],
    ['12.5', 0, 'not-an-integer'],
    ['-8', 0, 'below-minimum'],
    ['1004', 0, 'above-maximum'],
  ])('reads "%s" as %d with the problem %s', (text, value, code) => {
    expect(parsePageCount(text)).toMatchObject({ value, problem: { code } });
  });
});
