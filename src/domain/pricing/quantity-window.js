import { getQuantityStepIndex, QUANTITY_STEPS } from './quantity-steps';

// A window is the range of QUANTITY_STEPS that Compare lists: `{ startIndex,
// exactQuantity }`. `exactQuantity` is listed even if it lies between two steps.

const STEP_COUNT = 6;
const LEADING_STEP_COUNT = 2;

function clampStartIndex(index) {
  return Math.max(0, Math.min(index, QUANTITY_STEPS.length - STEP_COUNT));
}

function getSteps(startIndex) {
  return QUANTITY_STEPS.slice(startIndex, startIndex + STEP_COUNT);
}

export function createQuantityWindow(exactQuantity) {
  const stepIndex = Math.ceil(getQuantityStepIndex(exactQuantity));
  return {
    startIndex: clampStartIndex(stepIndex - LEADING_STEP_COUNT),
    exactQuantity,
  };
}

/** Returns the window around `quantity`, or around `maxQuantity` if it lies outside that one. */
export function createBudgetWindow(quantity, maxQuantity) {
  const quantityWindow = createQuantityWindow(quantity);
  const steps = getSteps(quantityWindow.startIndex);
  return maxQuantity >= steps[0] && maxQuantity <= steps.at(-1)
    ? quantityWindow
    : createQuantityWindow(maxQuantity);
}

/** Moves the window down (`direction` -1) or up (1), overlapping by one step. */
export function shiftQuantityWindow({ startIndex, exactQuantity }, direction) {
  return {
    startIndex: clampStartIndex(startIndex + direction * (STEP_COUNT - 1)),
    exactQuantity,
  };
}

/** Lists the window's quantities in order, with the discount steps among them. */
export function getWindowQuantities({ startIndex, exactQuantity }, priceList) {
  const steps = getSteps(startIndex);
  const otherQuantities = [
    exactQuantity,
    ...priceList.quantityDiscounts.map(discount => discount.minQuantity),
  ].filter(quantity => quantity > steps[0] && quantity < steps.at(-1));
  return Array.from(new Set([...steps, ...otherQuantities])).sort(
    (first, second) => first - second,
  );
}
