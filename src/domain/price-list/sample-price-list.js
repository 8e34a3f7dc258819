import { DEFAULT_INK_TIERS } from '../ink/ink-tiers';
import { getPresets } from './presets';

// Sample prices by group and preset key.
const COMMON_PRICES = {
  colorModes: {
    colorOneSide: { multiplier: 1.5 },
    colorTwoSides: { multiplier: 2.2 },
    blackOneSide: { multiplier: 1 },
    blackTwoSides: { multiplier: 1.3 },
  },
  finishes: {
    matteLaminate: { perUnit: 0.05, flatFee: 8, isPerCopy: true },
    glossLaminate: { perUnit: 0.04, flatFee: 8, isPerCopy: true },
    spotUv: { perUnit: 0.06, flatFee: 25, isPerCopy: true },
    foil: { perUnit: 0.09, flatFee: 45, isPerCopy: true },
    roundCorners: { perUnit: 0.01, flatFee: 5, isPerCopy: true },
  },
  turnaroundTiers: {
    standard: { surchargePct: 0 },
    express: { surchargePct: 50 },
    nextDay: { surchargePct: 90 },
  },
};

const INK_SURCHARGES_PCT = { light: 0, medium: 10, heavy: 25 };

// `currencies` are those in which the figures are realistic, the default first.
const SAMPLES_BY_REGION = {
  metric: {
    currencies: ['EUR', 'GBP', 'CHF', 'AUD', 'NZD', 'SGD'],
    setupFee: 10,
    prices: {
      ...COMMON_PRICES,
      sizes: {
        a6: { basePerUnit: 0.03 },
        dl: { basePerUnit: 0.04 },
        a5: { basePerUnit: 0.05 },
        a4: { basePerUnit: 0.09 },
        a3: { basePerUnit: 0.2 },
        a2: { basePerUnit: 1.1 },
        a1: { basePerUnit: 3.2 },
        businessCard: { basePerUnit: 0.015 },
      },
      papers: {
        offset120: { perUnit: 0.02 },
        recycled135: { perUnit: 0.025 },
        silk170: { perUnit: 0.03 },
        gloss250: { perUnit: 0.05 },
        matte300: { perUnit: 0.06 },
        kraft280: { perUnit: 0.07 },
        ivoryLinen: { perUnit: 0.09 },
        naturalFelt: { perUnit: 0.12 },
      },
    },
  },
  us: {
    currencies: ['USD', 'CAD'],
    setupFee: 15,
    prices: {
      ...COMMON_PRICES,
      sizes: {
        postcard4x6: { basePerUnit: 0.035 },
        rackCard: { basePerUnit: 0.05 },
        halfLetter: { basePerUnit: 0.06 },
        letter: { basePerUnit: 0.1 },
        tabloid: { basePerUnit: 0.24 },
        poster18x24: { basePerUnit: 1.5 },
        poster24x36: { basePerUnit: 4 },
        usBusinessCard: { basePerUnit: 0.018 },
      },
      papers: {
        offsetText70: { perUnit: 0.02 },
        matteText80: { perUnit: 0.03 },
        silkText100: { perUnit: 0.035 },
        glossText100: { perUnit: 0.035 },
        glossCover100: { perUnit: 0.06 },
        kraftCover100: { perUnit: 0.08 },
        ivoryLinen: { perUnit: 0.1 },
        naturalFelt: { perUnit: 0.14 },
      },
    },
  },
};

/**
 * Builds the price-list fields of a region's sample.
 *
 * @param {string} options.region 'metric' or 'us'
 * @param {object} options.labels the label of each preset key
 * @param {function} options.createId returns a new option id
 * @param {string} [options.preferredCurrency] used if the sample suits it
 */
export function createSamplePriceList({
  region,
  labels,
  createId,
  preferredCurrency,
}) {
  const { currencies, setupFee, prices } = SAMPLES_BY_REGION[region];
  const currency = currencies.includes(preferredCurrency)
    ? preferredCurrency
    : currencies[0];
  const inkTiers = DEFAULT_INK_TIERS.map(tier => ({
    ...tier,
    surchargePct: INK_SURCHARGES_PCT[tier.level],
  }));
  const sample = {
    currency,
    setupFee,
    isSample: true,
    inkTiers,
  };
  for (const [group, pricesByKey] of Object.entries(prices)) {
    const presets = getPresets(group);
    sample[group] = Object.entries(pricesByKey).map(([key, price]) => ({
      id: createId(),
      label: labels[key],
      ...presets[key],
      ...price,
    }));
  }
  return sample;
}
