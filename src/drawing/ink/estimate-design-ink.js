import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';
import {
  estimateBlackCoverage,
  estimateInkCoverage,
} from '../../domain/ink/estimate-ink-coverage';
import { analyzeStoredImage } from '../decode-stored-image';
import { createPrintPaint } from '../print-colors';
import { createSurface } from '../raster-surface';

const SAMPLES_PER_SIDE = 128;
// Rotated by one step over its length, the grid gives each sample its own row
// and column, so that it cannot align with rules, stripes or lines of text.
const GRID_ANGLE_DEGREES = (Math.atan(1 / SAMPLES_PER_SIDE) * 180) / Math.PI;

/**
 * Returns RGBA point samples of the `crop` of `image`. Pixels are not averaged,
 * because ink is not linear in RGB: black text on white needs more black ink than
 * the grey that it averages to.
 */
function samplePixels(image, crop, isBlackOnly) {
  const surface = createSurface(SAMPLES_PER_SIDE, SAMPLES_PER_SIDE);
  const canvas = surface.getCanvas();
  const paint = createPrintPaint(isBlackOnly);
  paint.setAntiAlias(false);
  canvas.clear(Skia.Color('transparent'));
  canvas.rotate(GRID_ANGLE_DEGREES, SAMPLES_PER_SIDE / 2, SAMPLES_PER_SIDE / 2);
  canvas.scale(
    SAMPLES_PER_SIDE / (crop.width * image.width()),
    SAMPLES_PER_SIDE / (crop.height * image.height()),
  );
  canvas.drawImageOptions(
    image,
    -crop.x * image.width(),
    -crop.y * image.height(),
    FilterMode.Nearest,
    MipmapMode.None,
    paint,
  );
  const rgbaPixels = canvas.readPixels(0, 0, {
    width: SAMPLES_PER_SIDE,
    height: SAMPLES_PER_SIDE,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  paint.dispose();
  surface.dispose();
  return rgbaPixels;
}

/**
 * Resolves to the ink estimate of the stored image at `uri` within `crop` (see
 * getTrimCrop), or to null if the image cannot be read.
 */
export function estimateDesignInk(imageService, uri, crop, isBlackOnly) {
  const estimateCoverage = isBlackOnly
    ? estimateBlackCoverage
    : estimateInkCoverage;
  return analyzeStoredImage(imageService, uri, image =>
    estimateCoverage(samplePixels(image, crop, isBlackOnly)),
  );
}
