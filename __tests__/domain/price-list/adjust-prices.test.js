import { adjustPrices } from '../../../src/domain/price-list/adjust-prices';
import { buildFinish, buildPriceList } from '../../../test/builders';

function adjustFinish(prices, changePct, currency = 'EUR') {
  const priceList = buildPriceList({
    currency,
    finishes: [buildFinish(prices)],
  });
  return adjustPrices(priceList, 'finishes', changePct);
}

it('raises every rate in a group exactly and changes nothing else', () => {
  expect(adjustPrices(buildPriceList(), 'sizes', 10).records).toEqual([
    { id: 'a5', label: 'A5', widthMm: 148, heightMm: 210, basePerUnit: 0.055 },
    { id: 'a4', label: 'A4', widthMm: 210, heightMm: 297, basePerUnit: 0.099 },
  ]);
});

it('lowers rates by a negative percentage', () => {
  expect(adjustPrices(buildPriceList(), 'papers', -12.5).records).toMatchObject(
    [{ perUnit: 0.02625 }, { perUnit: 0.06125 }],
  );
});

it('changes both amounts of a fold charge', () => {
  const foldCharges = [{ foldStyle: 'z-fold', perCopy: 0.02, flatFee: 15 }];

  expect(
    adjustPrices(buildPriceList({ foldCharges }), 'foldCharges', 20).records,
  ).toEqual([{ foldStyle: 'z-fold', perCopy: 0.024, flatFee: 18 }]);
});

it('rounds a rate to the six decimals that its field accepts', () => {
  expect(adjustFinish({ perUnit: 0.012345 }, 10).records[0].perUnit).toBe(
    0.01358,
  );
});

it.each([
  ['EUR', 25.83],
  ['JPY', 26],
  ['KWD', 25.825],
])('rounds a flat fee to the minor unit of %s', (currency, expected) => {
  expect(adjustFinish({ flatFee: 25 }, 3.3, currency).records[0].flatFee).toBe(
    expected,
  );
});

it('keeps the decimals of a flat fee that has more than the currency', () => {
  expect(adjustFinish({ flatFee: 0.125 }, 0).records[0].flatFee).toBe(0.125);
});

it('names the record that would exceed the price limit', () => {
  expect(adjustFinish({ flatFee: 999999999 }, 1).error).toMatchObject({
    code: 'price-too-high',
    record: { id: 'finish' },
  });
});

it('refuses to lower prices by more than 100%', () => {
  expect(adjustFinish({ perUnit: 1 }, -100.5)).toEqual({
    error: { code: 'negative-price' },
  });
});

it('refuses a group without prices', () => {
  expect(adjustPrices(buildPriceList(), 'foldCharges', 5)).toEqual({
    error: { code: 'empty-group' },
  });
});
