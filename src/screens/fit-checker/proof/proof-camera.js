import { clamp } from 'react-native-reanimated';
import { spacing } from '../../../theme';

// A camera is `{ zoom, centerX, centerY }`: a zoom of 1 shows the whole sheet, and
// the centre is the point of the sheet, in millimetres, in the middle of the view.
// A frame is `{ width, height }` of the view in points, with `sheetWidth` and
// `sheetHeight` in millimetres.

const PADDING = spacing.md;
const MAX_ZOOM = 10;
const DOUBLE_TAP_ZOOM = 4;
const MAX_RECT_ZOOM = 5;
// The share of the view that a rect takes after zooming to it.
const RECT_VIEW_FRACTION = 0.7;

/** Returns the points per millimetre at which `width` by `height` mm fills the view. */
function getFitScale(frame, width, height) {
  'worklet';
  return Math.min(
    (frame.width - 2 * PADDING) / width,
    (frame.height - 2 * PADDING) / height,
  );
}

function getScale(frame, zoom) {
  'worklet';
  return zoom * getFitScale(frame, frame.sheetWidth, frame.sheetHeight);
}

/** Keeps the sheet's edges from moving further into the view than PADDING. */
function constrainCamera({ zoom, centerX, centerY }, frame) {
  'worklet';
  const constrainCenter = (center, viewLength, sheetLength) => {
    const halfViewMm = (viewLength / 2 - PADDING) / getScale(frame, zoom);
    const limit = Math.min(halfViewMm, sheetLength / 2);
    return clamp(center, limit, sheetLength - limit);
  };
  return {
    zoom,
    centerX: constrainCenter(centerX, frame.width, frame.sheetWidth),
    centerY: constrainCenter(centerY, frame.height, frame.sheetHeight),
  };
}

export function getOverviewCamera({ sheetWidth, sheetHeight }) {
  'worklet';
  return { zoom: 1, centerX: sheetWidth / 2, centerY: sheetHeight / 2 };
}

/** Returns `{ scale, x, y }`, which maps the sheet's millimetres to the view's points. */
export function getCameraTransform(camera, frame) {
  'worklet';
  const { zoom, centerX, centerY } = constrainCamera(camera, frame);
  const scale = getScale(frame, zoom);
  return {
    scale,
    x: frame.width / 2 - centerX * scale,
    y: frame.height / 2 - centerY * scale,
  };
}

/** Moves the sheet by `changeX`, `changeY` points. */
export function panCamera(camera, frame, { changeX, changeY }) {
  'worklet';
  const scale = getScale(frame, camera.zoom);
  return constrainCamera(
    {
      zoom: camera.zoom,
      centerX: camera.centerX - changeX / scale,
      centerY: camera.centerY - changeY / scale,
    },
    frame,
  );
}

/** Multiplies the zoom by `scaleChange` around the view's point `focalX`, `focalY`. */
export function zoomCamera(camera, frame, { scaleChange, focalX, focalY }) {
  'worklet';
  const zoom = clamp(camera.zoom * scaleChange, 1, MAX_ZOOM);
  const shiftPerPoint =
    1 / getScale(frame, camera.zoom) - 1 / getScale(frame, zoom);
  return constrainCamera(
    {
      zoom,
      centerX: camera.centerX + (focalX - frame.width / 2) * shiftPerPoint,
      centerY: camera.centerY + (focalY - frame.height / 2) * shiftPerPoint,
    },
    frame,
  );
}

/** Zooms in on the view's point `x`, `y`, or back out when already zoomed in. */
export function toggleCameraZoom(camera, frame, { x, y }) {
  'worklet';
  return camera.zoom > 1
    ? getOverviewCamera(frame)
    : zoomCamera(camera, frame, {
        scaleChange: DOUBLE_TAP_ZOOM,
        focalX: x,
        focalY: y,
      });
}

/** Returns the camera that shows `rect`, in millimetres, with its surroundings. */
export function getRectCamera(rect, frame) {
  const scale =
    RECT_VIEW_FRACTION * getFitScale(frame, rect.width, rect.height);
  return constrainCamera(
    {
      zoom: clamp(scale / getScale(frame, 1), 1, MAX_RECT_ZOOM),
      centerX: rect.x + rect.width / 2,
      centerY: rect.y + rect.height / 2,
    },
    frame,
  );
}
