import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import {
  averageInkEstimates,
  estimateInkCoverage,
  getInkPct,
} from '../../../src/domain/ink/estimate-ink-coverage';
import { PROCESS_INKS } from '../../../src/domain/ink/process-inks';

const WHITE = [255, 255, 255, 255];
const BLACK = [0, 0, 0, 255];
const NO_INK = {
  cyanPct: 0,
  magentaPct: 0,
  yellowPct: 0,
  blackPct: 0,
  coveragePct: 0,
};

const PATCHES = readFileSync(
  require.resolve('../../../test/cases/ink-patches.csv'),
  'utf8',
)
  .trim()
  .split('\n')
  .slice(1)
  .map(row => row.split(',').map(Number));

/** Returns the absolute error, in percentage points, of each ink of each patch. */
function getInkErrors(patches) {
  return patches.flatMap(([red, green, blue, ...expectedAmounts]) => {
    const estimate = estimateInkCoverage([red, green, blue, 255]);
    return PROCESS_INKS.map((ink, index) =>
      Math.abs(getInkPct(estimate, ink) - expectedAmounts[index] / 2.55),
    );
  });
}

describe('estimateInkCoverage', () => {
  test('white uses no ink', () => {
    expect(estimateInkCoverage(WHITE)).toEqual(NO_INK);
  });

  test('a transparent pixel is bare paper, whatever its colour', () => {
    expect(estimateInkCoverage([20, 90, 40, 0])).toEqual(NO_INK);
  });

  test('a translucent pixel prints as it appears on white', () => {
    expect(estimateInkCoverage([0, 0, 255, 51])).toEqual(
      estimateInkCoverage([204, 204, 255, 255]),
    );
  });

  test('solid black has 99% coverage', () => {
    expect(estimateInkCoverage(BLACK).coveragePct).toBeCloseTo(99, 0);
  });

  test('black on a quarter of the area has 25% coverage', () => {
    const pixels = [...BLACK, ...WHITE, ...WHITE, ...WHITE];

    expect(estimateInkCoverage(pixels).coveragePct).toBeCloseTo(25, 0);
  });

  test('no ink is more than 8 points off on any patch', () => {
    expect(PATCHES).toHaveLength(6088);
    expect(Math.max(...getInkErrors(PATCHES))).toBeLessThanOrEqual(8);
  });

  test('no ink is more than 2 points off on the grey ramp', () => {
    const greyRamp = PATCHES.slice(-256);

    expect(Math.max(...getInkErrors(greyRamp))).toBeLessThanOrEqual(2);
  });

  test('every figure is between 0 and 100 for any pixel', () => {
    const pixelArbitrary = fc.uint8Array({ minLength: 4, maxLength: 4 });

    fc.assert(
      fc.property(pixelArbitrary, pixel => {
        for (const valuePct of Object.values(estimateInkCoverage(pixel))) {
          expect(valuePct).toBeGreaterThanOrEqual(0);
          expect(valuePct).toBeLessThanOrEqual(100);
        }
      }),
    );
  });
});

describe('averageInkEstimates', () => {
  test('averages each ink and the coverage', () => {
    const front = {
      cyanPct: 60,
      magentaPct: 40,
      yellowPct: 30,
      blackPct: 20,
      coveragePct: 50,
    };

    expect(averageInkEstimates([front, NO_INK])).toEqual({
      cyanPct: 30,
      magentaPct: 20,
      yellowPct: 15,
      blackPct: 10,
      coveragePct: 25,
    });
  });

  test('caps the coverage at 100', () => {
    const estimate = {
      cyanPct: 80,
      magentaPct: 80,
      yellowPct: 80,
      blackPct: 90,
    };

    expect(averageInkEstimates([estimate]).coveragePct).toBe(100);
  });
});
