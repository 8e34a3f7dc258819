import { createSamplePriceList } from '../../../src/domain/price-list/sample-price-list';
import { CHARGEABLE_FOLD_STYLES } from '../../../src/domain/price-list/shop-pricing';

const createSample = options =>
  createSamplePriceList({ labels: {}, createId: () => 'id', ...options });

it.each([
  ['metric', 'GBP', 'GBP'],
  ['us', 'CAD', 'CAD'],
  ['metric', 'JPY', 'EUR'],
  ['us', 'GBP', 'USD'],
])(
  'prices the %s sample for %s in %s',
  (region, preferredCurrency, expected) => {
    expect(createSample({ region, preferredCurrency }).currency).toBe(expected);
  },
);

it('charges for every fold and binding', () => {
  const { foldCharges } = createSample({ region: 'metric' });

  expect(foldCharges.map(charge => charge.foldStyle)).toEqual(
    CHARGEABLE_FOLD_STYLES,
  );
});
