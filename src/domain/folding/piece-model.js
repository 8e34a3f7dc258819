import { interpolateLinear } from '../interpolation';
import { getBookSection } from './book-section';
import { getFoldPanels, hasHorizontalCreases } from './fold-panels';
import { isBoundStyle } from './fold-styles';
import { getBookThicknessMm } from './piece-sizes';
import { DEGREE } from './section-geometry';
import { getSheetSection } from './sheet-section';

// A closed piece is turned a little, to show its fold or its spine.
const CLOSED_SHEET_YAW = -14 * DEGREE;
const CLOSED_BOOK_YAW = -27 * DEGREE;
const OPEN_YAW = -6 * DEGREE;

/**
 * Reduces `piece` (`{ foldStyle, trimSize, pageCount, paper }`) to the plain
 * numbers that a worklet can pose. Lengths are fractions of the longer trim side,
 * and `creaseLength` is the extent along the creases or the spine.
 */
export function createPieceModel(piece) {
  const { foldStyle, trimSize } = piece;
  const unitMm = Math.max(trimSize.widthMm, trimSize.heightMm);
  const width = trimSize.widthMm / unitMm;
  const height = trimSize.heightMm / unitMm;
  const model = { foldStyle, creaseLength: height, isHorizontal: false };
  if (isBoundStyle(foldStyle)) {
    const book = {
      pageWidth: width,
      // The pages of a thicker block could not wrap round it.
      thickness: Math.min(getBookThicknessMm(piece) / unitMm, width),
      hasSquareSpine: foldStyle === 'perfect-bound',
    };
    return { ...model, book };
  }
  if (foldStyle === 'flat') {
    return { ...model, panelLengths: [width] };
  }
  return {
    foldStyle,
    creaseLength: Math.min(width, height),
    isHorizontal: hasHorizontalCreases(trimSize),
    panelLengths: getFoldPanels({ foldStyle, trimSize, side: 'back' }).map(
      panel => panel.lengthMm / unitMm,
    ),
  };
}

function getCenter(points) {
  'worklet';
  const xs = points.map(point => point.x);
  const zs = points.map(point => point.z);
  return {
    x: (Math.min(...xs) + Math.max(...xs)) / 2,
    z: (Math.min(...zs) + Math.max(...zs)) / 2,
  };
}

/**
 * Returns the `surfaces`, `sheets` and `blocks` of the model's Section, centred on
 * the origin and rotated towards the viewer.
 *
 * @param {number} pose.progress from 0 (open) to 1 (closed)
 * @param {number} pose.insideFraction from 0 (the outside view) to 1 (the inside)
 * @param {number} pose.yaw a further rotation about the creases, in radians
 */
export function getPosedSection(model, { progress, insideFraction, yaw }) {
  'worklet';
  const { surfaces, sheets, blocks, insideYaw, outsideYaw } = model.book
    ? getBookSection(model.book, progress)
    : getSheetSection(model, progress);
  const closedYaw = model.book ? CLOSED_BOOK_YAW : CLOSED_SHEET_YAW;
  const closedFraction = model.foldStyle === 'flat' ? 1 : progress ** 3;
  const angle =
    interpolateLinear(outsideYaw, insideYaw, insideFraction) +
    interpolateLinear(OPEN_YAW, closedYaw, closedFraction) +
    yaw;
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const center = getCenter(sheets.flat());
  const transformPoints = points =>
    points.map(({ x, z }) => ({
      x: (x - center.x) * cosine - (z - center.z) * sine,
      z: (x - center.x) * sine + (z - center.z) * cosine,
    }));
  return {
    surfaces: surfaces.map(surface => ({
      ...surface,
      points: transformPoints(surface.points),
    })),
    sheets: sheets.map(transformPoints),
    blocks: blocks.map(block => block.map(transformPoints)),
  };
}
