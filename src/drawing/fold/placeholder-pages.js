import { ClipOp } from '@shopify/react-native-skia';
import { createPaint } from '../create-paint';
import { fillRect } from '../document/blocks';
import { drawSvgPath } from '../draw-svg-path';

// Pages are laid out in units of which the shorter side has this many.
const SHORT_SIDE = 200;
const MARGIN = 22;
const LINE_PITCH = 10;
const LINE_HEIGHT = 3;
// The length of each line of a paragraph, ending with the gap before the next.
const LINE_LENGTHS = [1, 0.94, 1, 0.97, 0.58, 0];
const LINE_COLOR = '#C3C8D0';

// Sky, sun, far hill and near hill.
const SAMPLE_PALETTES = [
  ['#FCE9C4', '#EF5638', '#12868C', '#12294D'],
  ['#12294D', '#F7B32B', '#EF5638', '#FCE9C4'],
  ['#D5ECEA', '#F7B32B', '#12294D', '#12868C'],
];
const NEUTRAL_PALETTE = ['#E9ECF0', '#FFFFFF', '#CDD3DC', '#AEB7C4'];
const HILL_PATHS = [
  'M0 .62Q.24 .4 .52 .62T1 .58V1H0z',
  'M0 .8Q.3 .96 .58 .78T1 .78V1H0z',
];

/** Fills `rect` white and runs `draw(size)` with the canvas scaled to its layout units. */
function drawInPageUnits(canvas, rect, draw) {
  const scale = Math.min(rect.width, rect.height) / SHORT_SIDE;
  fillRect(canvas, rect, 'white');
  canvas.save();
  canvas.translate(rect.x, rect.y);
  canvas.scale(scale, scale);
  draw({ width: rect.width / scale, height: rect.height / scale });
  canvas.restore();
}

function drawIllustration(canvas, rect, [skyColor, sunColor, ...hillColors]) {
  const { x, y, width, height } = rect;
  canvas.save();
  canvas.clipRect(rect, ClipOp.Intersect, false);
  fillRect(canvas, rect, skyColor);
  const radius = 0.24 * Math.min(width, height);
  const sunPaint = createPaint(sunColor);
  canvas.drawCircle(x + 0.66 * width, y + 0.42 * height, radius, sunPaint);
  sunPaint.dispose();
  canvas.translate(x, y);
  canvas.scale(width, height);
  HILL_PATHS.forEach((svgPath, index) =>
    drawSvgPath(canvas, svgPath, createPaint(hillColors[index])),
  );
  canvas.restore();
}

function drawTextLines(canvas, { x, y, width, height }) {
  for (let index = 0; (index + 1) * LINE_PITCH <= height; index++) {
    const line = {
      x,
      y: y + index * LINE_PITCH,
      width: width * LINE_LENGTHS[index % LINE_LENGTHS.length],
      height: LINE_HEIGHT,
    };
    fillRect(canvas, line, LINE_COLOR);
  }
}

/** Divides the page inside its margins into two rects, along its longer side. */
function splitPage({ width, height }) {
  const isWide = width > height;
  const first = {
    x: MARGIN,
    y: MARGIN,
    width: isWide ? (width - 3 * MARGIN) / 2 : width - 2 * MARGIN,
    height: isWide ? height - 2.4 * MARGIN : (height - 3 * MARGIN) / 2,
  };
  const offset = isWide
    ? { x: first.width + 2 * MARGIN }
    : { y: first.height + 1.6 * MARGIN };
  return [first, { ...first, ...offset }];
}

/**
 * Draws a page with a heading, a picture and ruled text: in colour to go with the
 * sample artwork, and otherwise in grey, so that it is not taken for the design.
 */
export function drawLayoutPage(
  { canvas, createParagraph },
  { rect, title, pageNumber, isSample },
) {
  drawInPageUnits(canvas, rect, size => {
    const halves = splitPage(size);
    const [pictureRect, textRect] = pageNumber % 2 ? halves.reverse() : halves;
    const palette = isSample
      ? SAMPLE_PALETTES[pageNumber % SAMPLE_PALETTES.length]
      : NEUTRAL_PALETTE;
    drawIllustration(canvas, pictureRect, palette);

    const heading = createParagraph(
      title,
      { variant: 'title' },
      textRect.width,
    );
    heading.paint(canvas, textRect.x, textRect.y);
    const headingHeight = heading.getHeight() + LINE_PITCH;
    drawTextLines(canvas, {
      ...textRect,
      y: textRect.y + headingHeight,
      height: textRect.height - headingHeight,
    });
  });
}

/** Draws bare paper with `title` and the lines of `details` at its centre. */
export function drawBlankPage(
  { canvas, createParagraph },
  { rect, title, details },
) {
  drawInPageUnits(canvas, rect, ({ width, height }) => {
    const style = { align: 'center', color: 'textSecondary' };
    const heading = createParagraph(
      title,
      { ...style, variant: 'total' },
      width,
    );
    const body = createParagraph(
      details.join('\n'),
      { ...style, variant: 'header' },
      width,
    );
    const bodyOffset = heading.getHeight() + LINE_PITCH / 2;
    const top = (height - bodyOffset - body.getHeight()) / 2;
    heading.paint(canvas, 0, top);
    body.paint(canvas, 0, top + bodyOffset);
  });
}
