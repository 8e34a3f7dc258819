import { findRuns, getBandRect, getBands } from './bands';
import { findBlankBleed, getArtworkDepth } from './blank-bleed';
import { createContourMap } from './contours';
import { findMarginContent } from './margin-content';
import { findTexture } from './texture';

// Joins the words of a line, or the lines of a paragraph, into one hint.
const MAX_GAP_PX = 60;
const CONTENT_PADDING_PX = 6;

/**
 * Generator. Returns `band` with its `blankFlags`, its `textureFlags` and the
 * `borderDepth` at which the artwork starts.
 */
function* inspectBleed(raster, band) {
  const blankFlags = yield* findBlankBleed(raster, band);
  const borderDepth = blankFlags.includes(1) ? getArtworkDepth(raster) + 1 : 1;
  const textureFlags = yield* findTexture(raster, { ...band, borderDepth });
  return { ...band, blankFlags, borderDepth, textureFlags };
}

function getBlankBleedHints(raster, { edge, blankFlags }) {
  return findRuns(blankFlags, MAX_GAP_PX).map(run => ({
    kind: 'blank-bleed',
    edge,
    rect: getBandRect(raster, edge, {
      ...run,
      outerDepth: 0,
      innerDepth: raster.trimDepth,
    }),
  }));
}

function getContentHints(raster, edge, contentFlags) {
  return findRuns(contentFlags, MAX_GAP_PX).map(({ start, end }) => ({
    kind: 'margin-content',
    edge,
    rect: getBandRect(raster, edge, {
      start: start - CONTENT_PADDING_PX,
      end: end + CONTENT_PADDING_PX,
      outerDepth: raster.trimDepth - CONTENT_PADDING_PX,
      innerDepth: raster.safeDepth + CONTENT_PADDING_PX,
    }),
  }));
}

/**
 * Generator that yields between short steps. `raster` is a raster layout plus
 * its opaque RGBA `pixels`. Returns `{ hints, uncertainEdges }`. A hint is
 * `{ kind, edge, rect }`: `kind` is 'margin-content' or 'blank-bleed', `edge` is
 * 'top', 'right', 'bottom' or 'left', and `rect` is in the proof's millimetres.
 */
export function* findEdgeHints(raster) {
  const bands = [];
  for (const band of getBands(raster)) {
    bands.push(yield* inspectBleed(raster, band));
  }
  const contourMap = createContourMap(raster, bands);
  const hints = bands.flatMap(band => getBlankBleedHints(raster, band));
  const uncertainEdges = [];
  for (const band of bands) {
    const margin = yield* findMarginContent(raster, band, contourMap);
    hints.push(...getContentHints(raster, band.edge, margin.contentFlags));
    if (margin.isUncertain) {
      uncertainEdges.push(band.edge);
    }
  }
  return { hints, uncertainEdges };
}
