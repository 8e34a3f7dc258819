import {
  getFocusAtPoint,
  getSheetCamera,
} from '../../../src/domain/material/sheet-camera';

const LAYOUT = { center: [200, 150], width: 100, height: 200 };
const POSE = { tiltX: 0, tiltY: 0, flip: 0, zoom: 0, sweep: 0, focus: [0, 0] };

const getCamera = changes => getSheetCamera(LAYOUT, { ...POSE, ...changes });

test.each([
  [0, 0],
  [0.4, 0],
  [0.5, 1],
  [1, 1],
])('flip %d shows side %d', (flip, sideIndex) => {
  expect(getCamera({ flip }).sideIndex).toBe(sideIndex);
});

test.each([-1, 1])('a full tilt of %d does not reach the back', tiltX => {
  expect(getCamera({ tiltX, zoom: 1 }).sideIndex).toBe(0);
});

test('the close-up is four times nearer', () => {
  const getDistance = zoom => Math.hypot(...getCamera({ zoom }).cameraPosition);

  expect(getDistance(0) / getDistance(1)).toBeCloseTo(4);
});

test('the centre of a close-up is its focus', () => {
  const pose = { ...POSE, zoom: 1, tiltX: 0.5, focus: [0.3, -0.2] };

  expect(getFocusAtPoint(LAYOUT, pose, { x: 200, y: 150 })).toEqual([
    expect.closeTo(0.3),
    expect.closeTo(-0.2),
  ]);
});

test('a point beyond the sheet focuses on the nearest corner', () => {
  expect(getFocusAtPoint(LAYOUT, POSE, { x: 0, y: 300 })).toEqual([-0.5, 0.5]);
});
