import { MM_PER_INCH } from '../format/format-length';
import { NUMBER_LIMITS } from '../format/limits';
import { getTrimSize } from '../jobs/job-options';
import {
  checkFit,
  getBleedFinding,
  getOrientation,
  isExactExport,
  PIXEL_TOLERANCE,
  STANDARD_DPIS,
} from './check-fit';

// A margin counts from this far beyond the bleed, up to what printer's marks take.
const MIN_EXTRA_MARGIN_MM = 0.5;
const MAX_EXTRA_MARGIN_MM = 25;
// One pixel at 1 DPI subtends an arcminute, the limit of normal sight, from here.
const ARCMINUTE_DISTANCE_CM = 8732;

/**
 * Returns `{ marginMm, dpi }` when the design is the trim size plus an even
 * margin larger than the bleed at a standard DPI, as with crop marks; else null.
 */
export function findEvenMargin({ design, trimSize, settings }) {
  if (isExactExport({ design, trimSize, settings })) {
    return null;
  }
  for (const dpi of STANDARD_DPIS) {
    const pixelMm = MM_PER_INCH / dpi;
    const marginMm = (design.widthPx * pixelMm - trimSize.widthMm) / 2;
    // A square has even margins at every DPI, so it needs whole millimetres too.
    const expectedMarginsMm = [
      (design.heightPx * pixelMm - trimSize.heightMm) / 2,
      trimSize.widthMm === trimSize.heightMm ? Math.round(marginMm) : marginMm,
    ];
    const extraMm = marginMm - settings.bleedMm;
    if (
      extraMm >= MIN_EXTRA_MARGIN_MM &&
      extraMm <= MAX_EXTRA_MARGIN_MM &&
      expectedMarginsMm.every(
        expectedMm =>
          2 * Math.abs(expectedMm - marginMm) <= PIXEL_TOLERANCE * pixelMm,
      )
    ) {
      return { marginMm, dpi };
    }
  }
  return null;
}

/**
 * Returns the largest trim size that the design fills, with bleed, at `minDpi`,
 * or null when that is under the smallest size a price list can hold.
 */
function getLargestTrimSize({ design, settings }) {
  // An export is rounded to whole pixels, so it can be half a pixel short.
  const getLengthMm = lengthPx =>
    ((lengthPx + 0.5) / settings.minDpi) * MM_PER_INCH - 2 * settings.bleedMm;
  const widthMm = getLengthMm(design.widthPx);
  const heightMm = getLengthMm(design.heightPx);
  return Math.min(widthMm, heightMm) >= NUMBER_LIMITS.sizeMm.min
    ? { widthMm, heightMm }
    : null;
}

/** Tests that a design is under `minDpi` only because it is enlarged to cover a bleed it lacks. */
export function isDpiLostToBleed(fit) {
  const { design, trimSize, settings, result } = fit;
  return (
    result.dpi !== 'pass' &&
    getBleedFinding(fit) === 'no-bleed' &&
    checkFit({ design, trimSize, settings: { ...settings, bleedMm: 0 } })
      .dpi === 'pass'
  );
}

function hasPassingSize(result) {
  return result.bleed === 'pass' && result.dpi === 'pass';
}

/**
 * Returns `{ size, orientation, effectiveDpi, isExact }` for the one of `sizes`
 * that the design was exported for, else the largest it passes on, else null.
 */
function findBestSize({ design, sizes, settings }) {
  const orientation = getOrientation(design.widthPx, design.heightPx);
  const matches = sizes
    .flatMap(size => {
      const trimSize = getTrimSize(size, orientation);
      const result = checkFit({ design, trimSize, settings });
      const isExact = isExactExport({ design, trimSize, settings });
      const { effectiveDpi } = result;
      return hasPassingSize(result)
        ? { size, orientation, effectiveDpi, isExact }
        : [];
    })
    .sort((first, second) => first.effectiveDpi - second.effectiveDpi);
  return matches.find(match => match.isExact) ?? matches[0] ?? null;
}

function findOtherSize(fit, otherSizes) {
  const match = findBestSize({ ...fit, sizes: otherSizes });
  const isExportedForMatch = match?.isExact && !isExactExport(fit);
  return !hasPassingSize(fit.result) || isExportedForMatch ? match : null;
}

/**
 * Returns what applies beyond the verdicts: `{ otherSize, evenMargin,
 * largestTrimSize, sharpDistanceCm }`, each null or absent where it does not.
 *
 * @param {object} fit `{ design, trimSize, settings, result }`
 */
export function getFitAdvice(fit, { job, sizes }) {
  const { orientation, dpi, effectiveDpi } = fit.result;
  if (orientation === 'fail') {
    return {};
  }
  return {
    otherSize: findOtherSize(
      fit,
      sizes.filter(size => size.id !== job.sizeId),
    ),
    evenMargin: findEvenMargin(fit),
    largestTrimSize:
      dpi === 'pass' || isDpiLostToBleed(fit) ? null : getLargestTrimSize(fit),
    sharpDistanceCm:
      job.productType === 'poster' && effectiveDpi > 0
        ? ARCMINUTE_DISTANCE_CM / effectiveDpi
        : null,
  };
}
