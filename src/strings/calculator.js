import { formatCount } from './common';

export const calculatorStrings = {
  title: 'Calculator',
  jobName: 'Job name',
  productType: 'Product type',
  size: 'Size',
  paper: 'Paper',
  color: 'Colour',
  quantity: 'Quantity',
  exactQuantity: 'Exact quantity',
  quantityScale: ['1', '10', '100', '1k', '10k', '100k'],
  formatShowAllOptionsLabel: (label, value) => `${label}: ${value}. Show all`,
  finishes: 'Finishes',
  formatShowAllFinishesLabel: count => `Show all ${count} finishes`,
  breakdown: 'Breakdown',
  formatSheetNote: (pageFactor, sheetCount) =>
    `Rates apply per four-page sheet: ${formatCount(
      pageFactor,
      'sheet',
    )} a copy, ${formatCount(sheetCount, 'sheet')} in all.`,
  optionRemovedMessage:
    'Something this job used is no longer in the price list. Look over its options, then save.',
  saved: 'Job saved',
};
