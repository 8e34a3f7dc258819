import { findEdgeHints } from '../src/domain/edge-hints/find-edge-hints';
import { getRasterLayout } from '../src/domain/edge-hints/raster-layout';

export const BLACK = [0, 0, 0];
export const TEAL = [0, 128, 128];

/**
 * The inputs of a 94 × 54 mm card. By default its bleed box is 100 × 60 mm, with
 * the trim line 3 mm and the safe line 6 mm from each side.
 */
export function buildCardInputs({
  bleedMm = 3,
  safeMm = 3,
  pixelsPerMm = 5,
} = {}) {
  return {
    design: {
      widthPx: (94 + 2 * bleedMm) * pixelsPerMm,
      heightPx: (54 + 2 * bleedMm) * pixelsPerMm,
    },
    trimSize: { widthMm: 94, heightMm: 54 },
    settings: { bleedMm, safeMm },
  };
}

/**
 * Paints `rects` on a white raster. A rect is in millimetres, and its `color` is
 * `[red, green, blue]` or a function of the pixel's column and row.
 */
export function buildRaster(rects, inputs = buildCardInputs()) {
  const layout = getRasterLayout(inputs, inputs.design);
  const pixels = new Uint8Array(layout.widthPx * layout.heightPx * 4).fill(255);
  const convertToPixels = lengthMm => Math.round(lengthMm * layout.pixelsPerMm);
  for (const { x, y, width, height, color = BLACK } of rects) {
    const [left, top, right, bottom] = [x, y, x + width, y + height].map(
      convertToPixels,
    );
    const getColor = typeof color === 'function' ? color : () => color;
    for (let row = top; row < bottom; row++) {
      for (let column = left; column < right; column++) {
        pixels.set(getColor(column, row), (row * layout.widthPx + column) * 4);
      }
    }
  }
  return { ...layout, pixels };
}

/** A deterministic grain, like a detailed photo. */
export function getGrainColor(column, row) {
  const level = (column * column * 31 + row * row * 17 + column * row) % 200;
  return [level, level, level];
}

/** Runs the generator `steps` to its end, and returns its value. */
export function runSteps(steps) {
  let step;
  do {
    step = steps.next();
  } while (!step.done);
  return step.value;
}

export function analyzeRects(rects, inputs) {
  return runSteps(findEdgeHints(buildRaster(rects, inputs)));
}

/** Returns a string such as 'blank-bleed top' for each hint of `result`. */
export function listHints(result) {
  return result.hints.map(({ kind, edge }) => `${kind} ${edge}`);
}
