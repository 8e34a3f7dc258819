import { Skia } from '@shopify/react-native-skia';

/** Returns a raster SkSurface, which the caller disposes of. */
export function createSurface(widthPx, heightPx) {
  const surface = Skia.Surface.Make(widthPx, heightPx);
  if (!surface) {
    throw new Error(`Cannot allocate a ${widthPx} x ${heightPx} px surface`);
  }
  return surface;
}

/** Returns the raster SkImage that `draw(canvas)` paints. */
export function renderImage({ widthPx, heightPx }, draw) {
  const surface = createSurface(widthPx, heightPx);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
