import { getContrast } from './contrast';

// Below WEAK_CONTRAST, so that the soft detail of a photo counts.
const DETAIL_CONTRAST = 10;
const MAX_SAMPLE_ROW_COUNT = 8;
const CELL_LENGTH_PX = 10;
const WINDOW_CELL_COUNT = 20;
// A few shapes that run off the edge cross a smaller share of a window's cells.
const MIN_TEXTURED_RATIO = 0.5;
const PADDING_PX = 20;

function hasDetail({ pixels, widthPx, trimDepth }, band, cellOffset) {
  const { origin, length, offsetStride, depthStride, borderDepth } = band;
  const start = Math.max(1, cellOffset);
  const end = Math.min(length - 1, cellOffset + CELL_LENGTH_PX);
  // The inner half of the bleed is excluded, because text that crosses the trim reaches it.
  const rowCount = Math.max(
    1,
    Math.min(MAX_SAMPLE_ROW_COUNT, trimDepth / 2 - 1),
  );
  for (let depth = borderDepth; depth < borderDepth + rowCount; depth += 2) {
    for (let offset = start; offset < end; offset++) {
      const index = origin + offset * offsetStride + depth * depthStride;
      if (getContrast(pixels, widthPx, index) >= DETAIL_CONTRAST) {
        return true;
      }
    }
  }
  return false;
}

/**
 * Generator. Returns a flag per offset of `band`, set where the outermost
 * artwork has so much detail that it is a photo or a pattern.
 */
export function* findTexture(raster, band) {
  const windowLength = Math.min(
    WINDOW_CELL_COUNT * CELL_LENGTH_PX,
    band.length,
  );
  const minCellCount = (MIN_TEXTURED_RATIO * windowLength) / CELL_LENGTH_PX;
  const textureFlags = new Uint8Array(band.length);
  const detailOffsets = [];
  for (let offset = 0; offset < band.length; offset += CELL_LENGTH_PX) {
    if (detailOffsets[0] <= offset - windowLength) {
      detailOffsets.shift();
    }
    if (hasDetail(raster, band, offset)) {
      detailOffsets.push(offset);
    }
    if (detailOffsets.length >= minCellCount) {
      textureFlags.fill(
        1,
        Math.max(0, detailOffsets[0] - PADDING_PX),
        detailOffsets.at(-1) + CELL_LENGTH_PX + PADDING_PX,
      );
    }
    yield;
  }
  return textureFlags;
}
