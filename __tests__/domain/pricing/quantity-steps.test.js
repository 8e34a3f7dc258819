import {
  getQuantityStepIndex,
  QUANTITY_STEPS,
} from '../../../src/domain/pricing/quantity-steps';

it('steps through the quantities that people order', () => {
  expect(QUANTITY_STEPS.slice(12, 19)).toEqual([
    100, 150, 200, 250, 500, 750, 1000,
  ]);
});

it('spaces the powers of ten evenly', () => {
  expect([1, 10, 100, 1000, 10000, 100000].map(getQuantityStepIndex)).toEqual([
    0, 6, 12, 18, 24, 30,
  ]);
});

it('gives an exact quantity an index between its steps', () => {
  expect(getQuantityStepIndex(354)).toBeCloseTo(15.5, 2);
});
