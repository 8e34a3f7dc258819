const {
  BOOKLET,
  EXTREME_JOB,
  FLYER,
  FULL_LIST_JOB,
  KRAFT_CARD,
  NEW_JOB,
  TRI_FOLD,
} = require('./jobs');
const { pressButton, pressControl, pressRadio, typeText } = require('./steps');

const MATERIAL = pressButton(/^Material:/);
const INK = pressButton(/^Ink:/);
const FOLD = pressButton(/^Fold:/);
const TURNAROUND = pressButton(/^Turnaround:/);
const BLACK_FLYER = [
  ...FLYER,
  pressButton(/^Colour:/),
  pressRadio(/^Black, one side/),
];

module.exports = [
  { name: 'material', isFullLength: true, steps: [...FLYER, MATERIAL] },
  {
    name: 'material-extreme',
    isFullLength: true,
    steps: [...EXTREME_JOB, MATERIAL],
  },
  {
    name: 'material-full',
    isFullLength: true,
    steps: [...FULL_LIST_JOB, MATERIAL],
  },
  {
    name: 'material-close-up',
    steps: [...KRAFT_CARD, MATERIAL, pressButton('Show close-up')],
  },
  {
    name: 'material-advice',
    steps: [
      ...KRAFT_CARD,
      MATERIAL,
      pressControl('checkbox', /^Spot UV/),
      pressButton('Show advice about this paper'),
    ],
  },
  { name: 'material-black-only', steps: [...BLACK_FLYER, MATERIAL] },
  { name: 'ink', isFullLength: true, steps: [...FLYER, INK] },
  { name: 'ink-extreme', isFullLength: true, steps: [...EXTREME_JOB, INK] },
  { name: 'ink-no-design', isFullLength: true, steps: [...KRAFT_CARD, INK] },
  { name: 'ink-black-only', isFullLength: true, steps: [...BLACK_FLYER, INK] },
  { name: 'fold', isFullLength: true, steps: [...TRI_FOLD, FOLD] },
  { name: 'fold-extreme', isFullLength: true, steps: [...EXTREME_JOB, FOLD] },
  { name: 'fold-flat', steps: [...NEW_JOB, FOLD] },
  {
    name: 'fold-one-sided',
    isFullLength: true,
    steps: [...NEW_JOB, FOLD, pressRadio(/^Z-fold/)],
  },
  { name: 'fold-booklet', isFullLength: true, steps: [...BOOKLET, FOLD] },
  {
    name: 'fold-invalid-page-count',
    steps: [...BOOKLET, FOLD, typeText('Page count', '10')],
  },
  { name: 'turnaround', isFullLength: true, steps: [...FLYER, TURNAROUND] },
  { name: 'turnaround-full', steps: [...FULL_LIST_JOB, TURNAROUND] },
  {
    name: 'turnaround-extreme',
    isFullLength: true,
    steps: [
      ...EXTREME_JOB,
      TURNAROUND,
      pressRadio(/weekdays 2/),
      pressButton('Done'),
      TURNAROUND,
    ],
  },
];
