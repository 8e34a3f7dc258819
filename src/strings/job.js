import { isBoundStyle } from '../domain/folding/fold-styles';
import { formatCount } from './common';

export const PRODUCT_TYPE_LABELS = {
  flyer: 'Flyer',
  brochure: 'Brochure',
  poster: 'Poster',
  custom: 'Custom',
};

export const STATUS_LABELS = {
  draft: 'Draft',
  checked: 'Checked',
  ready: 'Ready',
};

export const FOLD_STYLE_LABELS = {
  flat: 'Flat',
  'half-fold': 'Half fold',
  'tri-fold': 'Tri-fold',
  'z-fold': 'Z-fold',
  'gate-fold': 'Gate fold',
  'saddle-stitch': 'Saddle stitch',
  'perfect-bound': 'Perfect bound',
};

export const FOLDED_SIDE_LABELS = { front: 'Outside', back: 'Inside' };

/** Returns the names of a job's two designs. A folded sheet has its back cover on side 'front'. */
export function getSideLabels(foldStyle) {
  if (isBoundStyle(foldStyle)) {
    return { front: 'Front cover', back: 'Back cover' };
  }
  return foldStyle === 'flat'
    ? { front: 'Front', back: 'Back' }
    : FOLDED_SIDE_LABELS;
}

/** Returns the label of `side` as it reads inside a sentence. */
export function getSideNoun(foldStyle, side) {
  return getSideLabels(foldStyle)[side].toLowerCase();
}

export const BREAKDOWN_LABELS = {
  base: 'Base',
  paper: 'Paper',
  color: 'Colour',
  ink: 'Ink',
  finishing: 'Finishing',
  discount: 'Quantity discount',
  setup: 'Setup',
  minimum: 'Up to minimum charge',
  turnaround: 'Turnaround',
};

// A size such as "Postcard" or "A2 poster" already names a product.
const PRODUCT_NOUN_SUFFIX = /(card|flyer|brochure|poster)$/i;

/** Text about a job that several screens show. */
export const jobStrings = {
  copySuffix: ' (copy)',
  invalidPageCount: 'Page count must be a multiple of 4 and at least 8.',
  noPrice: 'This job has no price until its page count is corrected.',
  correctPageCount: 'Correct page count',
  optionRemoved: 'Option removed, re-check',
  pricesChanged: 'Prices changed',
  samplePrices: 'Sample prices',
  total: 'Total',
  formatCopyCount: quantity => formatCount(quantity, 'copy', 'copies'),
  formatPageCount: pageCount => formatCount(pageCount, 'page'),
  formatUnitPrice: amount => `${amount} each`,
  formatReadyDate: date => `ready ${date}`,
  formatPricesChangedMessage: (savedTotal, liveTotal) =>
    `This job was saved at ${savedTotal}. Today’s price list gives ${liveTotal}.`,
  describeOneSided: foldStyle =>
    isBoundStyle(foldStyle)
      ? 'This price is for one side of each sheet, so half the pages are blank.'
      : 'This price is for one side, so the inside is blank.',
  formatApplyOptionLabel: (label, differenceText) =>
    differenceText ? `Use ${label} (${differenceText})` : `Use ${label}`,
  getDefaultName: (size, productType) =>
    PRODUCT_NOUN_SUFFIX.test(size.label)
      ? size.label
      : `${size.label} ${productType === 'custom' ? 'job' : productType}`,
};
