import { ImageFormat, Skia } from '@shopify/react-native-skia';

/** Encodes an image that `draw(canvas)` paints over `color`. `format` is 'PNG' or 'JPEG'. */
export function createImageBytes({
  widthPx,
  heightPx,
  color = 'teal',
  format = 'PNG',
  draw,
}) {
  const surface = Skia.Surface.Make(widthPx, heightPx);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(color));
  draw?.(canvas);
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(ImageFormat[format], 90);
  image.dispose();
  surface.dispose();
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
