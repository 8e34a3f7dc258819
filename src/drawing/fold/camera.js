import { DEGREE } from '../../domain/folding/section-geometry';

// Points are those of the cross-section with y added, which runs down the creases.
// For horizontal creases the projected x and y are exchanged.

const EYE_DISTANCE = 3.4;
// At `min` the eye is still above the piece, so its underside is never drawn.
export const PITCH = { min: 9 * DEGREE, rest: 17 * DEGREE, max: 50 * DEGREE };

/** Returns homogeneous `[x, y, w]`, before the camera's scale and translation. */
function projectToView({ sine, cosine, isHorizontal }, { x, z }, y) {
  'worklet';
  const viewY = y * cosine + z * sine;
  const w = 1 - (z * cosine - y * sine) / EYE_DISTANCE;
  return isHorizontal ? [viewY, x, w] : [x, viewY, w];
}

function getRange(values) {
  'worklet';
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, length: max - min };
}

/** Returns a camera at `pitch` radians that fits `section` of `model` into `viewport`. */
export function createCamera({ model, section, pitch, viewport }) {
  'worklet';
  const { isHorizontal, creaseLength } = model;
  const view = { sine: Math.sin(pitch), cosine: Math.cos(pitch), isHorizontal };
  const points = section.sheets.flat();
  const corners = points.flatMap(point => [
    projectToView(view, point, -creaseLength / 2),
    projectToView(view, point, creaseLength / 2),
  ]);
  const xRange = getRange(corners.map(corner => corner[0] / corner[2]));
  const yRange = getRange(corners.map(corner => corner[1] / corner[2]));
  // The diameter does not depend on yaw, so an edge-on piece is not magnified.
  const diameter = 2 * Math.max(...points.map(({ x, z }) => Math.hypot(x, z)));
  const scale = Math.min(
    viewport.width / xRange.length,
    viewport.height / yRange.length,
    (isHorizontal ? viewport.height : viewport.width) / diameter,
  );
  return {
    ...view,
    scale,
    originX: viewport.x + viewport.width / 2 - scale * xRange.center,
    originY: viewport.y + viewport.height / 2 - scale * yRange.center,
    eyeY: -EYE_DISTANCE * view.sine,
    eyeZ: EYE_DISTANCE * view.cosine,
  };
}

/** Returns the homogeneous canvas coordinates `[x, y, w]` of `point` at `y`. */
export function projectHomogeneous(camera, point, y) {
  'worklet';
  const [viewX, viewY, w] = projectToView(camera, point, y);
  const { scale, originX, originY } = camera;
  return [scale * viewX + originX * w, scale * viewY + originY * w, w];
}

export function projectPoint(camera, point, y) {
  'worklet';
  const [canvasX, canvasY, w] = projectHomogeneous(camera, point, y);
  return { x: canvasX / w, y: canvasY / w };
}

/**
 * Returns the row-major 3x3 matrix of a plane, given the homogeneous projections
 * of its points (0, 0), (1, 0) and (0, 1).
 */
export function getPlaneMatrix(origin, unitX, unitY) {
  'worklet';
  return origin.flatMap((value, row) => [
    unitX[row] - value,
    unitY[row] - value,
    value,
  ]);
}
