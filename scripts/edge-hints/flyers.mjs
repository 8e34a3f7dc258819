import { importAppModules } from '../support/import-app-modules.mjs';
import { skiaExports } from '../support/skia.mjs';
import { createRandom } from '../support/random.mjs';

const { ImageFormat, Skia } = skiaExports;
const {
  DEFAULT_SETTINGS,
  fitPixelSize,
  getBleedSize,
  getPixelSize,
  getProofGeometry,
  PREVIEW_SIDE_PX,
} = await importAppModules([
  'src/domain/preflight/check-fit.js',
  'src/domain/preflight/image-file.js',
  'src/domain/preflight/proof-geometry.js',
  'src/domain/settings.js',
  'src/storage/design-files.js',
]);

const TRIM_SIZES = {
  'Business card': { widthMm: 85, heightMm: 55 },
  A6: { widthMm: 105, heightMm: 148 },
  DL: { widthMm: 210, heightMm: 99 },
  A5: { widthMm: 148, heightMm: 210 },
  A4: { widthMm: 210, heightMm: 297 },
  A3: { widthMm: 420, heightMm: 297 },
  A2: { widthMm: 420, heightMm: 594 },
  A0: { widthMm: 841, heightMm: 1189 },
};

/**
 * Draws `layers` into the preview that the app would store of a 300 DPI export.
 * The size is random unless `sizeName` is given, and half the flyers are JPEGs.
 * Returns `{ bytes, format, inputs, sizeName, expectedHint }`.
 */
export function generateFlyer({ seed, layers, photo, ...options }) {
  const random = createRandom(seed);
  const sizeName = options.sizeName ?? random.pickItem(Object.keys(TRIM_SIZES));
  const jpegQuality = random.pickItem([null, null, null, 60, 75, 92]);
  const trimSize = TRIM_SIZES[sizeName];
  const settings = DEFAULT_SETTINGS;
  const design = getPixelSize(getBleedSize(trimSize, settings.bleedMm), 300);
  const inputs = { design, trimSize, settings };
  const geometry = getProofGeometry(inputs);
  const { widthPx, heightPx } = fitPixelSize(design, PREVIEW_SIDE_PX);
  const pixelsPerMm = widthPx / geometry.bleedRect.width;

  const surface = Skia.Surface.Make(widthPx, heightPx);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(jpegQuality ? 'white' : 'transparent'));
  canvas.scale(pixelsPerMm, heightPx / geometry.bleedRect.height);
  const sheet = { ...geometry, canvas, pixelsPerMm, random, photo };
  const expectedHint = layers.map(drawLayer => drawLayer(sheet)).find(Boolean);
  const image = surface.makeImageSnapshot();
  const format = jpegQuality ? 'JPEG' : 'PNG';
  const bytes = image.encodeToBytes(ImageFormat[format], jpegQuality);
  image.dispose();
  surface.dispose();
  return { bytes, format, inputs, sizeName, expectedHint };
}
