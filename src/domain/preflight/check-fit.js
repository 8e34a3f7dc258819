import { MM_PER_INCH } from '../format/format-length';
import { hasTooManyPixels, MAX_PIXEL_COUNT } from './image-file';
import { getBleedSize } from './proof-geometry';

export const STANDARD_DPIS = [
  72, 96, 100, 150, 200, 240, 250, 300, 350, 360, 400, 450, 600, 1200,
];
export const FAILING_BELOW_DPI = 150;
const RATIO_TOLERANCE = 0.01;
export const PIXEL_TOLERANCE = 1;

const VERDICTS_BY_BLEED_FINDING = {
  'wrong-shape': 'fail',
  'matches-bleed': 'pass',
  'no-bleed': 'warn',
  unconfirmed: 'warn',
};

/** Returns the pixel size of `{ widthMm, heightMm }` exported at `dpi`. */
export function getPixelSize({ widthMm, heightMm }, dpi) {
  return {
    widthPx: Math.round((widthMm / MM_PER_INCH) * dpi),
    heightPx: Math.round((heightMm / MM_PER_INCH) * dpi),
  };
}

/** As getPixelSize, but a side under an inch is not rounded down below `dpi`. */
function getSufficientPixelSize({ widthMm, heightMm }, dpi) {
  const getLengthPx = lengthMm => {
    const inches = lengthMm / MM_PER_INCH;
    const lengthPx = Math.round(inches * dpi);
    return Math.round(lengthPx / inches) < dpi ? lengthPx + 1 : lengthPx;
  };
  return { widthPx: getLengthPx(widthMm), heightPx: getLengthPx(heightMm) };
}

/**
 * Returns the export to ask for, as `{ bleedSize, pixelSize, dpi }`. `dpi` is
 * `minDpi`, or the highest that MAX_PIXEL_COUNT allows where that is lower, so
 * that a fix never names a file that the import would refuse.
 */
export function getExportTarget({ trimSize, settings }) {
  const bleedSize = getBleedSize(trimSize, settings.bleedMm);
  const areaMm2 = bleedSize.widthMm * bleedSize.heightMm;
  let dpi = Math.min(
    settings.minDpi,
    Math.ceil(Math.sqrt(MAX_PIXEL_COUNT / areaMm2) * MM_PER_INCH),
  );
  while (hasTooManyPixels(getSufficientPixelSize(bleedSize, dpi))) {
    dpi -= 1;
  }
  return { bleedSize, pixelSize: getSufficientPixelSize(bleedSize, dpi), dpi };
}

function hasPixelSize(design, { widthPx, heightPx }) {
  return (
    Math.abs(design.widthPx - widthPx) <= PIXEL_TOLERANCE &&
    Math.abs(design.heightPx - heightPx) <= PIXEL_TOLERANCE
  );
}

function isExportAtStandardDpi(design, size) {
  return STANDARD_DPIS.some(dpi =>
    hasPixelSize(design, getPixelSize(size, dpi)),
  );
}

/** Tests whether the design is the bleed size at a standard DPI, or the export asked for. */
export function isExactExport({ design, trimSize, settings }) {
  const { bleedSize, pixelSize } = getExportTarget({ trimSize, settings });
  return (
    hasPixelSize(design, pixelSize) || isExportAtStandardDpi(design, bleedSize)
  );
}

/** Returns why the bleed check has its verdict: a key of VERDICTS_BY_BLEED_FINDING. */
export function getBleedFinding({ design, trimSize, settings }) {
  const bleedSize = getBleedSize(trimSize, settings.bleedMm);
  const imageRatio = design.widthPx / design.heightPx;
  const bleedRatio = bleedSize.widthMm / bleedSize.heightMm;
  const trimRatio = trimSize.widthMm / trimSize.heightMm;
  const bleedError = Math.abs(imageRatio / bleedRatio - 1);
  const trimError = Math.abs(imageRatio / trimRatio - 1);

  if (Math.min(bleedError, trimError) > RATIO_TOLERANCE) {
    return 'wrong-shape';
  }
  if (settings.bleedMm === 0 || isExactExport({ design, trimSize, settings })) {
    return 'matches-bleed';
  }
  // On squares and near squares the two ratios differ by less than a pixel.
  const ratioGapPx =
    Math.abs(bleedRatio / trimRatio - 1) *
    Math.min(design.widthPx, design.heightPx);
  if (ratioGapPx < PIXEL_TOLERANCE) {
    return isExportAtStandardDpi(design, trimSize) ? 'no-bleed' : 'unconfirmed';
  }
  return bleedError < trimError ? 'matches-bleed' : 'no-bleed';
}

/** Returns 'portrait', 'landscape', or null for a square. */
export function getOrientation(width, height) {
  if (width === height) {
    return null;
  }
  return width < height ? 'portrait' : 'landscape';
}

function getEffectiveDpi(design, { widthMm, heightMm }) {
  return Math.round(
    Math.min(design.widthPx / widthMm, design.heightPx / heightMm) *
      MM_PER_INCH,
  );
}

function getDpiVerdict(effectiveDpi, minDpi) {
  if (effectiveDpi < FAILING_BELOW_DPI) {
    return 'fail';
  }
  return effectiveDpi < minDpi ? 'warn' : 'pass';
}

/** Returns `{ bleed, safe, dpi, orientation, effectiveDpi }` for a design on a trim size. */
export function checkFit({
  design,
  trimSize,
  settings,
  isSafeMarginConfirmed,
}) {
  const effectiveDpi = getEffectiveDpi(
    design,
    getBleedSize(trimSize, settings.bleedMm),
  );
  const orientations = [
    getOrientation(design.widthPx, design.heightPx),
    getOrientation(trimSize.widthMm, trimSize.heightMm),
  ];
  const isRotated =
    orientations.includes('portrait') && orientations.includes('landscape');
  return {
    bleed:
      VERDICTS_BY_BLEED_FINDING[
        getBleedFinding({ design, trimSize, settings })
      ],
    safe: isSafeMarginConfirmed ? 'pass' : 'warn',
    dpi: getDpiVerdict(effectiveDpi, settings.minDpi),
    orientation: isRotated ? 'fail' : 'pass',
    effectiveDpi,
  };
}
