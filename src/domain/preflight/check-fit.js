import { MM_PER_INCH } from '../format/format-length';
import { getBleedSize } from './proof-geometry';

export const STANDARD_DPIS = [
  72, 96, 100, 150, 200, 240, 250, 300, 350, 360, 400, 450, 600, 1200,
];
export const FAILING_BELOW_DPI = 150;
const RATIO_TOLERANCE = 0.01;
const PIXEL_TOLERANCE = 1;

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

function isExportAtStandardDpi(design, size) {
  return STANDARD_DPIS.some(dpi => {
    const { widthPx, heightPx } = getPixelSize(size, dpi);
    return (
      Math.abs(design.widthPx - widthPx) <= PIXEL_TOLERANCE &&
      Math.abs(design.heightPx - heightPx) <= PIXEL_TOLERANCE
    );
  });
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
  if (settings.bleedMm === 0 || isExportAtStandardDpi(design, bleedSize)) {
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
  // The product is zero when either is square, which never fails.
  const isRotated =
    (design.widthPx - design.heightPx) *
      (trimSize.widthMm - trimSize.heightMm) <
    0;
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
