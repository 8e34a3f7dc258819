import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { FULL_CROP } from '../../domain/preflight/proof-geometry';
import { renderSheetImage } from '../artwork/render-sheet-image';
import { createParagraphFactory } from '../document/paragraph-factory';

/**
 * Returns the crop of `artwork` (`{ image, crop }`) as an SkShader over the unit
 * square, with x across the creases. Transparent pixels are bare paper.
 */
export function createTexture({ image, crop }, { isHorizontal } = {}) {
  const xRow = [1 / (crop.width * image.width()), 0, -crop.x / crop.width];
  const yRow = [0, 1 / (crop.height * image.height()), -crop.y / crop.height];
  const rows = isHorizontal ? [yRow, xRow] : [xRow, yRow];
  return image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.Linear,
    Skia.Matrix([...rows.flat(), 0, 0, 1]),
  );
}

/**
 * Returns the texture that `draw({ canvas, rect, createParagraph })` paints,
 * where `rect` is the whole of `size` in millimetres.
 */
export function renderTexture(options, draw) {
  const { size, longSidePx, fontSet, crop = FULL_CROP } = options;
  const { createParagraph, disposeParagraphs } =
    createParagraphFactory(fontSet);
  const rect = { x: 0, y: 0, width: size.widthMm, height: size.heightMm };
  const image = renderSheetImage(size, longSidePx, canvas => {
    canvas.clear(Skia.Color('transparent'));
    draw({ canvas, rect, createParagraph });
  });
  disposeParagraphs();
  const texture = createTexture({ image, crop }, options);
  // The texture now holds the only reference to the pixels.
  image.dispose();
  return texture;
}
