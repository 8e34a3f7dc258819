import { suggestInkLevel } from '../../../src/domain/ink/ink-tiers';
import { buildPriceList } from '../../../test/builders';

test.each([
  [0, 'light'],
  [20, 'light'],
  [21, 'medium'],
  [55, 'medium'],
  [56, 'heavy'],
  [100, 'heavy'],
])('a coverage of %i suggests %s', (coveragePct, expectedLevel) => {
  expect(suggestInkLevel(buildPriceList(), coveragePct)).toBe(expectedLevel);
});

test('the suggestion follows the limits in the price list', () => {
  const inkTiers = [{ level: 'light', coveragePct: 40, surchargePct: 0 }];

  expect(suggestInkLevel(buildPriceList({ inkTiers }), 35)).toBe('light');
});

test('a deleted tier keeps its default limit', () => {
  expect(suggestInkLevel(buildPriceList({ inkTiers: [] }), 35)).toBe('medium');
});
