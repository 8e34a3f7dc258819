function listModesByPrice(colorModes, sides) {
  return colorModes
    .filter(mode => mode.sides === sides)
    .sort((first, second) => second.multiplier - first.multiplier);
}

/**
 * Returns the two-sided counterpart of the one-sided `colorMode`, or null when
 * `colorModes` has no two-sided mode. Nothing links the two in the data, so they
 * are paired by price rank, from the most expensive down.
 */
export function findTwoSidedMode(colorModes, colorMode) {
  const rank = listModesByPrice(colorModes, 1).findIndex(
    mode => mode.id === colorMode.id,
  );
  const twoSidedModes = listModesByPrice(colorModes, 2);
  return twoSidedModes[rank] ?? twoSidedModes.at(-1) ?? null;
}
