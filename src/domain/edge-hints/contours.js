import { getContrast, STRONG_CONTRAST, WEAK_CONTRAST } from './contrast';

// A contour is a 4-connected set of pixels that have at least WEAK_CONTRAST.

const UNVISITED = 0;
const VISITED = 1;
// The contour reaches the artwork's border, so it is meant to be cut.
const BACKGROUND = 2;
// The contour is sharp and self-contained, like a letter or a logo.
export const CONTENT = 3;
// The contour is self-contained but soft or tiny, like a detail of a photo.
export const INDISTINCT = 4;

const MIN_STRONG_PIXEL_COUNT = 16;
const MIN_STRONG_RATIO = 0.5;
// Bounds the work on an inset photo, whose contours all connect.
const MAX_PIXEL_COUNT = 40000;
const PIXELS_PER_STEP = 128;

function isOnBorder({ widthPx, heightPx, borderDepths }, index) {
  const x = index % widthPx;
  const y = (index - x) / widthPx;
  return (
    x <= borderDepths.left ||
    y <= borderDepths.top ||
    x >= widthPx - 1 - borderDepths.right ||
    y >= heightPx - 1 - borderDepths.bottom
  );
}

/** Generator. Extends `queue` breadth first, and stops once the label is known. */
function* traceContour(contourMap, queue) {
  const { pixels, widthPx, labels } = contourMap;
  const neighborStrides = [-1, 1, -widthPx, widthPx];
  let strongPixelCount = 0;
  for (let head = 0; head < queue.length && head < MAX_PIXEL_COUNT; head++) {
    if (isOnBorder(contourMap, queue[head])) {
      return { label: BACKGROUND };
    }
    for (let side = 0; side < neighborStrides.length; side++) {
      const index = queue[head] + neighborStrides[side];
      if (labels[index] === UNVISITED) {
        labels[index] = VISITED;
        const contrast = getContrast(pixels, widthPx, index);
        strongPixelCount += contrast >= STRONG_CONTRAST ? 1 : 0;
        if (contrast >= WEAK_CONTRAST) {
          queue.push(index);
        }
      } else if (labels[index] !== VISITED) {
        return { label: labels[index] };
      }
    }
    if (head % PIXELS_PER_STEP === 0) {
      yield;
    }
  }
  const isSharp =
    strongPixelCount >=
    Math.max(MIN_STRONG_PIXEL_COUNT, MIN_STRONG_RATIO * queue.length);
  return isSharp ? { label: CONTENT, strongPixelCount } : { label: INDISTINCT };
}

/** Creates the record of which contours of `raster` have been classified. */
export function createContourMap({ pixels, widthPx, heightPx }, bands) {
  return {
    pixels,
    widthPx,
    heightPx,
    labels: new Uint8Array(widthPx * heightPx),
    borderDepths: Object.fromEntries(
      bands.map(band => [band.edge, band.borderDepth]),
    ),
  };
}

/**
 * Generator. Returns the `{ label }` of the contour through `seedIndex`, with its
 * `strongPixelCount` the first time that a CONTENT contour is reached.
 */
export function* classifyContour(contourMap, seedIndex) {
  const { labels } = contourMap;
  if (labels[seedIndex] !== UNVISITED) {
    return { label: labels[seedIndex] };
  }
  labels[seedIndex] = VISITED;
  const queue = [seedIndex];
  const contour = yield* traceContour(contourMap, queue);
  for (let head = 0; head < queue.length; head++) {
    labels[queue[head]] = contour.label;
  }
  return contour;
}
