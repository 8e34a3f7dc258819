import { getOtherQuantities } from '../../../src/domain/quote/get-other-quantities';

test.each([
  [1, [2, 4, 10]],
  [250, [100, 500, 1000]],
  [1000, [500, 2000, 5000]],
  [1639, [750, 5000, 7500]],
  [100000, [10000, 25000, 50000]],
])('%d copies are offered beside %j', (quantity, expected) => {
  expect(getOtherQuantities(quantity)).toEqual(expected);
});

test('every quantity has three distinct alternatives', () => {
  const quantities = Array.from({ length: 100000 }, (_, index) => index + 1);

  expect(
    quantities.find(
      quantity =>
        new Set([quantity, ...getOtherQuantities(quantity)]).size !== 4,
    ),
  ).toBeUndefined();
});
