import { interpolateLinear } from '../interpolation';

// A piece is modelled by its cross-section at right angles to the creases: x runs
// to the right and z towards the viewer. A heading is in radians from +x to +z.

/**
 * @typedef {object} Surface One printed face: visible where its points run from
 *   left to right.
 * @property {string} textureName
 * @property {{ x: number, z: number }[]} points
 * @property {number[]} offsets the texture coordinate (0 to 1) of each point
 * @property {number} sheetIndex the entry of `sheets` that it belongs to
 *
 * @typedef {object} Section
 * @property {Surface[]} surfaces
 * @property {object[][]} sheets the polylines that cast shadows
 * @property {object[][][]} blocks each stack of pages, as its two outer polylines
 * @property {number} insideYaw the rotation that presents the inside
 * @property {number} outsideYaw the rotation that presents the outside
 */

export const DEGREE = Math.PI / 180;

export function interpolatePoint(start, end, fraction) {
  'worklet';
  return {
    x: interpolateLinear(start.x, end.x, fraction),
    z: interpolateLinear(start.z, end.z, fraction),
  };
}

/** Returns the points reached from `origin` by segments of `lengths` at `headings`. */
export function tracePolyline(origin, lengths, headings) {
  'worklet';
  const points = [origin];
  lengths.forEach((length, index) => {
    points.push({
      x: points[index].x + length * Math.cos(headings[index]),
      z: points[index].z + length * Math.sin(headings[index]),
    });
  });
  return points;
}

/** Returns the other face of `surface`, which carries `textureName`. */
export function reverseSurface(surface, textureName) {
  'worklet';
  return {
    textureName,
    points: [...surface.points].reverse(),
    offsets: surface.offsets.map(offset => 1 - offset).reverse(),
    sheetIndex: surface.sheetIndex,
  };
}
