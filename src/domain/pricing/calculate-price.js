import Big from 'big.js';
import {
  getPageFactor,
  isBoundStyle,
  isValidPageCount,
} from '../folding/fold-styles';
import { getCurrency } from '../format/currencies';
import { getJobOptions } from '../jobs/job-options';
import { getFoldCharge } from '../price-list/shop-pricing';
import { allocateTotal } from './allocate-total';

const ZERO = Big(0);
const ONE_PERCENT = Big('0.01');
// Lines of shop pricing, which the breakdown lists only when they apply.
const OPTIONAL_LINE_KEYS = ['discount', 'minimum'];

function sumAmounts(amounts) {
  return amounts.reduce((sum, amount) => sum.plus(amount), ZERO);
}

export function getPercentage(amount, valuePct) {
  return amount.times(valuePct).times(ONE_PERCENT);
}

/** Returns the percentage of the highest discount step that `quantity` reaches. */
export function getDiscountPct({ quantityDiscounts = [] }, quantity) {
  return quantityDiscounts.reduce(
    (highest, step) =>
      step.minQuantity <= quantity && step.minQuantity > highest.minQuantity
        ? step
        : highest,
    { minQuantity: 0, discountPct: 0 },
  ).discountPct;
}

/** Returns the unrounded amount of every breakdown line, by key, in display order. */
function calculateAmounts(job, priceList, options) {
  const { size, paper, colorMode, finishes, inkTier, turnaroundTier } = options;
  const { quantity } = job;
  const sheetCount = quantity * getPageFactor(job);
  const foldCharge = getFoldCharge(priceList, job.foldStyle);

  const base = Big(size.basePerUnit).times(sheetCount);
  const paperCost = Big(paper.perUnit).times(sheetCount);
  const sheetCost = base.plus(paperCost);
  const printCost = sheetCost.times(colorMode.multiplier);
  const ink = getPercentage(printCost, inkTier.surchargePct);
  const finishingRunCost = sumAmounts([
    ...finishes.map(finish =>
      Big(finish.perUnit).times(finish.isPerCopy ? quantity : sheetCount),
    ),
    Big(foldCharge.perCopy).times(quantity),
  ]);
  const flatFees = sumAmounts(
    [...finishes, foldCharge].map(({ flatFee }) => flatFee),
  );
  const runCost = sumAmounts([printCost, ink, finishingRunCost]);
  const discount = getPercentage(runCost, getDiscountPct(priceList, quantity));
  const setup = Big(priceList.setupFee);
  const subtotal = sumAmounts([runCost.minus(discount), flatFees, setup]);
  const shortfall = Big(priceList.minimumCharge ?? 0).minus(subtotal);
  const minimum = shortfall.gt(0) ? shortfall : ZERO;

  return {
    base,
    paper: paperCost,
    color: printCost.minus(sheetCost),
    ink,
    finishing: finishingRunCost.plus(flatFees),
    discount: discount.neg(),
    setup,
    minimum,
    turnaround: getPercentage(
      subtotal.plus(minimum),
      turnaroundTier.surchargePct,
    ),
  };
}

/**
 * Prices a job in exact decimal arithmetic, rounded half up, once, to the
 * currency's minor unit.
 *
 * @returns `{ total, unitPrice, breakdownLines: [{ key, amount }] }` with Big
 *   amounts, or null when the page count is invalid or an option is missing.
 */
export function calculatePrice(job, priceList) {
  const options = getJobOptions(job, priceList);
  if (
    !options ||
    (isBoundStyle(job.foldStyle) && !isValidPageCount(job.pageCount))
  ) {
    return null;
  }
  const amounts = calculateAmounts(job, priceList, options);
  const { digits } = getCurrency(priceList.currency);
  const total = sumAmounts(Object.values(amounts)).round(
    digits,
    Big.roundHalfUp,
  );

  // Getters, because lists of alternatives read only the total.
  return {
    total,
    get unitPrice() {
      return total.div(job.quantity);
    },
    get breakdownLines() {
      const lines = Object.entries(amounts)
        .map(([key, amount]) => ({ key, amount }))
        .filter(
          ({ key, amount }) =>
            !(OPTIONAL_LINE_KEYS.includes(key) && amount.eq(0)),
        );
      return allocateTotal(lines, total, digits);
    },
  };
}
