import { createSamplePriceList } from '../../../src/domain/price-list/sample-price-list';
import { PRESET_LABELS } from '../../../src/strings/presets';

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

it('sets no shop pricing, which the editor keeps collapsed', () => {
  const { foldCharges, minimumCharge, quantityDiscounts } = createSample({
    region: 'metric',
  });

  expect(foldCharges ?? minimumCharge ?? quantityDiscounts).toBeUndefined();
});

it.each(['metric', 'us'])('marks the black modes of the %s sample', region => {
  const { colorModes } = createSample({ region, labels: PRESET_LABELS });

  expect(
    colorModes.filter(mode => mode.isBlackOnly).map(mode => mode.label),
  ).toEqual(['Black', 'Black, two-sided']);
});
