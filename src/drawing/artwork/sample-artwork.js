import { ClipOp, Skia } from '@shopify/react-native-skia';
import { FULL_CROP } from '../../domain/preflight/proof-geometry';
import { createPaint, createStrokePaint } from '../create-paint';
import { drawSvgPath } from '../draw-svg-path';
import { renderSheetImage } from './render-sheet-image';

const LONG_SIDE_PX = 1536;

const WHITE = '#FFFFFF';
const NAVY = '#12294D';
const TEAL = '#12868C';
const CORAL = '#EF5638';
const AMBER = '#F7B32B';

// Each shape is clipped to a unit square. Quadrants overshoot it to join seamlessly.
const DISC = 'M.12 .5a.38 .38 0 1 0 .76 0a.38 .38 0 1 0 -.76 0';
const QUADRANT = 'M0 2V1A1 1 0 0 1 1 0H2V2z';
const SMALL_QUADRANT = 'M.3 2V1A.7 .7 0 0 1 1 .3H2V2z';
const LEAF = 'M0 1A1 1 0 0 1 1 0A1 1 0 0 1 0 1z';
const SEMICIRCLES = 'M0 0a.5 .5 0 0 0 1 0zM0 .5a.5 .5 0 0 0 1 0z';

// Each tile is [background colour, shape colour, shape, rotation in degrees].
// The rows run upwards from the bottom of the sheet.
const TILE_ROWS = [
  [
    [NAVY, CORAL, LEAF, 0],
    [TEAL, WHITE, LEAF, 90],
    [AMBER, NAVY, SMALL_QUADRANT, 270],
    [WHITE, NAVY, SMALL_QUADRANT, 180],
  ],
  [
    [AMBER, WHITE, LEAF, 90],
    [NAVY, TEAL, LEAF, 0],
    [WHITE, NAVY, SMALL_QUADRANT, 0],
    [CORAL, NAVY, SMALL_QUADRANT, 90],
  ],
  [
    [WHITE, TEAL, QUADRANT, 0],
    [WHITE, CORAL, QUADRANT, 90],
    [WHITE, AMBER, DISC, 0],
    [WHITE, TEAL, LEAF, 0],
  ],
  [
    [CORAL, WHITE, DISC, 0],
    [WHITE, NAVY, SEMICIRCLES, 0],
    [NAVY, AMBER, QUADRANT, 270],
    [WHITE, CORAL, QUADRANT, 180],
  ],
];
const PATTERN_SIZE = TILE_ROWS.length;
const PATTERN_FRACTION = 0.68;
const MAX_TILES_ON_LONG_SIDE = 24;

// The word "hello" is an outline, so that no font has to load first.
const LETTERING = {
  width: 236,
  height: 122,
  strokeWidth: 11,
  word:
    'M5.5 0V76M5.5 48a18 18 0 0 1 36 0V76' +
    'M58 50h41a20.5 20.5 0 1 0 -5.5 14M118 0V76M139 0V76' +
    'M157 50a20.5 20.5 0 1 0 41 0a20.5 20.5 0 1 0 -41 0z',
  fullStop: 'M211 67a9 9 0 1 0 18 0a9 9 0 1 0 -18 0',
  textLines: 'M0 98h168v5H0zM0 112h112v5H0z',
};

/** Puts the title on top, or on the right, where a folded sheet has its cover. */
function getLayout({ widthMm, heightMm }) {
  const shortSide = Math.min(widthMm, heightMm);
  const longSide = Math.max(widthMm, heightMm);
  const shortCount = Math.min(
    PATTERN_SIZE,
    Math.ceil((MAX_TILES_ON_LONG_SIDE * shortSide) / longSide),
  );
  const tileSize = shortSide / shortCount;
  const longCount = Math.floor((PATTERN_FRACTION * longSide) / tileSize);
  const titleLength = longSide - longCount * tileSize;
  if (widthMm > heightMm) {
    const x = widthMm - titleLength;
    return {
      grid: { tileSize, rowCount: shortCount, columnCount: longCount },
      titleRect: { x, width: titleLength, height: heightMm },
    };
  }
  return {
    grid: { tileSize, rowCount: longCount, columnCount: shortCount },
    titleRect: { x: 0, width: widthMm, height: titleLength },
  };
}

function drawTile(canvas, [backgroundColor, shapeColor, shape, rotation]) {
  // An anti-aliased clip would leave a pale seam between tiles.
  canvas.clipRect(Skia.XYWHRect(0, 0, 1, 1), ClipOp.Intersect, false);
  canvas.drawColor(Skia.Color(backgroundColor));
  canvas.rotate(rotation, 0.5, 0.5);
  drawSvgPath(canvas, shape, createPaint(shapeColor));
}

function drawGrid(canvas, { tileSize, rowCount, columnCount }, heightMm) {
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      canvas.save();
      canvas.translate(column * tileSize, heightMm - (row + 1) * tileSize);
      canvas.scale(tileSize, tileSize);
      drawTile(canvas, TILE_ROWS[row % PATTERN_SIZE][column % PATTERN_SIZE]);
      canvas.restore();
    }
  }
}

function drawTitle(canvas, { x, width, height }) {
  const scale =
    0.7 * Math.min(width / LETTERING.width, height / LETTERING.height);
  canvas.translate(x + width / 2, height / 2);
  canvas.scale(scale, scale);
  canvas.translate(-LETTERING.width / 2, -LETTERING.height / 2);
  const stroke = createStrokePaint(NAVY, LETTERING.strokeWidth);
  drawSvgPath(canvas, LETTERING.word, stroke);
  drawSvgPath(canvas, LETTERING.fullStop, createPaint(CORAL));
  drawSvgPath(canvas, LETTERING.textLines, createPaint(TEAL));
}

/** Returns `{ image, crop }` of the built-in artwork, laid out for `trimSize`. */
export function createSampleArtwork(trimSize) {
  const { grid, titleRect } = getLayout(trimSize);
  const image = renderSheetImage(trimSize, LONG_SIDE_PX, canvas => {
    canvas.clear(Skia.Color(WHITE));
    drawGrid(canvas, grid, trimSize.heightMm);
    drawTitle(canvas, titleRect);
  });
  return { image, crop: FULL_CROP };
}
