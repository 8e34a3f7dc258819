export const CHANNEL_COUNT = 4;

// From this contrast a pixel is on a contour. Gradients stay below it.
export const WEAK_CONTRAST = 14;
// Legible text exceeds this contrast, and JPEG ringing seldom does.
export const STRONG_CONTRAST = 32;

/** Returns the colour difference, 0 to 255, between two pixel indices. Green counts double. */
function getDifference(pixels, firstIndex, secondIndex) {
  const first = firstIndex * CHANNEL_COUNT;
  const second = secondIndex * CHANNEL_COUNT;
  const red = pixels[first] - pixels[second];
  const green = pixels[first + 1] - pixels[second + 1];
  const blue = pixels[first + 2] - pixels[second + 2];
  // Comparisons replace Math.abs, whose calls are slow without a JIT.
  return (
    ((red < 0 ? -red : red) +
      (green < 0 ? -green : green) * 2 +
      (blue < 0 ? -blue : blue)) /
    4
  );
}

/**
 * Returns the larger difference between the opposite neighbours of the pixel at
 * `index`, which must not be in the raster's outermost rows or columns.
 */
export function getContrast(pixels, widthPx, index) {
  const horizontal = getDifference(pixels, index - 1, index + 1);
  const vertical = getDifference(pixels, index - widthPx, index + widthPx);
  return horizontal > vertical ? horizontal : vertical;
}
