const RATINGS_BY_COATING = {
  uncoated: { light: 'good', medium: 'fair', heavy: 'poor' },
  matte: { light: 'good', medium: 'good', heavy: 'fair' },
  silk: { light: 'good', medium: 'good', heavy: 'fair' },
  gloss: { light: 'good', medium: 'good', heavy: 'good' },
};

/** Rates how well a paper's `coating` carries an ink `level`: 'good', 'fair' or 'poor'. */
export function rateInkQuality(coating, level) {
  return RATINGS_BY_COATING[coating][level];
}
