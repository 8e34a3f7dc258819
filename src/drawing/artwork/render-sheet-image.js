import { renderImage } from '../raster-surface';

/**
 * Returns the raster SkImage that `draw(canvas)` paints in millimetres on a sheet
 * of `trimSize`, with `longSidePx` pixels along its longer side.
 */
export function renderSheetImage({ widthMm, heightMm }, longSidePx, draw) {
  const pixelsPerMm = longSidePx / Math.max(widthMm, heightMm);
  const widthPx = Math.max(1, Math.round(widthMm * pixelsPerMm));
  const heightPx = Math.max(1, Math.round(heightMm * pixelsPerMm));
  return renderImage({ widthPx, heightPx }, canvas => {
    canvas.scale(widthPx / widthMm, heightPx / heightMm);
    draw(canvas);
  });
}
