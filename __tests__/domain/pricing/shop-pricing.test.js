import Big from 'big.js';
import fc from 'fast-check';
import { calculatePrice } from '../../../src/domain/pricing/calculate-price';
import { RECORD_VALIDATORS } from '../../../src/storage/record-validators';
import { buildFinish, buildJob, buildPriceList } from '../../../test/builders';
import { createPricedJobArbitrary } from '../../../test/shop-pricing-arbitraries';

const BOOKLET = { foldStyle: 'saddle-stitch', pageCount: 32, quantity: 100 };

/** Returns the amount of each breakdown line by key, then `total`, as numbers. */
function getAmounts(jobOverrides, priceListOverrides) {
  const { total, breakdownLines } = calculatePrice(
    buildJob(jobOverrides),
    buildPriceList(priceListOverrides),
  );
  const entries = breakdownLines.map(({ key, amount }) => [
    key,
    amount.toNumber(),
  ]);
  return { ...Object.fromEntries(entries), total: total.toNumber() };
}

it('has exactly the seven basic lines without shop pricing', () => {
  expect(getAmounts()).toEqual({
    base: 50,
    paper: 30,
    color: 40,
    ink: 0,
    finishing: 0,
    setup: 10,
    turnaround: 0,
    total: 130,
  });
});

describe('quantity discounts', () => {
  const quantityDiscounts = [
    { minQuantity: 2000, discountPct: 20 },
    { minQuantity: 5000, discountPct: 15 },
    { minQuantity: 1000, discountPct: 10 },
  ];

  it('has no line below the first step', () => {
    expect(
      getAmounts({ quantity: 999 }, { quantityDiscounts }),
    ).not.toHaveProperty('discount');
  });

  it.each([
    [1000, -12, 118],
    [2000, -48, 202],
    [5000, -90, 520],
  ])(
    'applies only the highest step that %i copies reach',
    (quantity, discount, total) => {
      expect(getAmounts({ quantity }, { quantityDiscounts })).toMatchObject({
        discount,
        total,
      });
    },
  );

  it('discounts ink, finish and fold rates but no flat fee or setup', () => {
    const amounts = getAmounts(
      { inkLevel: 'medium', finishIds: ['gloss'], foldStyle: 'tri-fold' },
      {
        quantityDiscounts,
        foldCharges: [{ foldStyle: 'tri-fold', perCopy: 0.02, flatFee: 15 }],
      },
    );

    // 10% of 120 printing, 12 ink, 40 laminate and 20 folding.
    expect(amounts).toMatchObject({ discount: -19.2, total: 205.8 });
  });

  it('applies before the turnaround surcharge', () => {
    expect(
      getAmounts({ turnaroundId: 'express' }, { quantityDiscounts }),
    ).toMatchObject({ turnaround: 59, total: 177 });
  });

  it('counts copies towards a step, not sheets', () => {
    expect(
      getAmounts({ ...BOOKLET, quantity: 500 }, { quantityDiscounts }),
    ).not.toHaveProperty('discount');
  });
});

describe('fold charges', () => {
  const foldCharges = [
    { foldStyle: 'tri-fold', perCopy: 0.02, flatFee: 15 },
    { foldStyle: 'saddle-stitch', perCopy: 0.3, flatFee: 20 },
  ];

  it('counts the charge of the job’s style under finishing', () => {
    expect(
      getAmounts({ foldStyle: 'tri-fold' }, { foldCharges }),
    ).toMatchObject({ finishing: 35, total: 165 });
  });

  it('charges nothing for a style without a charge', () => {
    expect(getAmounts({ foldStyle: 'z-fold' }, { foldCharges }).total).toBe(
      130,
    );
  });

  it('charges a binding once a copy, whatever the page count', () => {
    expect(getAmounts(BOOKLET, { foldCharges }).finishing).toBe(50);
  });
});

it.each([
  [20, true],
  [160, false],
])(
  'charges %i for a 0.20 finish on 100 booklets of 32 pages when isPerCopy is %s',
  (expected, isPerCopy) => {
    const finishes = [buildFinish({ perUnit: 0.2, isPerCopy })];

    expect(
      getAmounts({ ...BOOKLET, finishIds: ['finish'] }, { finishes }).finishing,
    ).toBe(expected);
  },
);

describe('minimum charge', () => {
  it('raises a small job with a line of its own', () => {
    expect(getAmounts({ quantity: 100 }, { minimumCharge: 30 })).toMatchObject({
      minimum: 8,
      total: 30,
    });
  });

  it('has no line when the subtotal equals it', () => {
    expect(getAmounts({}, { minimumCharge: 130 })).not.toHaveProperty(
      'minimum',
    );
  });

  it('applies before the turnaround surcharge', () => {
    expect(
      getAmounts(
        { quantity: 100, turnaroundId: 'express' },
        { minimumCharge: 30 },
      ),
    ).toMatchObject({ turnaround: 15, total: 45 });
  });

  it('applies after the discount', () => {
    const quantityDiscounts = [{ minQuantity: 1000, discountPct: 50 }];

    expect(
      getAmounts({}, { minimumCharge: 100, quantityDiscounts }),
    ).toMatchObject({ discount: -60, minimum: 30, total: 100 });
  });
});

it('has lines that add up to the total as displayed, with every option on', () => {
  const digitsByCurrency = { EUR: 2, JPY: 0, KWD: 3 };
  const pricedJobArbitrary = fc.oneof(
    createPricedJobArbitrary(50),
    createPricedJobArbitrary(100000),
  );
  fc.assert(
    fc.property(pricedJobArbitrary, ({ job, priceList }) => {
      const { total, breakdownLines } = calculatePrice(job, priceList);
      const displayedSum = breakdownLines.reduce(
        (sum, { amount }) =>
          sum.plus(amount.toFixed(digitsByCurrency[priceList.currency])),
        Big(0),
      );

      expect(displayedSum.toFixed()).toBe(total.toFixed());
    }),
    { numRuns: 2000 },
  );
});

describe('record validation', () => {
  it('accepts every option at its limits', () => {
    const priceList = buildPriceList({
      minimumCharge: 999999999,
      quantityDiscounts: [
        { minQuantity: 1, discountPct: 0 },
        { minQuantity: 100000, discountPct: 100 },
      ],
      foldCharges: [{ foldStyle: 'gate-fold', perCopy: 0, flatFee: 999999999 }],
    });

    expect(RECORD_VALIDATORS.priceList(priceList)).toBe(true);
  });

  it.each([
    { minimumCharge: -1 },
    { minimumCharge: '25' },
    { quantityDiscounts: [null] },
    { quantityDiscounts: [{ minQuantity: 2.5, discountPct: 10 }] },
    { quantityDiscounts: [{ minQuantity: 100, discountPct: 101 }] },
    { foldCharges: [{ foldStyle: 'origami', perCopy: 0, flatFee: 0 }] },
    { foldCharges: [{ foldStyle: 'z-fold', perCopy: 0.02 }] },
  ])('rejects %j', overrides => {
    expect(RECORD_VALIDATORS.priceList(buildPriceList(overrides))).toBe(false);
  });

  it('rejects a finish whose isPerCopy is not a boolean', () => {
    expect(RECORD_VALIDATORS.finishes(buildFinish({ isPerCopy: 'yes' }))).toBe(
      false,
    );
  });
});
