import { getBleedFinding } from '../preflight/check-fit';
import { getProofGeometry } from '../preflight/proof-geometry';

const MAX_PIXELS_PER_MM = 5;
const MIN_PIXELS_PER_MM = 1;
const MIN_SIDE_PX = 40;
const MIN_SAFE_DEPTH_PX = 5;

// Whole pixels let a preview that is not reduced be copied without resampling.
function scaleSize({ width, height }, scale) {
  return {
    widthPx: Math.round(width * scale),
    heightPx: Math.round(height * scale),
  };
}

/**
 * Plans the raster in which the bleed box of `{ design, trimSize, settings }` is
 * analysed. The image is centred in it at `imageSize`, and a depth is a distance
 * in pixels from its border. Returns only `{ reason }` if the design cannot be
 * analysed: 'wrong-shape', 'no-margin' or 'low-resolution'.
 */
export function getRasterLayout(inputs, previewSize) {
  const bleedFinding = getBleedFinding(inputs);
  if (bleedFinding === 'wrong-shape') {
    return { reason: 'wrong-shape' };
  }
  const { bleedRect, trimRect, safeRect, imageRect } = getProofGeometry(inputs);
  if (safeRect.x === 0) {
    return { reason: 'no-margin' };
  }
  const pixelsPerMm = Math.min(
    MAX_PIXELS_PER_MM,
    Math.max(previewSize.widthPx, previewSize.heightPx) /
      Math.max(imageRect.width, imageRect.height),
  );
  const { widthPx, heightPx } = scaleSize(bleedRect, pixelsPerMm);
  const safeDepth = safeRect.x * pixelsPerMm;
  if (
    pixelsPerMm < MIN_PIXELS_PER_MM ||
    safeDepth < MIN_SAFE_DEPTH_PX ||
    Math.min(widthPx, heightPx) < MIN_SIDE_PX
  ) {
    return { reason: 'low-resolution' };
  }
  return {
    widthPx,
    heightPx,
    pixelsPerMm,
    trimDepth: trimRect.x * pixelsPerMm,
    safeDepth,
    bleedRect,
    imageSize: scaleSize(imageRect, pixelsPerMm),
    mayHaveBleed: bleedFinding !== 'no-bleed',
  };
}
