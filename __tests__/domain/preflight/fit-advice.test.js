import { getFitAdvice } from '../../../src/domain/preflight/fit-advice';
import { buildFit } from '../../../test/fit-builders';

const A6 = { id: 'a6', widthMm: 105, heightMm: 148 };
const A5 = { id: 'a5', widthMm: 148, heightMm: 210 };
const A4 = { id: 'a4', widthMm: 210, heightMm: 297 };
const SQUARE = { id: 'square', widthMm: 148, heightMm: 148 };

function getAdvice(widthPx, heightPx, size, productType = 'flyer') {
  return getFitAdvice(
    buildFit({ design: { widthPx, heightPx }, trimSize: size }),
    {
      job: { sizeId: size.id, productType },
      sizes: [A6, A5, A4, SQUARE],
    },
  );
}

it('has no advice for a correct export', () => {
  expect(getAdvice(1819, 2551, A5)).toEqual({
    otherSize: null,
    evenMargin: null,
    largestTrimSize: null,
    sharpDistanceCm: null,
  });
});

it('suggests no smaller size for a 300 DPI export that only lacks bleed', () => {
  expect(getAdvice(2480, 3508, A4).largestTrimSize).toBeNull();
});

it('has no advice while orientation fails', () => {
  expect(getAdvice(1819, 1311, A5)).toEqual({});
});

describe('otherSize', () => {
  it('is a size that a failing image passes on', () => {
    expect(getAdvice(1311, 1819, A5).otherSize).toMatchObject({
      size: A6,
      effectiveDpi: 300,
    });
  });

  it('is the size that a passing image was exported for', () => {
    expect(getAdvice(2551, 3579, A5).otherSize.size).toBe(A4);
  });

  it('is turned to match the image', () => {
    expect(getAdvice(2551, 1819, SQUARE).otherSize).toMatchObject({
      size: A5,
      orientation: 'landscape',
    });
  });

  it('is not a smaller size that a correct export also passes on', () => {
    expect(getAdvice(2551, 3579, A4).otherSize).toBeNull();
  });
});

describe('evenMargin', () => {
  it('reads 2787 × 3815 px on A4 as 13 mm at 300 DPI', () => {
    expect(getAdvice(2787, 3815, A4).evenMargin).toEqual({
      marginMm: expect.closeTo(13, 1),
      dpi: 300,
    });
  });

  it('is null when the two margins differ', () => {
    expect(getAdvice(2787, 3900, A4).evenMargin).toBeNull();
  });

  it('is null for a square whose margin is not whole millimetres', () => {
    expect(getAdvice(2000, 2000, SQUARE).evenMargin).toBeNull();
  });
});

describe('largestTrimSize', () => {
  it('leaves room for the bleed', () => {
    expect(getAdvice(600, 900, A5).largestTrimSize).toEqual({
      widthMm: expect.closeTo(44.8, 1),
      heightMm: expect.closeTo(70.2, 1),
    });
  });

  it('is null for an image too small for any size', () => {
    expect(getAdvice(1, 1, A5).largestTrimSize).toBeNull();
  });
});

describe('sharpDistanceCm', () => {
  it('is 87 cm for a poster at 100 DPI', () => {
    expect(getAdvice(850, 1193, A4, 'poster').sharpDistanceCm).toBeCloseTo(
      87.32,
    );
  });

  it('is null when the DPI rounds to 0', () => {
    expect(getAdvice(1, 1, A4, 'poster').sharpDistanceCm).toBeNull();
  });
});
