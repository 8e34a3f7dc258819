import { optionStrings } from '../../src/strings/options';

it.each([
  ['Full colour', 1, 'one side'],
  ['Riverside blue', 2, 'both sides'],
  ['Full colour, two-sided', 2, ''],
  ['Black, 1 side', 1, ''],
  ['Black, one side', 2, 'both sides'],
])('describes "%s" on %d sides as "%s"', (label, sides, expected) => {
  expect(optionStrings.formatSides({ label, sides })).toBe(expected);
});
