import { skiaExports } from '../support/skia.mjs';
import { drawMark, LOGO_MARKS, placeMark, TEXT_MARKS } from './marks.mjs';

const { AlphaType, ClipOp, ColorType, FilterMode, MipmapMode, Skia, TileMode } =
  skiaExports;

// Each layer draws on a `sheet`: the rects of getProofGeometry, a `canvas` in
// millimetres, its `pixelsPerMm`, a `random` source and, optionally, a `photo`.

const EDGES = ['top', 'right', 'bottom', 'left'];
const MIN_LUMA_DIFFERENCE = 0.25;

function getLuma([red, green, blue]) {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

function pickColor(random) {
  const getChannel = () => random.getNumber(0, 1);
  return Float32Array.of(getChannel(), getChannel(), getChannel(), 1);
}

function createPaint(color) {
  const paint = Skia.Paint();
  paint.setColor(color);
  return paint;
}

/** Picks a colour that is legible on what is already drawn at the centre of `rect`. */
function pickLegibleColor({ canvas, pixelsPerMm, random }, rect) {
  const [red, green, blue, alpha] = canvas.readPixels(
    Math.floor((rect.x + rect.width / 2) * pixelsPerMm),
    Math.floor((rect.y + rect.height / 2) * pixelsPerMm),
    {
      width: 1,
      height: 1,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    },
  );
  const backgroundLuma = (getLuma([red, green, blue]) + 255 - alpha) / 255;
  let color;
  do {
    color = pickColor(random);
  } while (Math.abs(getLuma(color) - backgroundLuma) < MIN_LUMA_DIFFERENCE);
  return color;
}

function drawRandomMark(sheet, marks, edge, overlapMm) {
  const mark = sheet.random.pickItem(marks);
  const rect = placeMark(sheet, mark, edge, overlapMm);
  drawMark(
    sheet.canvas,
    mark,
    rect,
    createPaint(pickLegibleColor(sheet, rect)),
  );
  return rect;
}

export function drawPaper({ canvas, random }) {
  canvas.drawColor(Skia.Color(random.pickItem(['white', 'transparent'])));
}

export function drawPlainColor({ canvas, random }) {
  canvas.drawColor(pickColor(random));
}

export function drawGradient({ canvas, random, bleedRect: { width, height } }) {
  const colors = [pickColor(random), pickColor(random), pickColor(random)];
  const start = Skia.Point(random.getNumber(0, width), 0);
  const end = Skia.Point(random.getNumber(0, width), height);
  const paint = Skia.Paint();
  paint.setShader(
    random.pickItem([
      Skia.Shader.MakeLinearGradient(start, end, colors, null, TileMode.Clamp),
      Skia.Shader.MakeRadialGradient(
        start,
        height,
        colors,
        null,
        TileMode.Clamp,
      ),
    ]),
  );
  canvas.drawPaint(paint);
}

/** Draws a bar across the full width, like a header or a footer. */
export function drawBar({ canvas, random, bleedRect: { width, height } }) {
  const barHeight = height * random.getNumber(0.25, 0.5);
  const y = (height - barHeight) * random.pickItem([0, 0.5, 1]);
  canvas.drawRect(
    { x: 0, y, width, height: barHeight },
    createPaint(pickColor(random)),
  );
}

export function drawPattern({ canvas, random, bleedRect: { width, height } }) {
  const pitchMm = Math.min(width, height) * random.getNumber(0.03, 0.1);
  const radiusMm = pitchMm * random.getNumber(0.12, 0.35);
  const phaseMm = -random.getNumber(0, pitchMm);
  const paint = createPaint(pickColor(random));
  for (let y = phaseMm; y < height + pitchMm; y += pitchMm) {
    for (let x = phaseMm; x < width + pitchMm; x += pitchMm) {
      canvas.drawCircle(x, y, radiusMm, paint);
    }
  }
}

/** Draws a random crop of the photo that covers the sheet. */
export function drawPhoto({
  canvas,
  random,
  photo,
  bleedRect: { width, height },
}) {
  const scale = Math.max(width / photo.width(), height / photo.height());
  canvas.save();
  canvas.translate(
    random.getNumber(width - photo.width() * scale, 0),
    random.getNumber(height - photo.height() * scale, 0),
  );
  canvas.scale(scale, scale);
  canvas.drawImageOptions(photo, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  canvas.restore();
}

/** Draws one to four discs, bars, wedges, rules and waves, each of which crosses the bleed line. */
export function drawBleedingShapes({
  canvas,
  random,
  bleedRect: { width, height },
}) {
  const shapeCount = random.pickItem([1, 2, 3, 4]);
  for (let index = 0; index < shapeCount; index++) {
    const x = random.getNumber(0, width);
    const y = random.getNumber(0, height);
    const size = Math.min(width, height) * random.getNumber(0.1, 0.4);
    const inset = size * random.getNumber(-0.5, 0.9);
    const getDiscPath = (centerX, centerY) =>
      `M${centerX - size} ${centerY}a${size} ${size} 0 1 0 ${
        2 * size
      } 0a${size} ${size} 0 1 0 ${-2 * size} 0z`;
    const svgPath = random.pickItem([
      getDiscPath(random.pickItem([inset, width - inset]), y),
      getDiscPath(x, random.pickItem([inset, height - inset])),
      `M0 ${y}H${width}v${size}H0z`,
      `M${x} 0h${size}V${y}h${-size}z`,
      `M${x} 0H${width}V${y}z`,
      `M0 ${y}L${x} ${height}h1L0 ${y - 1}z`,
      `M0 ${y}q${width / 4} ${-size} ${width / 2} 0T${width} ${y}V${height}H0z`,
    ]);
    canvas.drawPath(
      Skia.Path.MakeFromSVGString(svgPath),
      createPaint(pickColor(random)),
    );
  }
}

/** Draws a mark at each edge, on the safe line or up to 4 mm inside it. */
export function drawInsideMarks(sheet) {
  const { random } = sheet;
  for (const edge of EDGES) {
    const clearanceMm = random.pickItem([0, random.getNumber(0, 4)]);
    drawRandomMark(sheet, [...TEXT_MARKS, ...LOGO_MARKS], edge, -clearanceMm);
  }
}

/** Draws a mark 1 to 4 mm over the safe line, and returns the expected hint. */
export function drawMarginMark(sheet) {
  const { random } = sheet;
  const marks = random.pickItem([TEXT_MARKS, TEXT_MARKS, LOGO_MARKS]);
  const rect = drawRandomMark(
    sheet,
    marks,
    random.pickItem(EDGES),
    random.getNumber(1, 4),
  );
  return { kind: 'margin-content', rect };
}

/** Stops the following layers at the trim line, and returns the expected hint. */
export function clipToTrim({ canvas, trimRect, bleedRect }) {
  canvas.clipRect(trimRect, ClipOp.Intersect, true);
  return { kind: 'blank-bleed', rect: bleedRect };
}
