import { formatCount } from './common';
import { jobStrings } from './job';
import { optionStrings } from './options';

const ARTWORK_LABELS = {
  sheet: 'Artwork',
  side: 'Artwork for each side',
  page: 'Artwork for each page',
};

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;
const LEFT_TO_RIGHT_MARK = '\u200E';

/** Formats "A5, 148 × 210 mm", whose numbers a right-to-left `label` would reverse. */
function appendDetail(label, detail) {
  const mark = RIGHT_TO_LEFT_LETTER.test(label) ? LEFT_TO_RIGHT_MARK : '';
  return `${label}${mark}, ${detail}`;
}

export const quoteStrings = {
  title: 'Quote',
  share: 'Share quote',
  showBreakdown: 'Show cost breakdown',
  showBreakdownHint: 'Lets the customer see your rates',
  showOtherQuantities: 'Show other quantities',
  preparing: 'Preparing the quote',
  couldNotPrepare: 'Could not prepare the quote',
  optionRemovedMessage:
    'Something this job used is no longer in the price list. Read the quote through before you share it.',
  noPriceTitle: 'No price to quote yet',
};

/** The text printed on the quote, which the shop's customer reads. */
export const quoteDocumentStrings = {
  sampleWarning: 'Made with sample prices. This is not a real offer.',
  size: 'Size',
  fold: 'Fold',
  binding: 'Binding',
  paper: 'Paper',
  color: 'Colour',
  ink: 'Ink coverage',
  turnaround: 'Turnaround',
  breakdown: 'Cost breakdown',
  price: 'Price',
  formatFinishes: count => (count === 1 ? 'Finish' : 'Finishes'),
  formatOtherQuantities: hasTax =>
    hasTax ? 'Other quantities, including tax' : 'Other quantities',
  formatUnitPrice: (amount, hasTax) =>
    jobStrings.formatUnitPrice(amount) + (hasTax ? ', including tax' : ''),
  describeRun: ({ quantity, productType }) =>
    productType === 'custom'
      ? jobStrings.formatCopyCount(quantity)
      : formatCount(quantity, productType),
  describeSize: (size, dimensions) => appendDetail(size.label, dimensions),
  describeTurnaround: tier =>
    appendDetail(tier.label, optionStrings.formatBusinessDays(tier)),
  // Labels such as "Silk 170" and "Black, two-sided" already give the detail.
  describePaper: paper =>
    paper.label.split(/\D+/).includes(String(paper.weightGsm))
      ? paper.label
      : appendDetail(paper.label, optionStrings.formatWeight(paper)),
  describeColorMode: colorMode =>
    optionStrings.formatSides(colorMode) === ''
      ? colorMode.label
      : appendDetail(colorMode.label, optionStrings.formatSides(colorMode)),
  formatReadyNote: date => `Expected ready ${date} if ordered today.`,
  formatArtworkNote: ({ scope, pixelSize, dimensions, dpi, bleed }) =>
    `${ARTWORK_LABELS[scope]}: ${pixelSize.widthPx} × ${pixelSize.heightPx} px ` +
    `(${dimensions} at ${dpi} DPI), ` +
    (bleed ? `including ${bleed} bleed.` : 'with no bleed.'),
};
