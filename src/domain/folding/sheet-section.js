import { getSmoothStep, interpolateLinear } from '../interpolation';
import { DEGREE, reverseSurface, tracePolyline } from './section-geometry';

// Creased paper neither lies flat nor stays shut.
const OPEN_ANGLE = 7 * DEGREE;
const CLOSED_ANGLE = 175 * DEGREE;
// A flap under the cover is pressed flat, but stays in front of its neighbour.
const ENCLOSED_ANGLE = 179.999 * DEGREE;
// The tri-fold's flap is shut at this progress, before the cover passes 90 degrees.
const FLAP_END_PROGRESS = 0.7;

function getCreaseAngle(fraction) {
  'worklet';
  return interpolateLinear(OPEN_ANGLE, CLOSED_ANGLE, fraction);
}

/**
 * Returns the `headings` of the panels in the order of the inside, and how far
 * each view has rotated from its open position, in half turns.
 */
function getPose(foldStyle, progress) {
  'worklet';
  const angle = getCreaseAngle(progress);
  const symmetricTurn = angle / (2 * Math.PI);
  const settling = getSmoothStep(0.45, 1, progress);
  const turns = {
    insideTurn: interpolateLinear(symmetricTurn, 0, settling),
    outsideTurn: interpolateLinear(symmetricTurn, 1, settling),
  };
  switch (foldStyle) {
    case 'half-fold':
      return { headings: [-angle, 0], ...turns };
    case 'z-fold':
      return { headings: [-angle, 0, -angle], ...turns };
    case 'tri-fold': {
      const flapFraction = getSmoothStep(0, FLAP_END_PROGRESS, progress) ** 1.8;
      return {
        headings: [
          -getCreaseAngle(0.55 * progress + 0.45 * progress ** 4),
          0,
          interpolateLinear(OPEN_ANGLE, ENCLOSED_ANGLE, flapFraction),
        ],
        insideTurn: 0,
        outsideTurn: progress ** 4,
      };
    }
    case 'gate-fold':
      return {
        headings: [-angle, 0, angle],
        insideTurn: 0,
        outsideTurn: settling,
      };
    default:
      return { headings: [0], insideTurn: 0, outsideTurn: 0 };
  }
}

/**
 * Returns the Section of a flat or folded sheet, with the textures 'outside' and
 * 'inside'.
 *
 * @param {number[]} sheet.panelLengths in the order of the inside
 * @param {number} progress from 0 (open) to 1 (closed)
 */
export function getSheetSection({ foldStyle, panelLengths }, progress) {
  'worklet';
  const { headings, insideTurn, outsideTurn } = getPose(foldStyle, progress);
  const points = tracePolyline({ x: 0, z: 0 }, panelLengths, headings);
  const sheetLength = panelLengths.reduce((sum, length) => sum + length);
  const offsets = [0];
  panelLengths.forEach((length, index) =>
    offsets.push(offsets[index] + length / sheetLength),
  );
  const panels = panelLengths.map((_, index) => ({
    textureName: 'inside',
    points: points.slice(index, index + 2),
    offsets: offsets.slice(index, index + 2),
    sheetIndex: index,
  }));
  return {
    surfaces: panels.flatMap(panel => [
      panel,
      reverseSurface(panel, 'outside'),
    ]),
    sheets: panels.map(panel => panel.points),
    blocks: [],
    insideYaw: Math.PI * insideTurn,
    outsideYaw: Math.PI * (1 + outsideTurn),
  };
}
