import { Skia } from '@shopify/react-native-skia';

/**
 * Returns the raster SkImage that `draw(canvas)` paints in millimetres on a sheet
 * of `trimSize`, with `longSidePx` pixels along its longer side.
 */
export function renderSheetImage({ widthMm, heightMm }, longSidePx, draw) {
  const pixelsPerMm = longSidePx / Math.max(widthMm, heightMm);
  const widthPx = Math.max(1, Math.round(widthMm * pixelsPerMm));
  const heightPx = Math.max(1, Math.round(heightMm * pixelsPerMm));
  const surface = Skia.Surface.Make(widthPx, heightPx);
  if (!surface) {
    throw new Error(`Could not allocate a ${widthPx}x${heightPx} px surface`);
  }
  const canvas = surface.getCanvas();
  canvas.scale(widthPx / widthMm, heightPx / heightMm);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}
