import {
  formatDimensions,
  formatLength,
} from '../../../src/domain/format/format-length';

it.each([
  [3, 'mm', '3 mm'],
  [3, 'in', '0.118 in'],
  [3.175, 'in', '0.125 in'],
  [1.5875, 'in', '0.0625 in'],
])('formats %d mm in %s', (lengthMm, units, expected) => {
  expect(formatLength(lengthMm, units)).toBe(expected);
});

it('formats dimensions with one unit', () => {
  expect(formatDimensions({ widthMm: 215.9, heightMm: 279.4 }, 'in')).toBe(
    '8.5 × 11 in',
  );
});

it('does not group the digits of a dimension', () => {
  expect(formatDimensions({ widthMm: 841, heightMm: 1189 }, 'mm')).toBe(
    '841 × 1189 mm',
  );
});
