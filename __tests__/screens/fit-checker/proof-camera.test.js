import {
  getCameraTransform,
  getOverviewCamera,
  getRectCamera,
  panCamera,
  toggleCameraZoom,
  zoomCamera,
} from '../../../src/screens/fit-checker/proof/proof-camera';

// Inside its 12 pt padding, this view shows the sheet at 2 pt a millimetre.
const FRAME = { width: 224, height: 424, sheetWidth: 100, sheetHeight: 200 };
const OVERVIEW = getOverviewCamera(FRAME);
const ZOOMED = { zoom: 2, centerX: 50, centerY: 100 };

it('shows the whole sheet at first', () => {
  expect(getCameraTransform(OVERVIEW, FRAME)).toEqual({
    scale: 2,
    x: 12,
    y: 12,
  });
});

it('keeps the point under a pinch still', () => {
  const pinch = { scaleChange: 2, focalX: 12 + 2 * 30, focalY: 12 + 2 * 40 };

  const { scale, x, y } = getCameraTransform(
    zoomCamera(OVERVIEW, FRAME, pinch),
    FRAME,
  );

  expect([x + 30 * scale, y + 40 * scale]).toEqual([72, 92]);
});

it.each([
  [0.1, 1],
  [100, 10],
])('limits a pinch by %d to a zoom of %i', (scaleChange, expectedZoom) => {
  const pinch = { scaleChange, focalX: 0, focalY: 0 };

  expect(zoomCamera(ZOOMED, FRAME, pinch).zoom).toBe(expectedZoom);
});

it('stops a pan at the corner of the sheet', () => {
  const camera = panCamera(ZOOMED, FRAME, { changeX: 900, changeY: 900 });

  expect(getCameraTransform(camera, FRAME)).toEqual({ scale: 4, x: 12, y: 12 });
});

it.each([
  [OVERVIEW, 4],
  [ZOOMED, 1],
])('a double tap takes %j to a zoom of %i', (camera, expectedZoom) => {
  expect(toggleCameraZoom(camera, FRAME, { x: 50, y: 50 }).zoom).toBe(
    expectedZoom,
  );
});

it('centres a rect that it zooms to', () => {
  const rect = { x: 30, y: 60, width: 20, height: 10 };

  expect(getRectCamera(rect, FRAME)).toEqual({
    zoom: 3.5,
    centerX: 40,
    centerY: 65,
  });
});
