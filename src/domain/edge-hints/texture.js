import { getContrast, WEAK_CONTRAST } from './contrast';

// Rows sampled, as distances in pixels from the first row of artwork.
const SAMPLE_DEPTHS = [0, 2, 4, 6];
const WINDOW_RADIUS_PX = 75;
// A few shapes that run off the edge stay below this share of a window.
const MIN_TEXTURED_SHARE = 0.3;

/**
 * Generator. Returns a flag per offset of `band`, set where the outermost
 * artwork has so many contours that it is a photo or a pattern.
 */
export function* findTexture({ pixels, widthPx }, band) {
  const { origin, length, offsetStride, depthStride, borderDepth } = band;
  const contourFlags = new Uint8Array(length);
  for (const sampleDepth of SAMPLE_DEPTHS) {
    const rowOrigin = origin + (borderDepth + sampleDepth) * depthStride;
    for (let offset = 1; offset < length - 1; offset++) {
      if (
        getContrast(pixels, widthPx, rowOrigin + offset * offsetStride) >=
        WEAK_CONTRAST
      ) {
        contourFlags[offset] = 1;
      }
    }
    yield;
  }

  const prefixSums = new Uint16Array(length + 1);
  for (let offset = 0; offset < length; offset++) {
    prefixSums[offset + 1] = prefixSums[offset] + contourFlags[offset];
  }
  return contourFlags.map((_, offset) => {
    const start = Math.max(0, offset - WINDOW_RADIUS_PX);
    const end = Math.min(length, offset + WINDOW_RADIUS_PX);
    const share = (prefixSums[end] - prefixSums[start]) / (end - start);
    return share >= MIN_TEXTURED_SHARE ? 1 : 0;
  });
}
