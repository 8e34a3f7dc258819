const { EXTREME_JOB, FLYER, FULL_LIST_JOB, UNPRICED_JOB } = require('./jobs');
const {
  launchEmpty,
  pressButton,
  pressControl,
  pressRadio,
  saveSamplePrices,
  showText,
  typeText,
} = require('./steps');

const COMPARE = pressButton(/^Compare options/);
const QUOTE = pressButton('Quote');
const DEADLINE = [pressButton(/^Needed by/), pressRadio(/^Monday 18 January/)];

module.exports = [
  { name: 'compare', isFullLength: true, steps: [...FLYER, COMPARE] },
  {
    name: 'compare-budget',
    steps: [...FLYER, COMPARE, typeText('Budget', '300')],
  },
  {
    name: 'compare-deadline',
    steps: [...FLYER, COMPARE, pressButton(/^Needed by/)],
  },
  {
    name: 'compare-deadline-distant',
    steps: [
      ...FLYER,
      COMPARE,
      pressButton(/^Needed by/),
      pressRadio(/^Friday 22 January/),
      pressButton(/^Needed by/),
    ],
  },
  { name: 'compare-papers', steps: [...FLYER, COMPARE, pressRadio('Paper')] },
  {
    name: 'compare-nothing-fits',
    isFullLength: true,
    steps: [
      ...FLYER,
      COMPARE,
      typeText('Budget', '20'),
      ...DEADLINE,
      pressRadio('Speed'),
    ],
  },
  {
    name: 'compare-extreme',
    isFullLength: true,
    steps: [...EXTREME_JOB, COMPARE, ...DEADLINE],
  },
  {
    name: 'compare-papers-extreme',
    steps: [...EXTREME_JOB, COMPARE, pressRadio('Paper')],
  },
  {
    name: 'compare-papers-full',
    steps: [...FULL_LIST_JOB, COMPARE, pressRadio('Paper')],
  },
  {
    name: 'compare-speeds-full',
    steps: [...FULL_LIST_JOB, COMPARE, ...DEADLINE, pressRadio('Speed')],
  },
  { name: 'compare-no-price', steps: [...UNPRICED_JOB, COMPARE] },
  { name: 'quote', isFullLength: true, steps: [...FLYER, QUOTE] },
  { name: 'quote-extreme', isFullLength: true, steps: [...EXTREME_JOB, QUOTE] },
  {
    name: 'quote-all-sections',
    steps: [
      ...FLYER,
      QUOTE,
      pressControl('switch', /^Show cost breakdown/),
      pressControl('switch', /^Show other quantities/),
    ],
  },
  {
    name: 'quote-sample-prices',
    steps: [launchEmpty(), saveSamplePrices(), pressButton('New job'), QUOTE],
  },
  {
    name: 'quote-no-price',
    steps: [...UNPRICED_JOB, QUOTE, showText('No price to quote yet')],
  },
];
