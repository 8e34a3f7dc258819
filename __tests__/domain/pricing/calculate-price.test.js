import { calculatePrice } from '../../../src/domain/pricing/calculate-price';
import { buildFinish, buildJob, buildPriceList } from '../../../test/builders';
import priceCases from '../../../test/cases/prices.json';

function calculateCasePrice(priceCase) {
  const { quantity, foldStyle, pageCount, setupFee } = priceCase;
  const finishes = priceCase.finishes.map((finish, index) =>
    buildFinish({ id: `finish-${index}`, ...finish }),
  );
  const priceList = buildPriceList({
    setupFee,
    finishes,
    sizes: [{ id: 'a5', basePerUnit: priceCase.basePerUnit }],
    papers: [{ id: 'silk', perUnit: priceCase.paperPerUnit }],
    colorModes: [{ id: 'one-side', multiplier: priceCase.colorMultiplier }],
    inkTiers: [{ level: 'light', surchargePct: priceCase.inkSurchargePct }],
    turnaroundTiers: [
      { id: 'standard', surchargePct: priceCase.turnaroundSurchargePct },
    ],
  });
  const finishIds = finishes.map(finish => finish.id);
  return calculatePrice(
    buildJob({ quantity, foldStyle, pageCount, finishIds }),
    priceList,
  );
}

function getLineAmounts({ breakdownLines }) {
  return Object.fromEntries(
    breakdownLines.map(({ key, amount }) => [key, amount.toNumber()]),
  );
}

describe.each(priceCases)('reference case %#', priceCase => {
  it(`totals ${priceCase.expectedTotal}`, () => {
    expect(calculateCasePrice(priceCase).total.toFixed(2)).toBe(
      priceCase.expectedTotal,
    );
  });
});

it('breaks a price down into the increase that each step causes', () => {
  const job = buildJob({
    inkLevel: 'medium',
    finishIds: ['gloss'],
    turnaroundId: 'express',
  });
  expect(getLineAmounts(calculatePrice(job, buildPriceList()))).toEqual({
    base: 50,
    paper: 30,
    color: 40,
    ink: 12,
    finishing: 48,
    setup: 10,
    turnaround: 95,
  });
});

it('gives a negative colour line for a multiplier below 1', () => {
  const priceList = buildPriceList({
    colorModes: [{ id: 'one-side', multiplier: 0.5 }],
  });
  expect(getLineAmounts(calculatePrice(buildJob(), priceList)).color).toBe(-40);
});

it('gives a left-over cent to the line with the largest remainder', () => {
  const priceList = buildPriceList({
    sizes: [{ id: 'a5', basePerUnit: 0.003 }],
    papers: [{ id: 'silk', perUnit: 0.004 }],
  });
  const price = calculatePrice(buildJob({ quantity: 1 }), priceList);
  expect(getLineAmounts(price)).toMatchObject({
    base: 0,
    paper: 0.01,
    color: 0,
  });
});

it('divides the total by the quantity for the unit price', () => {
  expect(
    calculatePrice(buildJob(), buildPriceList()).unitPrice.toString(),
  ).toBe('0.13');
});

it.each([
  ['JPY', '131'],
  ['EUR', '130.56'],
  ['KWD', '130.556'],
])('rounds %s half up to its minor unit', (currency, expected) => {
  const priceList = buildPriceList({ currency, setupFee: 10.5555 });
  expect(calculatePrice(buildJob(), priceList).total.toString()).toBe(expected);
});

it('adds no surcharge for an ink level without a tier', () => {
  const price = calculatePrice(
    buildJob({ inkLevel: 'heavy' }),
    buildPriceList({ inkTiers: [] }),
  );
  expect(price.total.toString()).toBe('130');
});

it.each([4, 10, 1004])(
  'has no price for a bound job of %d pages',
  pageCount => {
    expect(
      calculatePrice(
        buildJob({ foldStyle: 'saddle-stitch', pageCount }),
        buildPriceList(),
      ),
    ).toBeNull();
  },
);

it('has no price when a chosen finish is missing', () => {
  expect(
    calculatePrice(buildJob({ finishIds: ['missing'] }), buildPriceList()),
  ).toBeNull();
});
