import { formatDimensions, MM_PER_INCH } from '../domain/format/format-length';
import { formatCount, joinDetails } from './common';
import { getSideLabels } from './job';

export const VERDICT_LABELS = { pass: 'Pass', warn: 'Warn', fail: 'Fail' };

export const GUIDE_LABELS = {
  bleed: 'Bleed',
  trim: 'Trim',
  safe: 'Safe',
  fold: 'Fold',
};

const ESTIMATE_STEPS_MM_BY_UNITS = { mm: 0.1, in: MM_PER_INCH / 100 };

/** Rounds a length derived from pixels to the precision worth showing in `units`. */
export function roundEstimate(lengthMm, units) {
  const stepMm = ESTIMATE_STEPS_MM_BY_UNITS[units];
  return Math.round(lengthMm / stepMm) * stepMm;
}

/** Formats "1819 × 2551 px", ungrouped as in an export dialog. */
export function formatPixelSize({ widthPx, heightPx }) {
  return `${widthPx} × ${heightPx} px`;
}

/** Formats the size of a fit as "A5 (148 × 210 mm)". */
export function formatFitSize({ sizeLabel, trimSize, settings }) {
  return `${sizeLabel} (${formatDimensions(trimSize, settings.units)})`;
}

export const fitCheckerStrings = {
  title: 'Fit checker',
  toolLabel: 'Fit check',
  noDesign: 'No design',
  unchecked: 'Unchecked',
  failed: 'Failed',
  passed: 'Passed',
  formatWarningCount: count => formatCount(count, 'warning'),

  side: 'Side',
  chooseDesign: 'Choose design',
  replaceDesign: 'Replace design',
  readingDesign: 'Reading your design…',
  formatExportTitle: pixelSize => `Export at ${formatPixelSize(pixelSize)}`,
  formatExportFormat: dpi => `PNG or JPEG, ${dpi} DPI, without crop marks`,
  bleedSize: 'With bleed',
  bleedHelp: 'Run backgrounds out to this edge',
  formatTrimSize: sizeLabel => `Trimmed to ${sizeLabel}`,
  trimHelp: 'Where the sheet is cut',
  safeArea: 'Safe area',
  safeHelp: 'Keep text and logos inside',

  describeProof: fit =>
    `${
      fit.design ? 'Your design' : 'A blank sheet'
    } under the bleed, trim and safe lines of ${formatFitSize(fit)}`,
  describeTrimmedProof: fit => `Your design trimmed to ${formatFitSize(fit)}`,
  zoomHelp: 'Pinch or double-tap to zoom',
  trimmed: 'Trimmed',

  getDesignName: ({ design, side, foldStyle }) =>
    design.fileName || `${getSideLabels(foldStyle)[side]} design`,
  rotateSize: 'Rotate size',
  safeConfirmation: 'Text and logos sit inside the safe line',

  attached: 'Attached to this job',
  notAttached: 'Not attached yet',
  removeDesign: 'Remove design',
  removeTitle: 'Remove this design?',
  formatRemoveMessage: designName =>
    `“${designName}” comes off this job. The original stays in your photo library.`,
  remove: 'Remove',

  saveReport: 'Save report image',
  saveReportShort: 'Save report',
  reportHeading: 'Fit check report',
  formatReportTitle: (jobName, sideLabel) =>
    joinDetails(jobName, sideLabel, 'fit check'),
  reportSize: 'Size',
  reportSide: 'Side',
  reportFile: 'File',
  reportPixels: 'Pixels',
  reportFailed: 'Needs fixing before it is printed',
  formatWarningSummary: count =>
    `${formatCount(count, 'warning')} to review before printing`,
  reportPassed: 'Passes all four checks',
  reportFootnote:
    'Checked with Quoin from the image’s shape and pixel size. Colour and spelling are not checked.',
};
