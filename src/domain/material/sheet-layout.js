const WIDTH_FRACTION = 0.78;
const HEIGHT_FRACTION = 0.88;
const CAPTION_HEIGHT = 30;
const FOCUS_INSET_FRACTION = 0.18;

const CORNER_RADIUS_MM = 5;
const MIN_CORNER_RADIUS = 8;

/**
 * Fits a sheet of `trimSize` into `viewSize`, above the caption. Lengths are in
 * points. `center` is a point of the view, and `emblemCenter` one of sheet space.
 */
export function getSheetLayout({ widthMm, heightMm }, viewSize) {
  const freeHeight = viewSize.height - CAPTION_HEIGHT;
  const pointsPerMm = Math.min(
    (WIDTH_FRACTION * viewSize.width) / widthMm,
    (HEIGHT_FRACTION * freeHeight) / heightMm,
  );
  const width = widthMm * pointsPerMm;
  const height = heightMm * pointsPerMm;
  const shortSide = Math.min(width, height);
  return {
    center: [viewSize.width / 2, freeHeight / 2],
    width,
    height,
    // At true scale the round corners of a poster would be invisible.
    roundCornerRadius: Math.min(
      Math.max(CORNER_RADIUS_MM * pointsPerMm, MIN_CORNER_RADIUS),
      shortSide / 4,
    ),
    emblemCenter: [width, height].map(length => length / 2 - shortSide / 4),
    emblemRadius: shortSide / 8,
    // The bottom-right corner has the cut edge, the corner and the emblem in one view.
    defaultFocus: [width, height].map(
      length => 0.5 - (FOCUS_INSET_FRACTION * shortSide) / length,
    ),
  };
}
