import {
  createQuantityWindow,
  getWindowQuantities,
  shiftQuantityWindow,
} from '../../../src/domain/pricing/quantity-window';
import { buildPriceList } from '../../../test/builders';

it.each([
  [1000, [500, 750, 1000, 1500, 2000, 2500]],
  [1639, [1000, 1500, 1639, 2000, 2500, 5000, 7500]],
  [1, [1, 2, 3, 4, 5, 8]],
  [100000, [15000, 20000, 25000, 50000, 75000, 100000]],
])('lists the usual quantities around %i', (quantity, expected) => {
  expect(
    getWindowQuantities(createQuantityWindow(quantity), buildPriceList()),
  ).toEqual(expected);
});

it('lists each discount step within the window once', () => {
  const quantityDiscounts = [1000, 1200, 9000].map(minQuantity => ({
    minQuantity,
    discountPct: 5,
  }));

  expect(
    getWindowQuantities(
      createQuantityWindow(1000),
      buildPriceList({ quantityDiscounts }),
    ),
  ).toEqual([500, 750, 1000, 1200, 1500, 2000, 2500]);
});

it.each([
  [1, [2500, 5000, 7500, 10000, 15000, 20000]],
  [-1, [75, 100, 150, 200, 250, 500]],
])('overlaps by one quantity when shifted by %i', (direction, expected) => {
  const quantityWindow = shiftQuantityWindow(
    createQuantityWindow(1000),
    direction,
  );

  expect(getWindowQuantities(quantityWindow, buildPriceList())).toEqual(
    expected,
  );
});
