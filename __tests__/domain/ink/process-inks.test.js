import { getTintDotAreas } from '../../../src/domain/ink/process-inks';

test.each([
  [20, 0.6],
  [55, 1.65],
  [100, 3],
])(
  'the dot areas at a coverage of %i add up to %d',
  (coveragePct, expectedArea) => {
    const [cyan, magenta, yellow, black] = getTintDotAreas(coveragePct);

    expect(cyan + magenta + yellow + black).toBeCloseTo(expectedArea);
  },
);

test('a round dot fits its cell at full coverage', () => {
  expect(Math.max(...getTintDotAreas(100))).toBeLessThan(Math.PI / 4);
});
