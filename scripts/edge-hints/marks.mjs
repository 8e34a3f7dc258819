import { readFileSync } from 'node:fs';
import { skiaExports } from '../support/skia.mjs';

const { AlphaType, ColorType, Skia } = skiaExports;

// A mark is a line of text or a logo: `{ draw(canvas, paint), bounds }`, where
// `bounds` encloses its ink when it is drawn at MARK_SIZE.
const MARK_SIZE = 400;
const LOGO_PATH_SIZE = 100;
const FONT_NAMES = ['Arimo-Regular', 'Arimo-Bold'];
const TEXTS = [
  'Summer sale',
  'OPEN DAY',
  'www.example.org',
  '020 7946 0321',
  'Free entry, all ages',
  'Jazz & supper',
  '£12',
  'Terms apply',
];
const LOGO_PATHS = [
  'M0 50a50 50 0 1 0 100 0a50 50 0 1 0-100 0z',
  'M0 50a50 50 0 1 0 100 0a50 50 0 1 0-100 0zM14 50a36 36 0 1 1 72 0a36 36 0 1 1-72 0z',
  'M0 0h100v100H0zM25 25v50h50V25z',
  'M50 0L100 90H0z',
  'M50 0L62 36H100L69 58L81 95L50 72L19 95L31 58L0 36H38z',
  'M0 60h24v40H0zM38 30h24v70H38zM76 0h24v100H76z',
];

function measureInkBounds(draw) {
  const [width, height] = [12 * MARK_SIZE, 2 * MARK_SIZE];
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  draw(canvas, Skia.Paint());
  const pixels = canvas.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  surface.dispose();
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[(y * width + x) * 4 + 3] > 127) {
        left = Math.min(left, x);
        top = Math.min(top, y);
        right = Math.max(right, x + 1);
        bottom = Math.max(bottom, y + 1);
      }
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function createTextMarks(fontName) {
  const bytes = readFileSync(
    new URL(`../../fonts/${fontName}.ttf`, import.meta.url),
  );
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    Skia.Data.fromBytes(new Uint8Array(bytes)),
  );
  const font = Skia.Font(typeface, MARK_SIZE);
  font.setSubpixel(true);
  return TEXTS.map(text => {
    const draw = (canvas, paint) =>
      canvas.drawText(text, MARK_SIZE, MARK_SIZE, paint, font);
    return { draw, bounds: measureInkBounds(draw) };
  });
}

function createLogoMark(svgPath) {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  function draw(canvas, paint) {
    canvas.scale(MARK_SIZE / LOGO_PATH_SIZE, MARK_SIZE / LOGO_PATH_SIZE);
    canvas.drawPath(path, paint);
  }
  return { draw, bounds: measureInkBounds(draw) };
}

export const TEXT_MARKS = FONT_NAMES.flatMap(createTextMarks);
export const LOGO_MARKS = LOGO_PATHS.map(createLogoMark);

/**
 * Returns a random rect for `mark` that crosses the safe line on `edge` by
 * `overlapMm`, or clears it if that is negative, and clears the other three.
 */
export function placeMark({ random, safeRect }, mark, edge, overlapMm) {
  const { bounds } = mark;
  const shortSideMm = Math.min(safeRect.width, safeRect.height);
  // Type sizes are 6 to 24 pt up to A5, and grow with larger sheets.
  const sizeMm = random.getNumber(2.1, 8.5) * Math.max(1, shortSideMm / 148);
  const scale = Math.min(
    sizeMm / MARK_SIZE,
    (0.7 * shortSideMm) / bounds.width,
  );
  const width = bounds.width * scale;
  const height = bounds.height * scale;
  const maxX = safeRect.x + safeRect.width - width;
  const maxY = safeRect.y + safeRect.height - height;
  const positionsByEdge = {
    top: { y: safeRect.y - overlapMm },
    right: { x: maxX + overlapMm },
    bottom: { y: maxY + overlapMm },
    left: { x: safeRect.x - overlapMm },
  };
  return {
    x: random.getNumber(safeRect.x, maxX),
    y: random.getNumber(safeRect.y, maxY),
    width,
    height,
    ...positionsByEdge[edge],
  };
}

export function drawMark(canvas, { draw, bounds }, rect, paint) {
  canvas.save();
  canvas.translate(rect.x, rect.y);
  canvas.scale(rect.width / bounds.width, rect.height / bounds.height);
  canvas.translate(-bounds.x, -bounds.y);
  draw(canvas, paint);
  canvas.restore();
}
