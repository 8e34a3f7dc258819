import fc from 'fast-check';
import {
  checkFit,
  getBleedFinding,
  getExportTarget,
} from '../../../src/domain/preflight/check-fit';
import fitCases from '../../../test/cases/fit.json';

const A5 = { widthMm: 148, heightMm: 210 };
const A4 = { widthMm: 210, heightMm: 297 };
const A1 = { widthMm: 594, heightMm: 841 };
const SQUARE = { widthMm: 148, heightMm: 148 };
const SETTINGS = { bleedMm: 3, safeMm: 3, minDpi: 300 };

function buildInput(widthPx, heightPx, overrides) {
  return {
    design: { widthPx, heightPx },
    trimSize: A5,
    settings: SETTINGS,
    ...overrides,
  };
}

describe('checkFit', () => {
  it.each(fitCases)(
    'matches the reference for $widthPx × $heightPx px on $sizeLabel',
    ({ widthPx, heightPx, widthMm, heightMm, bleedMm, minDpi, expected }) => {
      const input = buildInput(widthPx, heightPx, {
        trimSize: { widthMm, heightMm },
        settings: { bleedMm, minDpi },
      });

      expect(checkFit(input)).toMatchObject(expected);
    },
  );

  it.each([
    [903, 149, 'fail'],
    [909, 150, 'warn'],
    [1813, 299, 'warn'],
    [1819, 300, 'pass'],
  ])('reads a width of %i px as %i DPI, a %s', (widthPx, effectiveDpi, dpi) => {
    expect(checkFit(buildInput(widthPx, 5000))).toMatchObject({
      effectiveDpi,
      dpi,
    });
  });

  it('passes the orientation of a square image', () => {
    expect(checkFit(buildInput(2000, 2000)).orientation).toBe('pass');
  });

  it.each([
    [false, 'warn'],
    [true, 'pass'],
  ])('maps isSafeMarginConfirmed %s to %s', (isSafeMarginConfirmed, safe) => {
    expect(
      checkFit(buildInput(1819, 2551, { isSafeMarginConfirmed })).safe,
    ).toBe(safe);
  });
});

describe('getBleedFinding', () => {
  it('finds no bleed on A4 although both ratios are within 1%', () => {
    expect(getBleedFinding(buildInput(2480, 3508, { trimSize: A4 }))).toBe(
      'no-bleed',
    );
  });

  it('cannot confirm the bleed of a square at an unusual DPI', () => {
    expect(getBleedFinding(buildInput(2000, 2000, { trimSize: SQUARE }))).toBe(
      'unconfirmed',
    );
  });

  it('accepts the trim size when the bleed is 0', () => {
    const settings = { ...SETTINGS, bleedMm: 0 };

    expect(getBleedFinding(buildInput(1748, 2480, { settings }))).toBe(
      'matches-bleed',
    );
  });
});

describe('getExportTarget', () => {
  it('asks for the bleed size at the minimum DPI', () => {
    expect(getExportTarget({ trimSize: A4, settings: SETTINGS })).toEqual({
      bleedSize: { widthMm: 216, heightMm: 303 },
      pixelSize: { widthPx: 2551, heightPx: 3579 },
      dpi: 300,
    });
  });

  it('lowers the DPI to stay within 60 megapixels', () => {
    expect(getExportTarget({ trimSize: A1, settings: SETTINGS })).toMatchObject(
      {
        pixelSize: { widthPx: 6496, heightPx: 9170 },
        dpi: 275,
      },
    );
  });

  it('names an export that passes bleed and orientation and reaches its DPI', () => {
    const lengthMm = fc.integer({ min: 10, max: 5000 });
    fc.assert(
      fc.property(
        fc.record({ widthMm: lengthMm, heightMm: lengthMm }),
        fc.record({
          bleedMm: fc.constantFrom(0, 2, 3, 3.175, 5, 25),
          minDpi: fc.integer({ min: 150, max: 2400 }),
        }),
        (trimSize, settings) => {
          const { pixelSize, dpi } = getExportTarget({ trimSize, settings });
          const result = checkFit({ design: pixelSize, trimSize, settings });

          expect(result).toMatchObject({ bleed: 'pass', orientation: 'pass' });
          expect(result.effectiveDpi).toBeGreaterThanOrEqual(dpi);
        },
      ),
      { numRuns: 2000 },
    );
  });
});
