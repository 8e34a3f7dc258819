import { EMPTY_PRICE_LIST } from '../../src/domain/price-list/price-list';
import { createSamplePriceList } from '../../src/domain/price-list/sample-price-list';
import { PRESET_LABELS } from '../../src/strings/presets';

/** Creates the metric sample as a price list that the user has accepted. */
export function createDemoPriceList(createId) {
  return {
    ...EMPTY_PRICE_LIST,
    ...createSamplePriceList({
      region: 'metric',
      labels: PRESET_LABELS,
      createId,
    }),
    id: createId(),
    isSample: false,
  };
}
