const { EXTREME_JOB, FLYER, FULL_LIST_JOB, UNPRICED_JOB } = require('./jobs');
const {
  enableFault,
  launchDemo,
  launchEmpty,
  launchExtreme,
  pressButton,
  saveSamplePrices,
  showText,
  typeText,
} = require('./steps');

const EDITED_FLYER = [...FLYER, typeText('Exact quantity', '750')];

const addDiscount = ({ priceList }) => ({
  priceList: [
    {
      ...priceList[0],
      quantityDiscounts: [{ minQuantity: 1100, discountPct: 20 }],
    },
  ],
});

module.exports = [
  {
    name: 'calculator-new-job',
    steps: [launchEmpty(), saveSamplePrices('US'), pressButton('New job')],
  },
  { name: 'calculator', isFullLength: true, steps: FLYER },
  { name: 'calculator-extreme', isFullLength: true, steps: EXTREME_JOB },
  { name: 'calculator-full', isFullLength: true, steps: FULL_LIST_JOB },
  {
    name: 'calculator-option-removed',
    steps: [launchExtreme(), pressButton(/^Open studio/)],
  },
  {
    name: 'calculator-no-price',
    steps: [...UNPRICED_JOB, showText('Correct page count')],
  },
  { name: 'calculator-papers', steps: [...FLYER, pressButton(/^Paper:/)] },
  {
    name: 'calculator-papers-extreme',
    steps: [...EXTREME_JOB, pressButton(/^Paper:/)],
  },
  {
    name: 'calculator-papers-full',
    steps: [...FULL_LIST_JOB, pressButton(/^Paper:/)],
  },
  {
    name: 'calculator-papers-no-matches',
    steps: [
      ...FULL_LIST_JOB,
      pressButton(/^Paper:/),
      typeText('Search', 'vellum'),
    ],
  },
  { name: 'calculator-colors', steps: [...FLYER, pressButton(/^Colour:/)] },
  {
    name: 'calculator-finishes-full',
    steps: [...FULL_LIST_JOB, pressButton('Show all 200 finishes')],
  },
  {
    name: 'calculator-quantity-clamped',
    steps: [
      ...FLYER,
      typeText('Exact quantity', '250000'),
      showText('100,000'),
    ],
  },
  {
    name: 'calculator-quantity-saving',
    steps: [
      launchDemo(addDiscount),
      pressButton(/^Harbour Nights/),
      showText('Use 1,100 copies'),
    ],
  },
  { name: 'calculator-unsaved', steps: [...EDITED_FLYER, pressButton('Back')] },
  {
    name: 'calculator-save-failed',
    steps: [...EDITED_FLYER, enableFault('failWrites'), pressButton('Save')],
  },
];
