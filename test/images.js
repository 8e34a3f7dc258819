import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { renderImage } from '../src/drawing/raster-surface';

/** Encodes an image that `draw(canvas)` paints over `color`. `format` is 'PNG' or 'JPEG'. */
export function createImageBytes({
  widthPx,
  heightPx,
  color = 'teal',
  format = 'PNG',
  draw,
}) {
  const image = renderImage({ widthPx, heightPx }, canvas => {
    canvas.clear(Skia.Color(color));
    draw?.(canvas);
  });
  const bytes = image.encodeToBytes(ImageFormat[format], 90);
  image.dispose();
  return bytes;
}

/** Returns the SkImage of encoded `bytes`, and throws if they are not an image. */
export function decodeImageBytes(bytes) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) {
    throw new Error(`bytes of length ${bytes.length} are not an image`);
  }
  return image;
}
