/**
 * A band addresses the raster from one edge of the sheet, so that one algorithm
 * serves all four. `offset` runs along the edge from its left or top end and
 * `depth` runs inwards: the pixel index is
 * `origin + offset * offsetStride + depth * depthStride`.
 */
export function getBands({ widthPx, heightPx }) {
  const horizontal = { length: widthPx, offsetStride: 1 };
  const vertical = { length: heightPx, offsetStride: widthPx };
  const lastRowOrigin = (heightPx - 1) * widthPx;
  return [
    { edge: 'top', ...horizontal, origin: 0, depthStride: widthPx },
    { edge: 'right', ...vertical, origin: widthPx - 1, depthStride: -1 },
    {
      edge: 'bottom',
      ...horizontal,
      origin: lastRowOrigin,
      depthStride: -widthPx,
    },
    { edge: 'left', ...vertical, origin: 0, depthStride: 1 },
  ];
}

/**
 * Returns the `{ start, end }` offsets (end exclusive) of the runs of non-zero
 * `values`, joining runs that are at most `maxGap` apart.
 */
export function findRuns(values, maxGap) {
  const runs = [];
  let run = null;
  for (let offset = 0; offset < values.length; offset++) {
    if (values[offset] === 0) {
      continue;
    }
    if (run === null || offset - run.end > maxGap) {
      run = { start: offset, end: offset };
      runs.push(run);
    }
    run.end = offset + 1;
  }
  return runs;
}

/** Converts offsets and depths on `edge` to a rect in the proof's millimetres. */
export function getBandRect(
  layout,
  edge,
  { start, end, outerDepth, innerDepth },
) {
  const { pixelsPerMm, bleedRect } = layout;
  const isHorizontal = edge === 'top' || edge === 'bottom';
  const [lengthMm, breadthMm] = isHorizontal
    ? [bleedRect.width, bleedRect.height]
    : [bleedRect.height, bleedRect.width];
  const startMm = Math.max(0, start / pixelsPerMm);
  const spanMm = Math.min(lengthMm, end / pixelsPerMm) - startMm;
  const outerMm = Math.max(0, outerDepth / pixelsPerMm);
  const innerMm = innerDepth / pixelsPerMm;
  const positionMm =
    edge === 'top' || edge === 'left' ? outerMm : breadthMm - innerMm;
  return isHorizontal
    ? { x: startMm, y: positionMm, width: spanMm, height: innerMm - outerMm }
    : { x: positionMm, y: startMm, width: innerMm - outerMm, height: spanMm };
}
