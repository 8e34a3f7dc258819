import { getCreaseLines } from '../folding/crease-lines';
import { getProofGeometry } from './proof-geometry';

/** Returns the closed outline of `rect` as a polyline, an array of `[x, y]`. */
export function getOutline({ x, y, width, height }) {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
    [x, y],
  ];
}

/**
 * Returns what the proof and the report draw over a design, in getProofGeometry's
 * millimetres: `guides`, each `{ name, polylines }`, and `bleedArea`, the two
 * polylines between which the sheet is cut off.
 */
export function getProofGuides({ side, trimSize, settings }, foldStyle) {
  const { bleedRect, trimRect, safeRect } = getProofGeometry({
    trimSize,
    settings,
  });
  const creases = getCreaseLines({ foldStyle, trimSize, side }).map(line => [
    [trimRect.x + line.x1, trimRect.y + line.y1],
    [trimRect.x + line.x2, trimRect.y + line.y2],
  ]);
  const guides = [
    { name: 'bleed', polylines: [getOutline(bleedRect)] },
    { name: 'trim', polylines: [getOutline(trimRect)] },
    { name: 'safe', polylines: [getOutline(safeRect)] },
    { name: 'fold', polylines: creases },
  ];
  return {
    guides: guides.filter(guide => guide.polylines.length > 0),
    bleedArea: [getOutline(bleedRect), getOutline(trimRect)],
  };
}

/** Returns the SVG path data of `polylines`, scaled and then offset by `x`, `y`. */
export function formatSvgPath(polylines, { scale, x, y }) {
  'worklet';
  const formatPoint = point =>
    `${x + point[0] * scale} ${y + point[1] * scale}`;
  return polylines
    .map(points => `M${points.map(formatPoint).join('L')}`)
    .join('');
}
