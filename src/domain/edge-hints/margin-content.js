import { classifyContour, CONTENT, INDISTINCT } from './contours';
import { getContrast, STRONG_CONTRAST } from './contrast';

// Content may cross the safe line by this much, so that content aligned to it passes.
const SAFE_TOLERANCE_MM = 0.3;
// A contour starts up to this far outside the ink that causes it.
const CONTOUR_SPREAD_PX = 1.5;
const HALO_WIDTH_PX = 4;
const HALO_RATIO = 1.5;
const PIXELS_PER_STEP = 128;

const MIN_PATTERN_CONTOUR_COUNT = 8;
const MIN_PATTERN_RATIO = 0.75;
const PATTERN_SIZE_TOLERANCE = 0.12;

/** Tests for a strong contour that is not the blur or JPEG halo of one further in. */
function isContourSeed({ pixels, widthPx }, index, depthStride) {
  const contrast = getContrast(pixels, widthPx, index);
  if (contrast < STRONG_CONTRAST) {
    return false;
  }
  for (let distance = 1; distance <= HALO_WIDTH_PX; distance++) {
    const innerIndex = index + distance * depthStride;
    if (getContrast(pixels, widthPx, innerIndex) > HALO_RATIO * contrast) {
      return false;
    }
  }
  return true;
}

/** Tests whether most `contours` have one size and span most of the edge, like a row of dots. */
function isPattern(contours, edgeLength) {
  if (contours.length < MIN_PATTERN_CONTOUR_COUNT) {
    return false;
  }
  const sizes = contours
    .map(({ size }) => size)
    .sort((first, second) => first - second);
  const medianSize = sizes[Math.floor(sizes.length / 2)];
  const offsets = contours
    .filter(
      ({ size }) => Math.abs(size / medianSize - 1) <= PATTERN_SIZE_TOLERANCE,
    )
    .map(({ offset }) => offset);
  return (
    offsets.length >= MIN_PATTERN_RATIO * contours.length &&
    offsets.at(-1) - offsets[0] >= MIN_PATTERN_RATIO * edgeLength
  );
}

/** Generator. Sets `contentFlags` along the row at `depth`, and returns what else the row holds. */
function* scanRow(contourMap, band, depth, contentFlags) {
  const { origin, length, offsetStride, depthStride, textureFlags } = band;
  const newContours = [];
  let hasIndistinctContour = false;
  // The bands meet at the diagonals of the corners.
  for (let offset = depth; offset < length - depth; offset++) {
    const index = origin + offset * offsetStride + depth * depthStride;
    if (
      textureFlags[offset] === 0 &&
      contentFlags[offset] === 0 &&
      isContourSeed(contourMap, index, depthStride)
    ) {
      const { label, strongPixelCount } = yield* classifyContour(
        contourMap,
        index,
      );
      contentFlags[offset] = label === CONTENT ? 1 : 0;
      hasIndistinctContour ||= label === INDISTINCT;
      if (strongPixelCount) {
        newContours.push({ offset, size: strongPixelCount });
      }
    }
    if (offset % PIXELS_PER_STEP === 0) {
      yield;
    }
  }
  return { hasIndistinctContour, hasPattern: isPattern(newContours, length) };
}

/**
 * Generator. Returns `{ contentFlags, isUncertain }`. The flag of an offset of
 * `band` is set where content lies between the trim and the safe line, or
 * crosses the trim when the safe margin is 0.
 */
export function* findMarginContent(raster, band, contourMap) {
  const { trimDepth, safeDepth, pixelsPerMm } = raster;
  const maxDepth = Math.floor(
    safeDepth - SAFE_TOLERANCE_MM * pixelsPerMm - CONTOUR_SPREAD_PX,
  );
  const minDepth = Math.max(
    band.borderDepth + 1,
    Math.min(trimDepth, maxDepth),
  );
  const contentFlags = new Uint8Array(band.length);
  let isUncertain = band.textureFlags.includes(1);
  for (let depth = maxDepth; depth >= minDepth; depth--) {
    const row = yield* scanRow(contourMap, band, depth, contentFlags);
    if (row.hasPattern) {
      return { contentFlags: contentFlags.fill(0), isUncertain: true };
    }
    isUncertain ||= row.hasIndistinctContour;
  }
  return { contentFlags, isUncertain };
}
