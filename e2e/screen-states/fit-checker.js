const { EXTREME_JOB, FLYER, NEW_JOB, POSTER, TRI_FOLD } = require('./jobs');
const {
  chooseFile,
  chooseImage,
  enableFault,
  launchDemo,
  pressButton,
  pressControl,
  showText,
} = require('./steps');

const FIT_CHECK = pressButton(/^Fit check:/);
const NO_DESIGN = [...NEW_JOB, FIT_CHECK];

/** Keeps an import in progress: the preview's resizer never resolves. */
const suspendResizer = () => page =>
  page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () => new Promise(() => {});
  });

const renameDesignFiles = ({ designs }) => ({
  designs: designs.map(design => ({
    ...design,
    uri: design.uri.replace('.png', '.jpg'),
    previewUri: design.previewUri.replace('.png', '.jpg'),
  })),
});

module.exports = [
  { name: 'fit-no-design', isFullLength: true, steps: NO_DESIGN },
  { name: 'fit', isFullLength: true, steps: [...FLYER, FIT_CHECK] },
  {
    name: 'fit-extreme',
    isFullLength: true,
    steps: [...EXTREME_JOB, FIT_CHECK],
  },
  { name: 'fit-two-sides', steps: [...TRI_FOLD, FIT_CHECK] },
  {
    name: 'fit-trimmed',
    steps: [...FLYER, FIT_CHECK, pressControl('checkbox', 'Trimmed')],
  },
  { name: 'fit-poster', steps: [...POSTER, FIT_CHECK] },
  {
    name: 'fit-failed',
    isFullLength: true,
    steps: [...NO_DESIGN, chooseImage(600, 400), showText('600 × 400 px')],
  },
  {
    name: 'fit-no-bleed',
    isFullLength: true,
    steps: [...NO_DESIGN, chooseImage(1240, 1748), showText('do not scale up')],
  },
  {
    name: 'fit-edge-hints',
    isFullLength: true,
    steps: [
      ...NO_DESIGN,
      chooseImage(1311, 1819),
      showText('Text and logos sit'),
    ],
  },
  {
    name: 'fit-mark-ready',
    steps: [...FLYER, FIT_CHECK, pressButton('Mark ready')],
  },
  {
    name: 'fit-importing',
    isBusy: true,
    steps: [
      ...NO_DESIGN,
      suspendResizer(),
      chooseImage(1311, 1819),
      showText('Reading your design'),
    ],
  },
  {
    name: 'fit-unreadable-file',
    steps: [
      ...NO_DESIGN,
      chooseFile(Buffer.from('Not an image')),
      showText('Could not read image'),
    ],
  },
  {
    name: 'fit-too-large',
    steps: [...NO_DESIGN, chooseImage(7746, 7746), showText('Image too large')],
  },
  {
    name: 'fit-missing-file',
    steps: [
      launchDemo(renameDesignFiles),
      pressButton(/^Harbour Nights/),
      FIT_CHECK,
      showText('Design file missing'),
    ],
  },
  {
    name: 'fit-permission-denied',
    steps: [
      ...NO_DESIGN,
      enableFault('denyPermission'),
      pressButton('Choose design'),
      showText('Allow photo access'),
    ],
  },
];
