import {
  GATE_FOLD_ALLOWANCE_MM,
  TRI_FOLD_ALLOWANCE_MM,
} from '../domain/folding/fold-panels';
import {
  convertLength,
  formatDimensions,
  formatLength,
  MM_PER_INCH,
} from '../domain/format/format-length';
import { formatNumber } from '../domain/format/format-number';
import { describeFieldProblem } from './fields';
import {
  FOLD_STYLE_LABELS,
  FOLDED_SIDE_LABELS,
  getSideLabels,
  jobStrings,
} from './job';

const MIN_TRI_FOLD_ALLOWANCE_MM = 1.5;

export const PANEL_LABELS = {
  front: 'Front cover',
  frontLeft: 'Front, left',
  frontRight: 'Front, right',
  back: 'Back cover',
  flap: 'Flap',
  inside: 'Inner panel',
};

export const HORIZONTAL_PANEL_LABELS = {
  ...PANEL_LABELS,
  frontLeft: 'Front, top',
  frontRight: 'Front, bottom',
};

/** Rounds a computed length to what is worth showing. Inches round when formatted. */
function roundLength(lengthMm, units, decimalCount = 2) {
  return units === 'mm' ? Number(lengthMm.toFixed(decimalCount)) : lengthMm;
}

function formatSize({ widthMm, heightMm }, units, decimalCount) {
  return formatDimensions(
    {
      widthMm: roundLength(widthMm, units, decimalCount),
      heightMm: roundLength(heightMm, units, decimalCount),
    },
    units,
  );
}

const formatEstimate = (lengthMm, units) =>
  `about ${formatLength(roundLength(lengthMm, units, 1), units)}`;

/** In inches an allowance is the nearest of a ruler's 1/8, 1/16 and 1/32. */
function formatAllowance(lengthMm, units) {
  if (units === 'mm') {
    return formatLength(lengthMm, units);
  }
  const denominator = 2 ** Math.round(Math.log2(MM_PER_INCH / lengthMm));
  return `about 1/${denominator} in`;
}

const ADVICE_BY_CODE = {
  'needs-creasing': limit =>
    `Paper above ${limit} gsm cracks on the fold unless it is creased first. Ask your printer to crease it.`,
  'too-many-pages': limit =>
    `Above ${limit} pages a stapled booklet springs open. Perfect binding suits a thick book.`,
  'too-few-pages': limit =>
    `Below ${limit} pages the spine is too thin to glue well. Saddle stitch suits a thin booklet.`,
};

export const foldStrings = {
  title: 'Fold & binding',
  toolLabel: 'Fold',
  open: 'Open',
  closed: 'Closed',
  playClosing: 'Play closing',
  playOpening: 'Play opening',
  pause: 'Pause',
  scrubber: 'Open to closed',
  formatClosedPercent: valuePct => `${valuePct}% closed`,
  flatHint: 'Choose a fold or a binding below to see it open and close.',
  dragHint: 'Drag to turn',
  side: 'Side shown',
  getViewLabels: foldStyle =>
    foldStyle === 'flat' ? getSideLabels(foldStyle) : FOLDED_SIDE_LABELS,
  style: 'Fold or binding',
  pages: 'Pages',
  pageCount: 'Page count',
  pageCountHint: 'Include the cover’s four pages.',
  fewerPages: 'Fewer pages',
  morePages: 'More pages',
  describePageCountProblem: problem =>
    ['invalid-page-count', 'below-minimum'].includes(problem.code)
      ? jobStrings.invalidPageCount
      : describeFieldProblem(problem),
  describeAdvice: ({ code, limit }) => ADVICE_BY_CODE[code](limit),
  formatSwitchLabel: foldStyle =>
    `Switch to ${FOLD_STYLE_LABELS[foldStyle].toLowerCase()}`,
  orientation: 'Orientation',
  orientationLabels: { portrait: 'Portrait', landscape: 'Landscape' },
  flatSize: 'Flat size',
  flatCoverDetail: 'The cover, opened out',
  finishedSize: 'Finished size',
  spine: 'Spine',
  thickness: 'Thickness',
  formatThicknessDetail: paper => `Estimate for ${paper.label}`,
  formatSize,
  formatEstimatedSize: (size, units) => `about ${formatSize(size, units, 1)}`,
  formatEstimate,
  panelsHeading: { front: 'Outside panels', back: 'Inside panels' },
  formatPanelLength: (lengthMm, units) =>
    formatLength(roundLength(lengthMm, units), units),
  formatPageNumber: pageNumber => `Page ${pageNumber}`,
  leftPage: 'Left page',
  rightPage: 'Right page',
  flatBack: 'Back',
  formatBlankNote: isTwoSided => (isTwoSided ? 'No design yet' : 'Not printed'),
  formatPanelLengths: (panels, units) =>
    `${panels
      .map(({ lengthMm }) =>
        formatNumber(convertLength(roundLength(lengthMm, units), units)),
      )
      .join(' + ')} ${units}`,
  formatFoldedSize: sizeText => `folds to ${sizeText}`,
  formatSpineEstimate: (spineMm, units) =>
    `spine ${formatEstimate(spineMm, units)}`,
  describePreview: (foldStyle, sideLabel, summary) =>
    `${
      FOLD_STYLE_LABELS[foldStyle]
    } preview, ${sideLabel.toLowerCase()}: ${summary}`,
  panelNotes: {
    'half-fold': () => 'One crease down the middle makes four pages.',
    'tri-fold': units =>
      `The flap is ${formatAllowance(
        TRI_FOLD_ALLOWANCE_MM,
        units,
      )} shorter so that it tucks in. ` +
      `Some printers take off only ${formatAllowance(
        MIN_TRI_FOLD_ALLOWANCE_MM,
        units,
      )}, so confirm it with yours.`,
    'z-fold': () =>
      'The panels zigzag, so the back cover is on the other side of the sheet from the front.',
    'gate-fold': units =>
      `Each flap is ${formatAllowance(
        GATE_FOLD_ALLOWANCE_MM,
        units,
      )} short of a quarter, so the two meet without catching.`,
  },
};
