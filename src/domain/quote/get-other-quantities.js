import { QUANTITY_STEPS } from '../pricing/quantity-steps';

const QUANTITY_COUNT = 3;
// In order of preference. The last three apply near the limits of the quantity.
const MULTIPLIERS = [0.5, 2, 4, 0.25, 10, 0.1];

function findStep(quantity, multiplier) {
  const target = quantity * multiplier;
  return multiplier < 1
    ? QUANTITY_STEPS.findLast(step => step <= target)
    : QUANTITY_STEPS.find(step => step >= target);
}

/** Returns three round quantities to offer beside `quantity`, in ascending order. */
export function getOtherQuantities(quantity) {
  const steps = MULTIPLIERS.map(multiplier => findStep(quantity, multiplier));
  return Array.from(new Set(steps.filter(Boolean)))
    .slice(0, QUANTITY_COUNT)
    .sort((first, second) => first - second);
}
