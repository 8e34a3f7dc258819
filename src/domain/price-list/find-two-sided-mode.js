function listModesByPrice(colorModes, sides) {
  return colorModes
    .filter(mode => mode.sides === sides)
    .sort((first, second) => second.multiplier - first.multiplier);
}

function findModeOfSameRank(colorModes, colorMode) {
  const rank = listModesByPrice(colorModes, 1).findIndex(
    mode => mode.id === colorMode.id,
  );
  const twoSidedModes = listModesByPrice(colorModes, 2);
  return twoSidedModes[rank] ?? twoSidedModes.at(-1) ?? null;
}

/**
 * Returns the two-sided counterpart of the one-sided `colorMode`, or null when
 * `colorModes` has no two-sided mode. Modes are paired by price rank, from the most
 * expensive down, and one with the same `isBlackOnly` is preferred.
 */
export function findTwoSidedMode(colorModes, colorMode) {
  const sameInkModes = colorModes.filter(
    mode => mode.isBlackOnly === colorMode.isBlackOnly,
  );
  return (
    findModeOfSameRank(sameInkModes, colorMode) ??
    findModeOfSameRank(colorModes, colorMode)
  );
}
