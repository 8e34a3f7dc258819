import fc from 'fast-check';
import {
  CREASED_STYLES,
  FOLD_STYLES,
} from '../../../src/domain/folding/fold-styles';
import {
  createPieceModel,
  getPosedSection,
} from '../../../src/domain/folding/piece-model';
import { getVisibleStrips } from '../../../src/domain/folding/visible-strips';

const EYE_Z = 3;
const RAY_SLOPES = Array.from(
  { length: 120 },
  (_, index) => -0.2993 + index * 0.005,
);

const fraction = fc.integer({ min: 0, max: 200 }).map(value => value / 200);
const lengthMm = fc.integer({ min: 10, max: 5000 });

function createInputArbitrary(foldStyles) {
  const piece = fc.record({
    foldStyle: fc.constantFrom(...foldStyles),
    trimSize: fc.record({ widthMm: lengthMm, heightMm: lengthMm }),
    pageCount: fc.integer({ min: 2, max: 250 }).map(count => count * 4),
    paper: fc.constant({ weightGsm: 170, coating: 'silk' }),
  });
  const pose = fc.record({
    progress: fraction,
    insideFraction: fraction,
    yaw: fraction.map(value => value * 2 * Math.PI),
  });
  return fc.record({ piece, pose });
}

const poseSection = ({ piece, pose }) =>
  getPosedSection(createPieceModel(piece), pose);

/** Positive on one side of the line from `start` to `end`, and negative on the other. */
function getSide([start, end], point) {
  return (
    (end.x - start.x) * (point.z - start.z) -
    (end.z - start.z) * (point.x - start.x)
  );
}

function areCrossing(first, second) {
  return (
    getSide(first, second[0]) * getSide(first, second[1]) < 0 &&
    getSide(second, first[0]) * getSide(second, first[1]) < 0
  );
}

/** Returns the z at which a ray from the eye meets each strip, in drawing order. */
function castRay(strips, slope) {
  const ray = [
    { x: 0, z: EYE_Z },
    { x: slope, z: EYE_Z - 1 },
  ];
  return strips.flatMap(({ start, end }) => {
    const share =
      getSide(ray, start) / (getSide(ray, start) - getSide(ray, end));
    return share > 0 && share < 1 ? [start.z + share * (end.z - start.z)] : [];
  });
}

it('never passes one panel through another', () => {
  fc.assert(
    fc.property(createInputArbitrary(CREASED_STYLES), input => {
      const { sheets } = poseSection(input);
      expect(areCrossing(sheets[0], sheets.at(-1))).toBe(false);
    }),
    { numRuns: 2000 },
  );
});

it('draws the nearest surface last along every line of sight', () => {
  fc.assert(
    fc.property(createInputArbitrary(FOLD_STYLES), input => {
      const strips = getVisibleStrips(poseSection(input).surfaces, EYE_Z);
      const misorderedHits = RAY_SLOPES.map(slope =>
        castRay(strips, slope),
      ).filter(hits => Math.max(...hits) - hits.at(-1) > 1e-9);
      expect(misorderedHits).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

it.each([
  [0, ['page4', 'page5']],
  [0.2, ['page2', 'page3', 'page4', 'page5']],
  [0.45, ['page2', 'page3']],
  [0.6, ['page0', 'page1', 'page2', 'page3']],
  [0.85, ['page0', 'page1']],
])('at progress %d has turned a booklet to %j', (progress, expected) => {
  const { surfaces } = poseSection({
    piece: {
      foldStyle: 'saddle-stitch',
      trimSize: { widthMm: 148, heightMm: 210 },
      pageCount: 8,
      paper: { weightGsm: 170, coating: 'silk' },
    },
    pose: { progress, insideFraction: 1, yaw: 0 },
  });

  const textureNames = surfaces.map(surface => surface.textureName);

  expect(textureNames.filter(name => name.startsWith('page')).sort()).toEqual(
    expected,
  );
});
