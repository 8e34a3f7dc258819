import { NUMBER_LIMITS } from '../format/limits';
import { findLastInteger } from './binary-search';
import { calculatePrice, getDiscountPct } from './calculate-price';

const PERCENT_SCALE = 10 ** NUMBER_LIMITS.proportionPct.maxDecimals;

// A job's total depends on its quantity only through this product, and never
// falls as it rises. Comparing products therefore ranks quantities without
// pricing them. The scale keeps the product an exact integer.
export function getCostWeight(quantity, discountPct) {
  return quantity * Math.round((100 - discountPct) * PERCENT_SCALE);
}

/** Returns the quantity, `quantity` or above, at which any job costs least. */
function findCheapestQuantity(priceList, quantity) {
  let cheapestQuantity = quantity;
  let minWeight = getCostWeight(quantity, getDiscountPct(priceList, quantity));
  for (const { minQuantity, discountPct } of priceList.quantityDiscounts) {
    const weight = getCostWeight(minQuantity, discountPct);
    const isBetter =
      weight < minWeight ||
      (weight === minWeight && minQuantity > cheapestQuantity);
    if (minQuantity > quantity && isBetter) {
      cheapestQuantity = minQuantity;
      minWeight = weight;
    }
  }
  return cheapestQuantity;
}

/** Returns the lowest total of `job` over all quantities from `minQuantity` up. */
export function getLowestTotal(
  job,
  priceList,
  minQuantity = NUMBER_LIMITS.quantity.min,
) {
  const quantity = findCheapestQuantity(priceList, minQuantity);
  return calculatePrice({ ...job, quantity }, priceList).total;
}

/** Returns the largest quantity of `job` whose total is within `budget`, or 0. */
export function findMaxQuantity(job, priceList, budget) {
  // The total can fall at a discount step, so it cannot be bisected. The lowest
  // total from a quantity up never falls, and last fits at the same quantity.
  return findLastInteger(NUMBER_LIMITS.quantity, quantity =>
    getLowestTotal(job, priceList, quantity).lte(budget),
  );
}

/**
 * Returns `{ quantity, total, saving }` of the larger quantity that saves most,
 * or null if none costs less than `price`, the job's result from calculatePrice.
 */
export function findQuantitySaving(job, priceList, price) {
  const quantity = findCheapestQuantity(priceList, job.quantity);
  if (!price || quantity === job.quantity) {
    return null;
  }
  const { total } = calculatePrice({ ...job, quantity }, priceList);
  const saving = price.total.minus(total);
  return saving.gt(0) ? { quantity, total, saving } : null;
}
