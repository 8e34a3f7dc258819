import Big from 'big.js';
import fc from 'fast-check';
import { calculatePrice } from '../../../src/domain/pricing/calculate-price';
import {
  findBestOffers,
  isFeasibleOffer,
} from '../../../src/domain/pricing/offers';
import {
  addDays,
  getReadyDate,
} from '../../../src/domain/schedule/get-ready-date';
import { createPricedJobArbitrary } from '../../../test/shop-pricing-arbitraries';

const MAX_QUANTITY = 100000;
const HALF_MINOR_UNITS = { EUR: 0.005, JPY: 0.5, KWD: 0.0005 };

// calculatePrice is too slow to try 100,000 quantities a case, so the search below
// restates the formula in BigInt, scaled to hold every decimal.
function convertToScaledInteger(amount) {
  return BigInt(Big(amount).times('1e30').toFixed());
}

function getCopyCost(job, priceList) {
  const { sizes, papers, colorModes, inkTiers, finishes, foldCharges } =
    priceList;
  const sheetCount = ['saddle-stitch', 'perfect-bound'].includes(job.foldStyle)
    ? job.pageCount / 4
    : 1;
  const inkTier = inkTiers.find(tier => tier.level === job.inkLevel);
  const printCost = Big(sizes[0].basePerUnit)
    .plus(papers[0].perUnit)
    .times(colorModes[0].multiplier)
    .times(Big(inkTier.surchargePct).div(100).plus(1))
    .times(sheetCount);
  return finishes.reduce(
    (cost, { perUnit, isPerCopy }) =>
      cost.plus(Big(perUnit).times(isPerCopy ? 1 : sheetCount)),
    printCost.plus(foldCharges[0].perCopy),
  );
}

/** Tries every quantity on `tier` and returns the largest within budget, or 0. */
function scanQuantities({ job, priceList, budget }, tier) {
  const addSurcharge = amount =>
    convertToScaledInteger(
      Big(tier.surchargePct).div(100).plus(1).times(amount),
    );
  const fees = addSurcharge(
    [...priceList.finishes, ...priceList.foldCharges].reduce(
      (sum, { flatFee }) => sum.plus(flatFee),
      Big(priceList.setupFee),
    ),
  );
  const minimumTotal = addSurcharge(priceList.minimumCharge);
  const fullCopyCost = getCopyCost(job, priceList);
  const copyCostsByStep = new Map(
    priceList.quantityDiscounts.map(({ minQuantity, discountPct }) => [
      minQuantity,
      addSurcharge(Big(100).minus(discountPct).div(100).times(fullCopyCost)),
    ]),
  );
  // The lowest exact total that rounds to more than the budget.
  const totalLimit = convertToScaledInteger(
    Big(budget).plus(HALF_MINOR_UNITS[priceList.currency]),
  );

  let copyCost = addSurcharge(fullCopyCost);
  let copyCount = 0n;
  let maxQuantity = 0;
  for (let quantity = 1; quantity <= MAX_QUANTITY; quantity++) {
    copyCost = copyCostsByStep.get(quantity) ?? copyCost;
    copyCount += 1n;
    if (copyCost * copyCount + fees < totalLimit) {
      maxQuantity = quantity;
    }
  }
  return minimumTotal < totalLimit ? maxQuantity : 0;
}

/** Builds a budget at, or a minor unit from, the total of `quantity` copies. */
function buildBudget({ job, priceList }, quantity, minorUnitOffset) {
  const offset = Big(HALF_MINOR_UNITS[priceList.currency]).times(
    2 * minorUnitOffset,
  );
  const { total } = calculatePrice({ ...job, quantity }, priceList);
  return Math.max(0, total.plus(offset).toNumber());
}

const comparisonArbitrary = fc
  .record({
    pricedJob: fc.oneof(
      createPricedJobArbitrary(200),
      createPricedJobArbitrary(MAX_QUANTITY),
    ),
    isAtDiscountStep: fc.boolean(),
    minorUnitOffset: fc.constantFrom(0, -1, 1),
    today: fc.nat(6).map(dayCount => addDays('2027-01-11', dayCount)),
    deadlineDayCount: fc.option(fc.nat(14)),
  })
  .map(
    ({
      pricedJob,
      isAtDiscountStep,
      minorUnitOffset,
      today,
      deadlineDayCount,
    }) => {
      const quantity = isAtDiscountStep
        ? pricedJob.priceList.quantityDiscounts[0].minQuantity
        : pricedJob.job.quantity;
      return {
        ...pricedJob,
        today,
        budget: buildBudget(pricedJob, quantity, minorUnitOffset),
        deadline:
          deadlineDayCount === null ? null : addDays(today, deadlineDayCount),
      };
    },
  );

it('offers as many copies as a search of every quantity on every tier that is on time', () => {
  fc.assert(
    fc.property(comparisonArbitrary, comparison => {
      const { priceList, today, deadline } = comparison;
      const quantities = priceList.turnaroundTiers
        .filter(
          tier =>
            deadline === null ||
            getReadyDate(today, tier.businessDays) <= deadline,
        )
        .map(tier => scanQuantities(comparison, tier));

      const offer = findBestOffers(comparison).find(isFeasibleOffer);

      expect(offer?.changes.quantity ?? 0).toBe(Math.max(0, ...quantities));
    }),
    { numRuns: 200 },
  );
});
