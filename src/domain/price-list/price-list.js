import { DEVICE_CURRENCY } from '../format/currencies';
import { DEFAULT_INK_TIERS } from '../ink/ink-tiers';

export const OPTION_GROUPS = [
  'sizes',
  'papers',
  'colorModes',
  'finishes',
  'inkTiers',
  'turnaroundTiers',
];

/** The groups of which a job uses exactly one option, with the job's id field. */
export const JOB_FIELDS_BY_GROUP = {
  sizes: 'sizeId',
  papers: 'paperId',
  colorModes: 'colorModeId',
  turnaroundTiers: 'turnaroundId',
};

export const REQUIRED_GROUPS = Object.keys(JOB_FIELDS_BY_GROUP);

export const COATINGS = ['uncoated', 'matte', 'silk', 'gloss'];
export const TEXTURES = ['smooth', 'felt', 'linen', 'recycled'];
export const LAMINATE_KINDS = ['laminate-matte', 'laminate-gloss'];
export const FINISH_KINDS = [
  ...LAMINATE_KINDS,
  'spot-uv',
  'foil',
  'round-corners',
  'other',
];

/** The price list before the first save, which gives it an `id`. */
export const EMPTY_PRICE_LIST = {
  id: null,
  currency: DEVICE_CURRENCY,
  setupFee: 0,
  updatedAt: null,
  isSample: false,
  minimumCharge: null,
  quantityDiscounts: [],
  foldCharges: [],
  sizes: [],
  papers: [],
  colorModes: [],
  finishes: [],
  inkTiers: DEFAULT_INK_TIERS,
  turnaroundTiers: [],
};

export function getMissingGroups(priceList) {
  return REQUIRED_GROUPS.filter(group => priceList[group].length === 0);
}

/** Tests for any option beyond the ink tiers that every new list has. */
export function hasUserOptions(priceList) {
  return OPTION_GROUPS.some(
    group => group !== 'inkTiers' && priceList[group].length > 0,
  );
}

export function isPriceListComplete(priceList) {
  return priceList.id !== null && getMissingGroups(priceList).length === 0;
}

/** Returns the tiers fastest first. */
export function sortTiersBySpeed(turnaroundTiers) {
  return [...turnaroundTiers].sort(
    (first, second) => first.businessDays - second.businessDays,
  );
}

/** Returns the tier with the lowest surcharge, and the fastest of equals. */
export function getCheapestTier(turnaroundTiers) {
  return turnaroundTiers.reduce((cheapest, tier) => {
    const difference =
      tier.surchargePct - cheapest.surchargePct ||
      tier.businessDays - cheapest.businessDays;
    return difference < 0 ? tier : cheapest;
  });
}
