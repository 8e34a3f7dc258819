import { BlendMode, Skia } from '@shopify/react-native-skia';
import { foldStrings, PANEL_LABELS } from '../../strings/fold';
import { fillRect } from '../document/blocks';
import { createTexture, renderTexture } from './paper-texture';
import { drawBlankPage, drawLayoutPage } from './placeholder-pages';

const LONG_SIDE_PX = 896;
const FORE_EDGE_LONG_SIDE_PX = 256;
const PAGE_INDICES = [0, 1, 2, 3, 4, 5];
const CENTER_PAGE_INDICES = [2, 3];
const SPINE_CROP_FRACTION = 0.004;
const MIRRORED_CROP = { x: 1, y: 0, width: -1, height: 1 };
const FORE_EDGE_LINE_COUNT = 16;
const SAMPLE_SPINE_COLOR = '#EF5638';
const SHADE_COLOR = 'rgba(0, 0, 0, 0.16)';
const HIGHLIGHT_COLOR = 'rgba(255, 255, 255, 0.22)';
// The score on which a glued cover hinges, as fractions of the page width.
const SCORE = { inset: 0.04, width: 0.005 };
// Fractions of the page height. The wire is enlarged, to show on a phone.
const STAPLE = { centers: [0.25, 0.75], length: 0.085, width: 0.02 };
// Each layer is [colour, share of the wire's width].
const STAPLE_LAYERS = [
  ['#23272D', 1],
  ['#69717C', 0.64],
  ['#C9CED6', 0.24],
];

function drawStaples(canvas, { height }, spineX) {
  const paint = Skia.Paint();
  for (const [color, share] of STAPLE_LAYERS) {
    paint.setColor(Skia.Color(color));
    const width = share * STAPLE.width * height;
    const length = STAPLE.length * height + width;
    for (const center of STAPLE.centers) {
      const wire = Skia.XYWHRect(
        spineX - width / 2,
        center * height - length / 2,
        width,
        length,
      );
      canvas.drawRRect(Skia.RRectXY(wire, width / 2, width / 2), paint);
    }
  }
  paint.dispose();
}

function drawScore(canvas, rect) {
  const width = SCORE.width * rect.width;
  const x = SCORE.inset * rect.width;
  fillRect(canvas, { ...rect, x: x - width, width }, SHADE_COLOR);
  fillRect(canvas, { ...rect, x, width }, HIGHLIGHT_COLOR);
}

function drawForeEdge({ canvas, rect }) {
  const pitch = rect.width / FORE_EDGE_LINE_COUNT;
  for (let index = 0; index < FORE_EDGE_LINE_COUNT; index++) {
    fillRect(
      canvas,
      { ...rect, x: index * pitch, width: pitch / 3 },
      SHADE_COLOR,
    );
  }
}

/** A design has no spine, so the left edge of the front cover continues across it. */
function createSpineTexture({ image, crop }) {
  const width = SPINE_CROP_FRACTION * crop.width;
  return createTexture({ image, crop: { ...crop, width } });
}

function drawBackCover(context, { isSample, isTwoSided }) {
  const page = { rect: context.rect, title: PANEL_LABELS.back };
  if (isSample) {
    drawLayoutPage(context, { ...page, pageNumber: 0, isSample });
  } else {
    drawBlankPage(context, {
      ...page,
      details: [foldStrings.formatBlankNote(isTwoSided)],
    });
  }
}

function drawPage(context, { piece, print }, pageIndex) {
  const { canvas, rect } = context;
  const isRecto = pageIndex % 2 === 1;
  drawLayoutPage(context, {
    rect,
    title: isRecto ? foldStrings.rightPage : foldStrings.leftPage,
    pageNumber: pageIndex,
    isSample: print.isSample,
  });
  if (
    piece.foldStyle === 'saddle-stitch' &&
    CENTER_PAGE_INDICES.includes(pageIndex)
  ) {
    drawStaples(canvas, rect, isRecto ? 0 : rect.width);
  }
}

/** Returns `binding` over `page` as one texture, and disposes of both. */
function createCover(page, binding) {
  const cover = Skia.Shader.MakeBlend(BlendMode.SrcOver, page, binding);
  page.dispose();
  binding.dispose();
  return cover;
}

/** Returns the textures of getBookSection. `options` are createMaterial's. */
export function createBookTextures(options) {
  const { piece, print, fontSet } = options;
  const renderPage = (draw, overrides) =>
    renderTexture(
      { size: piece.trimSize, longSidePx: LONG_SIDE_PX, fontSet, ...overrides },
      draw,
    );
  const drawBinding = ({ canvas, rect }) =>
    piece.foldStyle === 'saddle-stitch'
      ? drawStaples(canvas, rect, 0)
      : drawScore(canvas, rect);
  const back = print.back
    ? createTexture(print.back)
    : renderPage(context => drawBackCover(context, print));
  const pages = PAGE_INDICES.map(index => [
    `page${index}`,
    renderPage(context => drawPage(context, options, index)),
  ]);
  return {
    ...Object.fromEntries(pages),
    frontCover: createCover(
      createTexture(print.front),
      renderPage(drawBinding),
    ),
    backCover: createCover(
      back,
      renderPage(drawBinding, { crop: MIRRORED_CROP }),
    ),
    spine: print.isSample
      ? Skia.Shader.MakeColor(Skia.Color(SAMPLE_SPINE_COLOR))
      : createSpineTexture(print.front),
    foreEdge: renderPage(drawForeEdge, { longSidePx: FORE_EDGE_LONG_SIDE_PX }),
  };
}
