import { getCheapestTier, sortTiersBySpeed } from '../price-list/price-list';
import { findById } from '../records';
import { getReadyDate } from '../schedule/get-ready-date';
import { countDays } from '../schedule/get-schedule-days';
import { findLastInteger } from './binary-search';
import { calculatePrice } from './calculate-price';
import { findMaxQuantity, getLowestTotal } from './quantity-search';

// A `comparison` is `{ job, priceList, today, budget, deadline }`. The job has a
// price, dates are YYYY-MM-DD, and `budget` and `deadline` are null when not set.

/** Prices the job with `changes` and checks it against the budget and deadline. */
export function createOffer(comparison, changes) {
  const { priceList, today, budget, deadline } = comparison;
  const job = { ...comparison.job, ...changes };
  const price = calculatePrice(job, priceList);
  const tier = findById(priceList.turnaroundTiers, job.turnaroundId);
  const readyDate = getReadyDate(today, tier.businessDays);
  return {
    changes,
    price,
    tier,
    readyDate,
    isApplied: Object.keys(changes).every(
      field => changes[field] === comparison.job[field],
    ),
    isOverBudget: budget !== null && price.total.gt(budget),
    isLate: deadline !== null && readyDate > deadline,
  };
}

export function isFeasibleOffer({ isOverBudget, isLate }) {
  return !isOverBudget && !isLate;
}

/** Returns the cheapest of `tiers` that is ready by `deadline`, or null. */
export function findOnTimeTier(tiers, { today, deadline }) {
  if (deadline === null) {
    return getCheapestTier(tiers);
  }
  // Date arithmetic is slow without a JIT, so it does not run for every tier.
  const maxBusinessDays = findLastInteger(
    { min: 0, max: countDays(today, deadline) },
    businessDays => getReadyDate(today, businessDays) <= deadline,
  );
  const onTimeTiers = tiers.filter(
    tier => tier.businessDays <= maxBusinessDays,
  );
  return onTimeTiers.length > 0 ? getCheapestTier(onTimeTiers) : null;
}

/** Returns the cheapest of the `tiers` that share the earliest ready date. */
function findEarliestTier(tiers, today) {
  const [fastestTier] = sortTiersBySpeed(tiers);
  const deadline = getReadyDate(today, fastestTier.businessDays);
  return findOnTimeTier(tiers, { today, deadline });
}

/** Returns the tiers on which the budget buys some quantity. */
function getAffordableTiers({ job, priceList, budget }) {
  if (budget === null) {
    return priceList.turnaroundTiers;
  }
  const tiers = [...priceList.turnaroundTiers].sort(
    (first, second) => first.surchargePct - second.surchargePct,
  );
  const lastIndex = findLastInteger({ min: 0, max: tiers.length - 1 }, index =>
    getLowestTotal({ ...job, turnaroundId: tiers[index].id }, priceList).lte(
      budget,
    ),
  );
  return tiers.slice(0, lastIndex + 1);
}

/** Returns the most copies for `budget`, or for the lowest total if that is higher. */
function getOfferedQuantity(job, priceList, budget) {
  if (budget === null) {
    return job.quantity;
  }
  const lowestTotal = getLowestTotal(job, priceList);
  const maxTotal = lowestTotal.gt(budget) ? lowestTotal : budget;
  return findMaxQuantity(job, priceList, maxTotal);
}

function getOfferedTiers(comparison) {
  const { priceList, today } = comparison;
  const onTimeTier = findOnTimeTier(priceList.turnaroundTiers, comparison);
  const affordableTiers = getAffordableTiers(comparison);
  if (affordableTiers.includes(onTimeTier)) {
    return [onTimeTier];
  }
  if (affordableTiers.length === 0) {
    return [onTimeTier ?? findEarliestTier(priceList.turnaroundTiers, today)];
  }
  return [onTimeTier, findEarliestTier(affordableTiers, today)].filter(Boolean);
}

/**
 * Returns one feasible offer: the most copies within the budget on the cheapest
 * tier that meets the deadline. If there is none, returns the one or two offers
 * that a larger budget or a later deadline would allow.
 */
export function findBestOffers(comparison) {
  const { job, priceList, budget } = comparison;
  return getOfferedTiers(comparison).map(({ id: turnaroundId }) =>
    createOffer(comparison, {
      turnaroundId,
      quantity: getOfferedQuantity({ ...job, turnaroundId }, priceList, budget),
    }),
  );
}
