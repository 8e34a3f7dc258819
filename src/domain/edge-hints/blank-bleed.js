import { findRuns } from './bands';
import { CHANNEL_COUNT } from './contrast';

// Distance from the trim line within which artwork counts as stopping at it.
const TRIM_TOLERANCE_MM = 0.5;
// Ink levels, from 0 (white) to 255.
const MAX_BLANK_INK = 6;
const MIN_INK_STEP = 10;
// Shorter runs are letters or corners of shapes that happen to touch the trim.
const MIN_RUN_MM = 12;
const COLUMNS_PER_STEP = 16;

function getInk(pixels, index) {
  const red = index * CHANNEL_COUNT;
  return 255 - Math.min(pixels[red], pixels[red + 1], pixels[red + 2]);
}

/** Returns the depth of the first pixel that is certain to be inside the trim. */
export function getArtworkDepth({ trimDepth, pixelsPerMm }) {
  return Math.ceil(trimDepth + TRIM_TOLERANCE_MM * pixelsPerMm);
}

/**
 * Generator. Returns a flag per offset of `band`, set where the bleed is
 * white and ink starts at the trim line.
 */
export function* findBlankBleed(raster, band) {
  const { pixels, pixelsPerMm, trimDepth } = raster;
  const { origin, length, offsetStride, depthStride } = band;
  const bleedRowCount = Math.floor(trimDepth - TRIM_TOLERANCE_MM * pixelsPerMm);
  const blankFlags = new Uint8Array(length);
  if (!raster.mayHaveBleed || bleedRowCount < 1) {
    return blankFlags;
  }
  const artworkDepth = getArtworkDepth(raster);
  for (let offset = 0; offset < length; offset++) {
    const borderIndex = origin + offset * offsetStride;
    const artworkInk = getInk(pixels, borderIndex + artworkDepth * depthStride);
    const maxInkSum =
      Math.min(MAX_BLANK_INK, artworkInk - MIN_INK_STEP) * bleedRowCount;
    let inkSum = 0;
    for (let depth = 0; depth < bleedRowCount && inkSum <= maxInkSum; depth++) {
      inkSum += getInk(pixels, borderIndex + depth * depthStride);
    }
    blankFlags[offset] = inkSum <= maxInkSum ? 1 : 0;
    if (offset % COLUMNS_PER_STEP === 0) {
      yield;
    }
  }
  findRuns(blankFlags, 1)
    .filter(({ start, end }) => end - start < MIN_RUN_MM * pixelsPerMm)
    .forEach(({ start, end }) => blankFlags.fill(0, start, end));
  return blankFlags;
}
