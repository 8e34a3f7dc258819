const STEPS_FROM_TEN = [10, 15, 20, 25, 50, 75];

/** Quantities that people order: six for each power of ten, from 1 to 100,000. */
export const QUANTITY_STEPS = [
  ...[1, 2, 3, 4, 5, 8],
  ...[1, 10, 100, 1000].flatMap(factor =>
    STEPS_FROM_TEN.map(step => step * factor),
  ),
  100000,
];

/** Returns the index of `quantity` in QUANTITY_STEPS, fractional between two steps. */
export function getQuantityStepIndex(quantity) {
  const index = QUANTITY_STEPS.findLastIndex(step => step <= quantity);
  const [lower, upper] = QUANTITY_STEPS.slice(index);
  return quantity === lower
    ? index
    : index + Math.log(quantity / lower) / Math.log(upper / lower);
}
