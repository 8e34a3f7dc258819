import { formatDimensions, formatLength } from '../domain/format/format-length';
import {
  FAILING_BELOW_DPI,
  getBleedFinding,
  getExportTarget,
  getOrientation,
} from '../domain/preflight/check-fit';
import { isDpiLostToBleed } from '../domain/preflight/fit-advice';
import { FIT_CHECKS } from '../domain/preflight/fit-report';
import { MAX_PIXEL_COUNT } from '../domain/preflight/image-file';
import { getProofGeometry } from '../domain/preflight/proof-geometry';
import {
  formatFitSize,
  formatPixelSize,
  roundEstimate,
  VERDICT_LABELS,
} from './fit-checker';

export const PIXEL_LIMIT_TEXT = `${MAX_PIXEL_COUNT / 1e6} megapixels`;

/** Returns a sentence when the pixel limit keeps the export under `minDpi`. */
export function describeDpiLimit(fit) {
  const { dpi } = getExportTarget(fit);
  if (dpi === fit.settings.minDpi) {
    return null;
  }
  const limit = `Quoin reads up to ${PIXEL_LIMIT_TEXT}, which is ${dpi} DPI at this size.`;
  return dpi < FAILING_BELOW_DPI
    ? `${limit} Ask your printer to check the resolution.`
    : limit;
}

/** Formats "Export at 2551 × 3579 px (216 × 303 mm)." */
export function describeExport(fit) {
  const { pixelSize, bleedSize } = getExportTarget(fit);
  const dimensions = formatDimensions(bleedSize, fit.settings.units);
  return [
    `Export at ${formatPixelSize(pixelSize)} (${dimensions}).`,
    describeDpiLimit(fit),
  ]
    .filter(Boolean)
    .join(' ');
}

function describeWrongShape(fit) {
  const { imageRect } = getProofGeometry(fit);
  const { units } = fit.settings;
  const size = {
    widthMm: roundEstimate(imageRect.width, units),
    heightMm: roundEstimate(imageRect.height, units),
  };
  const dimensions = formatDimensions(size, units);
  const edges = imageRect.x < imageRect.y ? 'sides' : 'top and bottom';
  return `Wrong shape. Scaled to fill ${fit.sizeLabel} it is ${dimensions}, so its ${edges} are cropped.`;
}

function describeBleed(fit) {
  const { sizeLabel, settings } = fit;
  const bleed = formatLength(settings.bleedMm, settings.units);
  const target =
    settings.bleedMm > 0 ? `${sizeLabel} with ${bleed} bleed` : sizeLabel;
  const findings = {
    'matches-bleed': `Shape matches ${target}`,
    'no-bleed': `No bleed. The shape is ${sizeLabel} as trimmed; it needs ${bleed} more on every edge.`,
    unconfirmed: `Bleed cannot be confirmed: ${sizeLabel} has the same shape with and without its ${bleed} bleed.`,
    'wrong-shape': describeWrongShape(fit),
  };
  const code = getBleedFinding(fit);
  // A file that is only scaled to the export size would pass.
  const fix =
    code === 'no-bleed'
      ? `Extend the background; do not scale up. ${describeExport(fit)}`
      : describeExport(fit);
  return { finding: findings[code], fix };
}

function describeDpi(fit) {
  const { result, settings } = fit;
  const values = `${result.effectiveDpi} DPI, minimum ${settings.minDpi}`;
  const findings = {
    pass: values,
    warn: `${values}. Fine detail may print soft.`,
    fail: `${values}. It will look blurred close up.`,
  };
  const finding = isDpiLostToBleed(fit)
    ? `${values}, because it is enlarged to fill the bleed. Adding bleed fixes this too.`
    : findings[result.dpi];
  return { finding, fix: describeExport(fit) };
}

const ORIENTATION_LABELS = { portrait: 'Portrait', landscape: 'Landscape' };

function describeOrientation(fit) {
  const { design, trimSize, result } = fit;
  const found = getOrientation(design.widthPx, design.heightPx);
  const expected = getOrientation(trimSize.widthMm, trimSize.heightMm);
  if (result.orientation === 'fail') {
    return {
      finding: `The image is ${found}; ${formatFitSize(fit)} is ${expected}.`,
      fix: `Rotate the size to ${found}, or turn the design to ${expected}.`,
    };
  }
  if (!found || !expected) {
    return {
      finding: `A square ${expected ? 'image' : 'size'} fits either way`,
    };
  }
  return { finding: `${ORIENTATION_LABELS[found]}, like the size` };
}

function describeSafeMargin({ result, settings }) {
  const margin = formatLength(settings.safeMm, settings.units);
  return {
    finding:
      result.safe === 'pass'
        ? `Confirmed by eye, ${margin} inside the trim`
        : 'Verify visually',
    fix: `Keep text and logos ${margin} inside the trim.`,
  };
}

const CHECKS = {
  bleed: { title: 'Bleed', describeCheck: describeBleed },
  dpi: { title: 'Resolution', describeCheck: describeDpi },
  orientation: { title: 'Orientation', describeCheck: describeOrientation },
  safe: { title: 'Safe margin', describeCheck: describeSafeMargin },
};

/**
 * Returns `{ check, title, verdict, finding, fix }` for each check of a fit.
 * `fix` is null for a pass, and for the other checks while orientation fails,
 * because rotating the size changes them.
 */
export function describeVerdicts(fit) {
  return FIT_CHECKS.map(check => {
    const { title, describeCheck } = CHECKS[check];
    const { finding, fix } = describeCheck(fit);
    const verdict = fit.result[check];
    const hasFix =
      fit.result.orientation === 'fail'
        ? check === 'orientation'
        : verdict !== 'pass';
    return { check, title, verdict, finding, fix: hasFix ? fix : null };
  });
}

/** Formats "Bleed: Pass. Resolution: Warn. …" for a screen reader. */
export function summarizeVerdicts({ result }) {
  return FIT_CHECKS.map(
    check => `${CHECKS[check].title}: ${VERDICT_LABELS[result[check]]}.`,
  ).join(' ');
}
