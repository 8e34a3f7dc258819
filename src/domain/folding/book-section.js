import { getSmoothStep, interpolateLinear } from '../interpolation';
import { DEGREE, reverseSurface, tracePolyline } from './section-geometry';

// The book opens at its centre. The spine lies along x, with the gutter at the
// origin, and the closed book points along +z.
const GUTTER = { x: 0, z: 0 };
const RIGHT_ANGLE = Math.PI / 2;
const OPEN_HALF_ANGLE = 80 * DEGREE;
const PAGE_BULGE = 0.45;
const COVER_BULGE = 0.22;
const FAN_ANGLE = 1.5 * DEGREE;
// How far the fore-edge of a turning leaf leads its root, as a share of the turn.
const LEAF_CURL = 0.3;
// The range of progress in which each leaf turns from left to right.
const LEAF_TURN_RANGES = [
  [0, 0.42],
  [0.46, 0.8],
];
const SHEET_INDICES = { frontHalf: 0, backHalf: 1, spine: 2, leaf: 3 };

// Segments are shortest at the gutter, where a page bends most.
const SEGMENT_COUNT = 12;
const OFFSETS = Array.from(
  { length: SEGMENT_COUNT + 1 },
  (_, index) => (index / SEGMENT_COUNT) ** 1.5,
);
const SEGMENTS = OFFSETS.slice(1).map((end, index) => ({
  length: end - OFFSETS[index],
  midpoint: (end + OFFSETS[index]) / 2,
}));

/** Returns the slope of an arch that rises at the gutter and ends at the fore-edge. */
function getBulgeSlope(offset) {
  'worklet';
  return (1 - offset) ** 2 * (1 - 4 * offset);
}

function traceLeaf(origin, pageWidth, headings) {
  'worklet';
  const lengths = SEGMENTS.map(({ length }) => length * pageWidth);
  return tracePolyline(origin, lengths, headings);
}

function mirrorPoints(points) {
  'worklet';
  return points.map(({ x, z }) => ({ x: -x, z }));
}

/** The right-hand page wraps round the half of the block below it, then arches. */
function getPageHeadings({ pageWidth, thickness }, halfAngle) {
  'worklet';
  return SEGMENTS.map(({ midpoint }) => {
    const wrap = Math.max(
      0,
      halfAngle - (2 * midpoint * pageWidth) / thickness,
    );
    const arch = PAGE_BULGE * getBulgeSlope(midpoint) + FAN_ANGLE;
    const lift = Math.min(halfAngle, wrap + arch * Math.sin(halfAngle));
    return RIGHT_ANGLE - halfAngle + lift;
  });
}

function traceBackCover({ pageWidth, thickness, hasSquareSpine }, halfAngle) {
  'worklet';
  const bulge = COVER_BULGE * Math.sin(halfAngle);
  const headings = SEGMENTS.map(
    ({ midpoint }) => RIGHT_ANGLE - halfAngle + bulge * getBulgeSlope(midpoint),
  );
  const points = traceLeaf({ x: thickness / 2, z: 0 }, pageWidth, headings);
  // A stitched cover tapers to the fold.
  return hasSquareSpine
    ? points
    : points.map(({ x, z }, index) => ({
        x: x - (thickness / 2) * (1 - OFFSETS[index]) ** 8,
        z,
      }));
}

function traceTurningLeaf(pageWidth, rightHeadings, turnFraction) {
  'worklet';
  const headings = SEGMENTS.map(({ midpoint }, index) => {
    const start = LEAF_CURL * (1 - midpoint);
    return interpolateLinear(
      Math.PI - rightHeadings[index],
      rightHeadings[index],
      getSmoothStep(start, start + 1 - LEAF_CURL, turnFraction),
    );
  });
  return traceLeaf(GUTTER, pageWidth, headings);
}

/** A recto has the spine on its left. `points` run from the spine outwards. */
function createRecto(textureName, points, sheetIndex) {
  'worklet';
  return { textureName, points, offsets: OFFSETS, sheetIndex };
}

function createVerso(textureName, points, sheetIndex) {
  'worklet';
  return reverseSurface({ points, offsets: OFFSETS, sheetIndex }, textureName);
}

function createEdge(textureName, points, sheetIndex) {
  'worklet';
  return { textureName, points, offsets: [0, 1], sheetIndex };
}

/**
 * Returns the Section of a book, in which two leaves turn and the covers then
 * shut. Its textures are 'frontCover', 'backCover', 'spine', 'foreEdge' and
 * three spreads, 'page0' to 'page5'.
 *
 * @param {object} book `{ pageWidth, thickness, hasSquareSpine }`
 * @param {number} progress from 0 (open) to 1 (closed)
 */
export function getBookSection(book, progress) {
  'worklet';
  const { frontHalf, backHalf, spine, leaf } = SHEET_INDICES;
  const closing = getSmoothStep(0.6, 1, progress);
  const halfAngle = OPEN_HALF_ANGLE * (1 - 0.3 * progress) * (1 - closing);
  const rightHeadings = getPageHeadings(book, halfAngle);
  const rightPage = traceLeaf(GUTTER, book.pageWidth, rightHeadings);
  const leftPage = mirrorPoints(rightPage);
  const backCover = traceBackCover(book, halfAngle);
  const frontCover = mirrorPoints(backCover);
  const sheets = [frontCover, backCover, [backCover[0], frontCover[0]]];

  const turnFractions = LEAF_TURN_RANGES.map(
    ([start, end]) => (progress - start) / (end - start),
  );
  const leftIndex = 2 * turnFractions.filter(value => value <= 0).length;
  const rightIndex = 2 * turnFractions.filter(value => value < 1).length + 1;
  const frontEdge = [frontCover[SEGMENT_COUNT], leftPage[SEGMENT_COUNT]];
  const backEdge = [rightPage[SEGMENT_COUNT], backCover[SEGMENT_COUNT]];
  const surfaces = [
    createRecto('frontCover', frontCover, frontHalf),
    createEdge('foreEdge', frontEdge, frontHalf),
    createVerso(`page${leftIndex}`, leftPage, frontHalf),
    createRecto(`page${rightIndex}`, rightPage, backHalf),
    createEdge('foreEdge', backEdge, backHalf),
    createVerso('backCover', backCover, backHalf),
    createEdge('spine', sheets[spine], spine),
  ];

  const turnFraction = turnFractions.find(value => value > 0 && value < 1);
  if (turnFraction !== undefined) {
    const points = traceTurningLeaf(
      book.pageWidth,
      rightHeadings,
      turnFraction,
    );
    sheets.push(points);
    surfaces.push(
      createRecto(`page${leftIndex + 1}`, points, leaf),
      createVerso(`page${rightIndex - 1}`, points, leaf),
    );
  }

  return {
    surfaces,
    sheets,
    blocks: [
      [frontCover, leftPage],
      [backCover, rightPage],
    ],
    insideYaw: -RIGHT_ANGLE * closing,
    outsideYaw: Math.PI + RIGHT_ANGLE * progress ** 2,
  };
}
