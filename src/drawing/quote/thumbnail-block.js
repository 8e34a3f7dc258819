import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';
import { scaleToLongSide } from '../../domain/format/fit-size';
import { colors } from '../../theme';
import { createStrokePaint } from '../create-paint';
import { createDrawingBlock, fillRect } from '../document/blocks';
import { createPrintPaint } from '../print-colors';

const SHEET_LONG_SIDE = 84;
const CROP_MARK_GAP = 2;
// The margin around the sheet, which the crop marks reach across.
const MARGIN = 8;
const LINE_WIDTH = 0.5;

function drawDesign(canvas, sheetRect, { artwork, isBlackOnly }) {
  const { image, crop } = artwork;
  const sourceRect = {
    x: crop.x * image.width(),
    y: crop.y * image.height(),
    width: crop.width * image.width(),
    height: crop.height * image.height(),
  };
  const paint = createPrintPaint(isBlackOnly);
  // Ink is translucent, so the paper's tint shows through it.
  paint.setBlendMode(BlendMode.Multiply);
  canvas.drawImageRectOptions(
    image,
    sourceRect,
    sheetRect,
    FilterMode.Linear,
    MipmapMode.None,
    paint,
  );
  paint.dispose();
}

function drawCropMarks(canvas, { width, height }, paint) {
  for (const x of [0, width]) {
    for (const y of [0, height]) {
      const signX = x === 0 ? -1 : 1;
      const signY = y === 0 ? -1 : 1;
      canvas.drawLine(
        x + signX * CROP_MARK_GAP,
        y,
        x + signX * MARGIN,
        y,
        paint,
      );
      canvas.drawLine(
        x,
        y + signY * CROP_MARK_GAP,
        x,
        y + signY * MARGIN,
        paint,
      );
    }
  }
}

function drawLines(canvas, sheetRect, { trimSize, creaseLines }) {
  const scale = sheetRect.width / trimSize.widthMm;
  const paint = createStrokePaint(colors.border, LINE_WIDTH);
  canvas.drawRect(sheetRect, paint);
  for (const { x1, y1, x2, y2 } of creaseLines) {
    canvas.drawLine(x1 * scale, y1 * scale, x2 * scale, y2 * scale, paint);
  }
  paint.setColor(Skia.Color(colors.primary));
  drawCropMarks(canvas, sheetRect, paint);
  paint.dispose();
}

export function getThumbnailWidth(trimSize) {
  return scaleToLongSide(trimSize, SHEET_LONG_SIDE).width + 2 * MARGIN;
}

/**
 * The job's sheet between crop marks.
 *
 * @param {object} sheet `{ trimSize, tint, creaseLines, artwork, isBlackOnly }`,
 *   where `artwork` is `{ image, crop }`, or null for a blank sheet
 */
export function createThumbnailBlock(sheet) {
  const sheetRect = {
    x: 0,
    y: 0,
    ...scaleToLongSide(sheet.trimSize, SHEET_LONG_SIDE),
  };
  return createDrawingBlock({
    height: sheetRect.height + 2 * MARGIN,
    draw(canvas) {
      canvas.translate(MARGIN, MARGIN);
      fillRect(canvas, sheetRect, sheet.tint);
      if (sheet.artwork) {
        drawDesign(canvas, sheetRect, sheet);
      }
      drawLines(canvas, sheetRect, sheet);
    },
  });
}
