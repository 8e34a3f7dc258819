export const DEFAULT_INK_TIERS = [
  { level: 'light', coveragePct: 20, surchargePct: 0 },
  { level: 'medium', coveragePct: 55, surchargePct: 0 },
  { level: 'heavy', coveragePct: 85, surchargePct: 0 },
];

export const INK_LEVELS = DEFAULT_INK_TIERS.map(tier => tier.level);

/** Returns the tier of `level`, or its default where the price list has none. */
export function getInkTier(priceList, level) {
  const hasLevel = tier => tier.level === level;
  return priceList.inkTiers.find(hasLevel) ?? DEFAULT_INK_TIERS.find(hasLevel);
}

/** Returns the first level whose tier reaches `coveragePct`, otherwise 'heavy'. */
export function suggestInkLevel(priceList, coveragePct) {
  const reachesCoverage = level =>
    getInkTier(priceList, level).coveragePct >= coveragePct;
  return INK_LEVELS.find(reachesCoverage) ?? 'heavy';
}
