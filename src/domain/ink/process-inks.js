export const PROCESS_INKS = ['cyan', 'magenta', 'yellow', 'black'];

export function getPrintedInks(isBlackOnly) {
  return isBlackOnly ? ['black'] : PROCESS_INKS;
}

/** C + M + Y + K of a solid rich black, which is 100% coverage in full colour. */
export const FULL_COVERAGE_INK_PCT = 300;

/**
 * Returns the dot area (0 to 1) of each of PROCESS_INKS in a sample tint of
 * `coveragePct`. As on a press, black is used mostly in the darker colour tints.
 */
export function getTintDotAreas(coveragePct, isBlackOnly) {
  const coverage = coveragePct / 100;
  if (isBlackOnly) {
    return [0, 0, 0, coverage];
  }
  const totalArea = (coverage * FULL_COVERAGE_INK_PCT) / 100;
  const blackArea = (totalArea / PROCESS_INKS.length) * coverage ** 2;
  const colorArea = (totalArea - blackArea) / 3;
  return [colorArea, colorArea, colorArea, blackArea];
}
