import {
  createOffer,
  findBestOffers,
} from '../../../src/domain/pricing/offers';
import { buildJob, buildPriceList } from '../../../test/builders';

// From Thursday 14 January, Express is ready on Monday 18 and Standard on Thursday 21.
function buildComparison(overrides) {
  return {
    job: buildJob(),
    priceList: buildPriceList(),
    today: '2027-01-14',
    budget: null,
    deadline: null,
    ...overrides,
  };
}

function findOffers(overrides) {
  return findBestOffers(buildComparison(overrides)).map(
    ({ changes, price, isOverBudget, isLate }) => ({
      ...changes,
      total: price.total.toNumber(),
      isOverBudget,
      isLate,
    }),
  );
}

const FEASIBLE = { isOverBudget: false, isLate: false };
const OVER_BUDGET = { isOverBudget: true, isLate: false };
const LATE = { isOverBudget: false, isLate: true };

describe('createOffer', () => {
  it.each([
    [{ budget: 130, deadline: '2027-01-21' }, FEASIBLE],
    [{ budget: 129.99 }, OVER_BUDGET],
    [{ budget: 0 }, OVER_BUDGET],
    [{ deadline: '2027-01-20' }, LATE],
  ])(
    'checks 130.00, ready on 21 January, against %j',
    (constraints, expected) => {
      expect(createOffer(buildComparison(constraints), {})).toMatchObject(
        expected,
      );
    },
  );
});

describe('findBestOffers', () => {
  it('spends a budget on the cheapest tier, whatever the job’s tier', () => {
    const job = buildJob({ turnaroundId: 'express' });

    expect(findOffers({ job, budget: 400 })).toEqual([
      { turnaroundId: 'standard', quantity: 3250, total: 400, ...FEASIBLE },
    ]);
  });

  it('spends a budget on the cheapest tier that is on time', () => {
    expect(findOffers({ budget: 400, deadline: '2027-01-20' })).toEqual([
      { turnaroundId: 'express', quantity: 2138, total: 399.84, ...FEASIBLE },
    ]);
  });

  it('keeps the quantity when there is only a deadline', () => {
    expect(findOffers({ deadline: '2027-01-18' })).toEqual([
      { turnaroundId: 'express', quantity: 1000, total: 195, ...FEASIBLE },
    ]);
  });

  it('offers the lowest price when the budget buys nothing', () => {
    expect(findOffers({ budget: 5 })).toEqual([
      { turnaroundId: 'standard', quantity: 1, total: 10.12, ...OVER_BUDGET },
    ]);
  });

  it('offers all the copies that a minimum charge above the budget covers', () => {
    const priceList = buildPriceList({ minimumCharge: 25 });

    expect(findOffers({ priceList, budget: 20 })).toEqual([
      { turnaroundId: 'standard', quantity: 125, total: 25, ...OVER_BUDGET },
    ]);
  });

  it.each(['2027-01-17', '2027-01-13'])(
    'offers the earliest day when no tier is ready by %s',
    deadline => {
      expect(findOffers({ deadline })).toEqual([
        { turnaroundId: 'express', quantity: 1000, total: 195, ...LATE },
      ]);
    },
  );

  it('offers a larger budget or a later day when either would do', () => {
    expect(findOffers({ budget: 13, deadline: '2027-01-18' })).toEqual([
      { turnaroundId: 'express', quantity: 1, total: 15.18, ...OVER_BUDGET },
      { turnaroundId: 'standard', quantity: 25, total: 13, ...LATE },
    ]);
  });

  it('offers the lowest price on the earliest day when both must change', () => {
    expect(findOffers({ budget: 5, deadline: '2027-01-15' })).toEqual([
      {
        turnaroundId: 'express',
        quantity: 1,
        total: 15.18,
        isOverBudget: true,
        isLate: true,
      },
    ]);
  });

  it('does not offer a same-day surcharge on a weekend, when next day is as early', () => {
    const priceList = buildPriceList({
      turnaroundTiers: [
        {
          id: 'same-day',
          label: 'Same day',
          businessDays: 0,
          surchargePct: 100,
        },
        {
          id: 'next-day',
          label: 'Next day',
          businessDays: 1,
          surchargePct: 50,
        },
      ],
    });

    expect(
      findOffers({ priceList, today: '2027-01-16', deadline: '2027-01-17' }),
    ).toMatchObject([{ turnaroundId: 'next-day' }]);
  });
});
