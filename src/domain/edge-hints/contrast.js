export const CHANNEL_COUNT = 4;

// From this contrast a pixel is on a contour. Gradients stay below it.
export const WEAK_CONTRAST = 14;
// Legible text exceeds this contrast, and JPEG ringing does not.
export const STRONG_CONTRAST = 44;

/**
 * Returns the largest difference (0 to 255) in red, green or blue between the
 * opposite neighbours of the pixel at `index`, which must not be on the border.
 */
export function getContrast(pixels, widthPx, index) {
  const rowStride = widthPx * CHANNEL_COUNT;
  const red = index * CHANNEL_COUNT;
  let contrast = 0;
  // Comparisons replace Math.abs and Math.max, whose calls are slow without a JIT.
  for (let channel = red; channel < red + 3; channel++) {
    let horizontal =
      pixels[channel - CHANNEL_COUNT] - pixels[channel + CHANNEL_COUNT];
    let vertical = pixels[channel - rowStride] - pixels[channel + rowStride];
    horizontal = horizontal < 0 ? -horizontal : horizontal;
    vertical = vertical < 0 ? -vertical : vertical;
    contrast = horizontal > contrast ? horizontal : contrast;
    contrast = vertical > contrast ? vertical : contrast;
  }
  return contrast;
}
