import { Skia } from '@shopify/react-native-skia';
import { isBoundStyle } from '../../domain/folding/fold-styles';
import { getPrintMatrix } from '../print-colors';
import { createBookTextures } from './book-textures';
import { createSheetTextures } from './sheet-textures';

// The peak share of white in a reflection. A laminate covers the coating.
const GLOSS_BY_COATING = { uncoated: 0, matte: 0.03, silk: 0.08, gloss: 0.17 };
const GLOSS_BY_FINISH_KIND = { 'laminate-matte': 0.03, 'laminate-gloss': 0.22 };

/**
 * Returns drawPiece's `{ textures, printMatrix, tint, edgeColor, gloss }`.
 *
 * @param {object} options.piece `{ foldStyle, trimSize, paper }`
 * @param {object} options.print `{ front, back, isSample, isTwoSided, isBlackOnly,
 *   laminateKind }`, where a side is `{ image, crop }` and only `back` can be null
 * @param {object} options.fontSet from loadFonts
 */
export function createMaterial(options) {
  const { foldStyle, paper } = options.piece;
  return {
    textures: isBoundStyle(foldStyle)
      ? createBookTextures(options)
      : createSheetTextures(options),
    printMatrix: getPrintMatrix(options.print.isBlackOnly),
    tint: Array.from(Skia.Color(paper.tint)).slice(0, 3),
    edgeColor: paper.tint,
    gloss:
      GLOSS_BY_FINISH_KIND[options.print.laminateKind] ??
      GLOSS_BY_COATING[paper.coating],
  };
}

/** Frees the textures, whose pixels the garbage collector does not count. */
export function disposeMaterial({ textures }) {
  'worklet';
  Object.values(textures).forEach(texture => texture.dispose());
}
