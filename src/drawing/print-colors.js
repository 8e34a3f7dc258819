import { Skia } from '@shopify/react-native-skia';

// The weights of red, green and blue in a colour's grey, as in PostScript.
const GRAY_WEIGHTS = [0.3, 0.59, 0.11];
const GRAY_ROWS = [GRAY_WEIGHTS, GRAY_WEIGHTS, GRAY_WEIGHTS];
const IDENTITY_ROWS = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

const getRows = isBlackOnly => (isBlackOnly ? GRAY_ROWS : IDENTITY_ROWS);

/** Returns the float3x3 uniform for which `rgb * printMatrix` is the printed colour. */
export function getPrintMatrix(isBlackOnly) {
  return getRows(isBlackOnly).flat();
}

/** Returns an SkPaint that draws an image in its printed colours. */
export function createPrintPaint(isBlackOnly) {
  const colorRows = getRows(isBlackOnly).flatMap(row => [...row, 0, 0]);
  const alphaRow = [0, 0, 0, 1, 0];
  const filter = Skia.ColorFilter.MakeMatrix([...colorRows, ...alphaRow]);
  const paint = Skia.Paint();
  paint.setColorFilter(filter);
  filter.dispose();
  return paint;
}
