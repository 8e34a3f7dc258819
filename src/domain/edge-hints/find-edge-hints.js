import { findRuns, getBandRect, getBands } from './bands';
import { findBlankBleed, getArtworkDepth } from './blank-bleed';
import { createContourTracer } from './contours';
import { findTexture } from './texture';

const SAFE_TOLERANCE_PX = 2;
const MIN_CONTOUR_PIXEL_COUNT = 12;
const MAX_GAP_PX = 60;
const PADDING_PX = 6;

function* findMarginContent(raster, band, tracer, contentFlags) {
  const { origin, length, offsetStride, depthStride, textureFlags } = band;
  const endDepth = Math.round(raster.safeDepth - SAFE_TOLERANCE_PX);
  const startDepth = Math.max(
    band.borderDepth + 1,
    Math.min(Math.floor(raster.trimDepth), endDepth - 1),
  );
  const flags = new Uint8Array(length);
  for (let depth = startDepth; depth < endDepth; depth++) {
    for (let offset = depth; offset < length - depth; offset++) {
      const index = origin + offset * offsetStride + depth * depthStride;
      if (textureFlags[offset] === 1) {
        continue;
      }
      if (tracer.isNewContour(index)) {
        const indices = yield* tracer.traceContour(index);
        if (indices.length >= MIN_CONTOUR_PIXEL_COUNT) {
          indices.forEach(contourIndex => {
            contentFlags[contourIndex] = 1;
          });
        }
      }
      flags[offset] ||= contentFlags[index];
    }
    yield;
  }
  return findRuns(flags, MAX_GAP_PX);
}

/**
 * Generator that yields between short steps. `raster` is a raster layout plus
 * its opaque RGBA `pixels`. Returns `{ hints, uncertainEdges }`. A hint is
 * `{ kind, edge, rect }`: `kind` is 'margin-content' or 'blank-bleed', `edge` is
 * 'top', 'right', 'bottom' or 'left', and `rect` is in the proof's millimetres.
 */
export function* findEdgeHints(raster) {
  const hints = [];
  const bands = [];
  const addHint = (kind, edge, area) =>
    hints.push({ kind, edge, rect: getBandRect(raster, edge, area) });
  for (const band of getBands(raster)) {
    const runs = yield* findBlankBleed(raster, band);
    runs.forEach(run =>
      addHint('blank-bleed', band.edge, {
        ...run,
        outerDepth: 0,
        innerDepth: raster.trimDepth,
      }),
    );
    const borderDepth = runs.length > 0 ? getArtworkDepth(raster) + 1 : 1;
    const textureFlags = yield* findTexture(raster, { ...band, borderDepth });
    bands.push({ ...band, borderDepth, textureFlags });
  }
  const tracer = createContourTracer(raster, bands);
  const contentFlags = new Uint8Array(raster.widthPx * raster.heightPx);
  for (const band of bands) {
    const runs = yield* findMarginContent(raster, band, tracer, contentFlags);
    runs.forEach(({ start, end }) =>
      addHint('margin-content', band.edge, {
        start: start - PADDING_PX,
        end: end + PADDING_PX,
        outerDepth: raster.trimDepth - PADDING_PX,
        innerDepth: raster.safeDepth + PADDING_PX,
      }),
    );
  }
  const uncertainEdges = bands
    .filter(band => band.textureFlags.includes(1))
    .map(band => band.edge);
  return { hints, uncertainEdges };
}
