import { getContrast, STRONG_CONTRAST, WEAK_CONTRAST } from './contrast';

const UNVISITED = 0;
const VISITED = 1;
const BACKGROUND = 2;
const PIXELS_PER_STEP = 256;

export function createContourTracer({ pixels, widthPx, heightPx }, bands) {
  const [top, right, bottom, left] = bands.map(band => band.borderDepth);
  const states = new Uint8Array(widthPx * heightPx);
  const neighborStrides = [-1, 1, -widthPx, widthPx];

  function isOnBorder(index) {
    const x = index % widthPx;
    const y = (index - x) / widthPx;
    return (
      x <= left ||
      y <= top ||
      x >= widthPx - 1 - right ||
      y >= heightPx - 1 - bottom
    );
  }

  function isNewContour(index) {
    return (
      states[index] === UNVISITED &&
      getContrast(pixels, widthPx, index) >= STRONG_CONTRAST
    );
  }

  function* traceContour(seedIndex) {
    const indices = [seedIndex];
    const strongIndices = [seedIndex];
    let isBackground = false;
    states[seedIndex] = VISITED;
    for (let head = 0; head < indices.length && !isBackground; head++) {
      isBackground = isOnBorder(indices[head]);
      for (let side = 0; side < 4 && !isBackground; side++) {
        const index = indices[head] + neighborStrides[side];
        isBackground = states[index] === BACKGROUND;
        if (states[index] === UNVISITED) {
          states[index] = VISITED;
          const contrast = getContrast(pixels, widthPx, index);
          if (contrast >= WEAK_CONTRAST) {
            indices.push(index);
          }
          if (contrast >= STRONG_CONTRAST) {
            strongIndices.push(index);
          }
        }
      }
      if (head % PIXELS_PER_STEP === 0) {
        yield;
      }
    }
    if (isBackground) {
      indices.forEach(index => {
        states[index] = BACKGROUND;
      });
    }
    return isBackground ? [] : strongIndices;
  }

  return { isNewContour, traceContour };
}
