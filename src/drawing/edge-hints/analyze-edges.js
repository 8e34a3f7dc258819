import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';
import { CHANNEL_COUNT } from '../../domain/edge-hints/contrast';
import { findEdgeHints } from '../../domain/edge-hints/find-edge-hints';
import { getRasterLayout } from '../../domain/edge-hints/raster-layout';
import { createSurface } from '../raster-surface';

const ROWS_PER_STEP = 16;

/** Draws the bleed box from `firstRow` down, on white because transparency is bare paper. */
function drawRows(canvas, image, { widthPx, heightPx, imageSize }, firstRow) {
  canvas.clear(Skia.Color('white'));
  canvas.save();
  canvas.translate(
    Math.round((widthPx - imageSize.widthPx) / 2),
    Math.round((heightPx - imageSize.heightPx) / 2) - firstRow,
  );
  canvas.scale(
    imageSize.widthPx / image.width(),
    imageSize.heightPx / image.height(),
  );
  // The native drawImageRectOptions has a strict source rect, which disables mipmaps.
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  canvas.restore();
}

/** Generator. Returns the RGBA pixels of `image` placed in a raster `layout`. */
function* readRasterPixels(image, layout) {
  const { widthPx, heightPx } = layout;
  const surface = createSurface(widthPx, ROWS_PER_STEP);
  try {
    const canvas = surface.getCanvas();
    const pixels = new Uint8Array(widthPx * heightPx * CHANNEL_COUNT);
    for (let row = 0; row < heightPx; row += ROWS_PER_STEP) {
      drawRows(canvas, image, layout, row);
      const rowPixels = canvas.readPixels(0, 0, {
        width: widthPx,
        height: Math.min(ROWS_PER_STEP, heightPx - row),
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Premul,
      });
      pixels.set(rowPixels, row * widthPx * CHANNEL_COUNT);
      yield;
    }
    return pixels;
  } finally {
    surface.dispose();
  }
}

/**
 * Generator that yields between short steps. `image` is the design's decoded
 * preview and `inputs` is `{ design, trimSize, settings }`. Returns the result
 * of findEdgeHints, or `{ reason }` if the design cannot be analysed.
 */
export function* analyzeEdges(image, inputs) {
  const layout = getRasterLayout(inputs, {
    widthPx: image.width(),
    heightPx: image.height(),
  });
  if (layout.reason) {
    return { reason: layout.reason };
  }
  const pixels = yield* readRasterPixels(image, layout);
  return yield* findEdgeHints({ ...layout, pixels });
}
