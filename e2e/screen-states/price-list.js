const {
  launchDemo,
  launchEmpty,
  launchExtreme,
  launchFull,
  pressButton,
  typeText,
} = require('./steps');

const NEW_LIST = [launchEmpty(), pressButton('Create price list')];
const LIST = [launchDemo(), pressButton('Price list')];
const EXTREME_LIST = [launchExtreme(), pressButton('Price list')];
const FULL_LIST = [launchFull(), pressButton('Price list')];

/** Returns the steps that scroll to a group with its chip and open a row of it. */
const openRow = (chipName, rowName) => [
  ...LIST,
  pressButton(chipName),
  pressButton(rowName),
];

module.exports = [
  { name: 'price-list-empty', isFullLength: true, steps: NEW_LIST },
  { name: 'price-list-sample', steps: [...NEW_LIST, pressButton('US')] },
  { name: 'price-list', isFullLength: true, steps: LIST },
  { name: 'price-list-extreme', isFullLength: true, steps: EXTREME_LIST },
  { name: 'price-list-full', steps: FULL_LIST },
  {
    name: 'price-list-finishes-full',
    steps: [...FULL_LIST, pressButton(/^Finishes/)],
  },
  {
    name: 'price-list-group-full',
    steps: [...FULL_LIST, pressButton('Add size')],
  },
  {
    name: 'price-list-reorder',
    steps: [...LIST, pressButton('Reorder sizes')],
  },
  { name: 'price-list-currency', steps: [...LIST, pressButton(/^Currency/)] },
  { name: 'option-new-size', steps: [...NEW_LIST, pressButton('Add size')] },
  {
    name: 'option-paper',
    isFullLength: true,
    steps: openRow(/^Papers/, /^Silk 170/),
  },
  {
    name: 'option-invalid',
    steps: [
      ...openRow(/^Sizes/, /^A6/),
      typeText('Name', 'A5'),
      typeText('Width', '2'),
      pressButton('Done'),
    ],
  },
  {
    name: 'option-delete',
    steps: [...openRow(/^Papers/, /^Silk 170/), pressButton('Delete')],
  },
  { name: 'option-color-mode', steps: openRow(/^Colour/, /^Full colour, two/) },
  {
    name: 'option-finish',
    isFullLength: true,
    steps: openRow(/^Finishes/, /^Matte laminate/),
  },
  { name: 'option-ink', steps: openRow(/^Ink/, /^Medium/) },
  { name: 'option-turnaround', steps: openRow(/^Turnaround/, /^Express/) },
  {
    name: 'more-pricing',
    isFullLength: true,
    steps: [...LIST, pressButton('More')],
  },
  {
    name: 'more-pricing-extreme',
    isFullLength: true,
    steps: [...EXTREME_LIST, pressButton('More')],
  },
  {
    name: 'more-pricing-discount',
    steps: openRow('More', 'Add quantity discount'),
  },
  { name: 'more-pricing-fold', steps: openRow('More', /^Tri-fold/) },
  { name: 'more-pricing-minimum', steps: openRow('More', /^Minimum charge/) },
  {
    name: 'more-pricing-per-copy',
    steps: openRow('More', /^Finishes charged/),
  },
  {
    name: 'more-pricing-adjust',
    steps: [
      ...openRow('More', /^Raise or lower/),
      typeText('Percentage', '7.5'),
    ],
  },
];
