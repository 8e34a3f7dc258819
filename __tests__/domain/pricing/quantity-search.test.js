import fc from 'fast-check';
import { calculatePrice } from '../../../src/domain/pricing/calculate-price';
import {
  findMaxQuantity,
  findQuantitySaving,
} from '../../../src/domain/pricing/quantity-search';
import { buildJob, buildPriceList } from '../../../test/builders';
import { createPricedJobArbitrary } from '../../../test/shop-pricing-arbitraries';

// 999 copies cost 129.88 and 1,000 cost 106.00.
const DISCOUNTED_PRICE_LIST = buildPriceList({
  quantityDiscounts: [{ minQuantity: 1000, discountPct: 20 }],
});

describe('findMaxQuantity', () => {
  it.each([
    [400, 'standard', 3250],
    [400, 'express', 2138],
    [10.12, 'standard', 1],
    [10.11, 'standard', 0],
    [999999999, 'standard', 100000],
  ])(
    'finds that %d on the %s tier buys %i copies',
    (budget, turnaroundId, expected) => {
      expect(
        findMaxQuantity(buildJob({ turnaroundId }), buildPriceList(), budget),
      ).toBe(expected);
    },
  );

  it('reaches a discount step past quantities that are over budget', () => {
    expect(findMaxQuantity(buildJob(), DISCOUNTED_PRICE_LIST, 106)).toBe(1000);
  });

  it('stays below a discount step that is a cent over budget', () => {
    expect(findMaxQuantity(buildJob(), DISCOUNTED_PRICE_LIST, 105.99)).toBe(
      799,
    );
  });
});

describe('findQuantitySaving', () => {
  function findSaving(job, priceList) {
    return findQuantitySaving(job, priceList, calculatePrice(job, priceList));
  }

  it('gives the step that costs less, its total and the saving', () => {
    const { quantity, total, saving } = findSaving(
      buildJob({ quantity: 900 }),
      DISCOUNTED_PRICE_LIST,
    );

    expect([quantity, total.toNumber(), saving.toNumber()]).toEqual([
      1000, 106, 12,
    ]);
  });

  it('prefers the larger of two steps that cost the same', () => {
    const quantityDiscounts = [
      { minQuantity: 1000, discountPct: 20 },
      { minQuantity: 2000, discountPct: 60 },
    ];

    expect(
      findSaving(
        buildJob({ quantity: 900 }),
        buildPriceList({ quantityDiscounts }),
      ).quantity,
    ).toBe(2000);
  });

  it.each([
    ['the step costs more', { quantity: 700 }],
    ['the step costs the same', { quantity: 800 }],
    ['the job has reached the step', { quantity: 1000 }],
    [
      'the job has no price',
      { quantity: 900, foldStyle: 'saddle-stitch', pageCount: 10 },
    ],
  ])('is null when %s', (description, jobOverrides) => {
    expect(
      findSaving(buildJob(jobOverrides), DISCOUNTED_PRICE_LIST),
    ).toBeNull();
  });

  it('is null when the minimum charge absorbs the saving', () => {
    const priceList = { ...DISCOUNTED_PRICE_LIST, minimumCharge: 150 };

    expect(findSaving(buildJob({ quantity: 900 }), priceList)).toBeNull();
  });

  it('finds the lowest total that a scan of the larger quantities finds', () => {
    const maxStepQuantity = 40;
    fc.assert(
      fc.property(
        createPricedJobArbitrary(maxStepQuantity),
        ({ job, priceList }) => {
          const getTotal = quantity =>
            calculatePrice({ ...job, quantity }, priceList).total;
          const currentTotal = getTotal(job.quantity);
          const [expected] = Array.from(
            { length: maxStepQuantity },
            (_, index) => getTotal(job.quantity + index + 1),
          )
            .filter(total => total.lt(currentTotal))
            .sort((first, second) => first.cmp(second));

          expect(findSaving(job, priceList)?.total.toFixed()).toBe(
            expected?.toFixed(),
          );
        },
      ),
      { numRuns: 200 },
    );
  });
});
