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

/** Text about a job that several screens show. */
export const jobStrings = {
  copySuffix: ' (copy)',
  invalidPageCount: 'Page count must be a multiple of 4 and at least 8.',
  optionRemoved: 'Option removed, re-check',
  pricesChanged: 'Prices changed',
  samplePrices: 'Sample prices',
  total: 'Total',
  copyCount: quantity => formatCount(quantity, 'copy', 'copies'),
  pageCount: pageCount => formatCount(pageCount, 'page'),
  each: amount => `${amount} each`,
  readyOn: date => `ready ${date}`,
  pricesChangedMessage: (savedTotal, liveTotal) =>
    `This job was saved at ${savedTotal}. Today’s price list gives ${liveTotal}.`,
  getDefaultName: (size, productType) =>
    `${size.label} ${productType === 'custom' ? 'job' : productType}`,
};
