export const PROCESS_INKS = ['cyan', 'magenta', 'yellow', 'black'];

/** C + M + Y + K of a solid rich black, which counts as 100% coverage. */
export const FULL_COVERAGE_INK_PCT = 300;

/**
 * Returns the dot area (0 to 1) of each of PROCESS_INKS in a sample tint of
 * `coveragePct`. As on a press, black is used mostly in the darker tints.
 */
export function getTintDotAreas(coveragePct) {
  const coverage = coveragePct / 100;
  const totalArea = (coverage * FULL_COVERAGE_INK_PCT) / 100;
  const blackArea = (totalArea / PROCESS_INKS.length) * coverage ** 2;
  const colorArea = (totalArea - blackArea) / 3;
  return [colorArea, colorArea, colorArea, blackArea];
}
