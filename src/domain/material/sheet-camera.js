import { interpolateLinear } from '../interpolation';

// Sheet space has its origin at the centre of the visible side, with x to the
// right, y down and z towards the viewer. A unit is one point before any zoom.

// Angles are in radians.
const WHOLE_VIEW = { yaw: 0.2, pitch: 0.28, roll: 0.02 };
const CLOSE_UP = { yaw: 0.34, pitch: 0.48, roll: -0.02 };
const MAX_TILT_ANGLE = 0.38;
const CLOSE_UP_MAGNIFICATION = 4;
const FOCAL_LENGTH_RATIO = 2.8;

function addScaled(first, firstScale, second, secondScale) {
  'worklet';
  return first.map(
    (value, axis) => value * firstScale + second[axis] * secondScale,
  );
}

function getAxes(yaw, pitch, roll) {
  'worklet';
  const [sinYaw, cosYaw] = [Math.sin(yaw), Math.cos(yaw)];
  const [sinPitch, cosPitch] = [Math.sin(pitch), Math.cos(pitch)];
  const right = [cosYaw, 0, -sinYaw];
  const down = [-sinYaw * sinPitch, cosPitch, -cosYaw * sinPitch];
  return {
    right: addScaled(right, Math.cos(roll), down, Math.sin(roll)),
    down: addScaled(down, Math.cos(roll), right, -Math.sin(roll)),
    backward: [sinYaw * cosPitch, sinPitch, cosYaw * cosPitch],
  };
}

/**
 * Returns the camera of `pose` in sheet space, for a `layout` from getSheetLayout.
 * `facing` falls from 1 to 0 as the sheet turns edge-on, and `sideIndex` is 0 for
 * the front and 1 for the back.
 *
 * @param {number} pose.tiltX from -1 to 1, as is `pose.tiltY`
 * @param {number} pose.flip from 0 (front) to 1 (back)
 * @param {number} pose.zoom from 0 (whole sheet) to 1 (close-up)
 * @param {number} pose.sweep from 0 (reflection at rest) to 1 (beyond the sheet)
 * @param {number[]} pose.focus what the close-up centres: `[x, y]` as fractions
 *   (-0.5 to 0.5) of the sheet's width and height
 */
export function getSheetCamera(layout, pose) {
  'worklet';
  const { tiltX, tiltY, flip, zoom, sweep, focus } = pose;
  const getAngle = name =>
    interpolateLinear(WHOLE_VIEW[name], CLOSE_UP[name], zoom);
  const turn = getAngle('yaw') - tiltX * MAX_TILT_ANGLE + flip * Math.PI;
  const sideIndex = Math.cos(turn) < 0 ? 1 : 0;
  const { right, down, backward } = getAxes(
    turn - sideIndex * Math.PI,
    getAngle('pitch') - tiltY * MAX_TILT_ANGLE,
    getAngle('roll'),
  );
  const focalLength =
    FOCAL_LENGTH_RATIO * Math.max(layout.width, layout.height);
  const distance = focalLength / CLOSE_UP_MAGNIFICATION ** zoom;
  const focusPoint = [focus[0] * layout.width, focus[1] * layout.height, 0];
  return {
    viewCenter: layout.center,
    focalLength,
    cameraPosition: addScaled(focusPoint, zoom, backward, distance),
    cameraRight: right,
    cameraDown: down,
    cameraBackward: backward,
    lightOffset: [tiltX - 1.6 * sweep, tiltY],
    facing: Math.abs(Math.cos(turn)),
    sideIndex,
  };
}

/** Returns the `focus` on the sheet that is nearest to a point of the view. */
export function getFocusAtPoint(layout, pose, { x, y }) {
  const camera = getSheetCamera(layout, pose);
  const [centerX, centerY] = camera.viewCenter;
  const ray = addScaled(
    addScaled(camera.cameraRight, x - centerX, camera.cameraDown, y - centerY),
    1,
    camera.cameraBackward,
    -camera.focalLength,
  );
  const origin = camera.cameraPosition;
  const point = addScaled(origin, 1, ray, -origin[2] / ray[2]);
  return [layout.width, layout.height].map((length, axis) =>
    Math.min(0.5, Math.max(-0.5, point[axis] / length)),
  );
}
