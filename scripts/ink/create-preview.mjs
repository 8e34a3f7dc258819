import { decodeImageFile } from '../support/image-files.mjs';
import { importAppModules } from '../support/import-app-modules.mjs';
import { skiaExports } from '../support/skia.mjs';

const { AlphaType, ColorType, FilterMode, ImageFormat, MipmapMode, Skia } =
  skiaExports;
const { fitPixelSize, JPEG_QUALITY, PREVIEW_SIDE_PX, renderImage } =
  await importAppModules([
    'src/domain/preflight/image-file.js',
    'src/drawing/raster-surface.js',
    'src/services/image-service.js',
    'src/storage/design-files.js',
  ]);

/** Draws `image` at `size` over `backgroundColor`, and disposes of `image`. */
function redrawImage(image, size, backgroundColor) {
  const snapshot = renderImage(size, canvas => {
    canvas.clear(Skia.Color(backgroundColor));
    canvas.scale(size.widthPx / image.width(), size.heightPx / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  });
  image.dispose();
  return snapshot;
}

function decodeRgbPixels(bytes, size) {
  const image = redrawImage(
    Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)),
    size,
    'white',
  );
  const rgbaPixels = image.readPixels(0, 0, {
    width: size.widthPx,
    height: size.heightPx,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  return rgbaPixels.filter((_, index) => index % 4 !== 3);
}

/**
 * Makes the preview that the app would store for the file at `imagePath`. Returns
 * its `size`, its encoded `bytes` and its `rgbPixels` over white.
 */
export function createPreview(imagePath) {
  const original = decodeImageFile(imagePath);
  const size = fitPixelSize(
    { widthPx: original.width(), heightPx: original.height() },
    PREVIEW_SIDE_PX,
  );
  const preview = redrawImage(original, size, 'transparent');
  const format = /\.png$/i.test(imagePath) ? ImageFormat.PNG : ImageFormat.JPEG;
  const bytes = preview.encodeToBytes(format, JPEG_QUALITY);
  preview.dispose();
  return { size, bytes, rgbPixels: decodeRgbPixels(bytes, size) };
}
