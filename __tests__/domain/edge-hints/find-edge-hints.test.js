import fc from 'fast-check';
import { findEdgeHints } from '../../../src/domain/edge-hints/find-edge-hints';
import {
  analyzeRects,
  buildCardInputs,
  buildRaster,
  getGrainColor,
} from '../../../test/edge-rasters';

const ROUNDING_ERROR_MM = 1e-9;

it('keeps every hint inside the bleed box, for any bleedMm and safeMm', () => {
  const bleeds = fc.integer({ min: 0, max: 25 });
  const margins = fc.integer({ min: 2, max: 50 });
  fc.assert(
    fc.property(bleeds, margins, (bleedMm, safeMm) => {
      const panel = { x: bleedMm + 1, y: bleedMm + 1, width: 92, height: 52 };
      const { hints } = analyzeRects(
        [panel],
        buildCardInputs({ bleedMm, safeMm }),
      );

      expect(hints).toHaveLength(4);
      for (const { rect } of hints) {
        expect(Math.min(rect.x, rect.y)).toBeGreaterThan(-ROUNDING_ERROR_MM);
        expect(rect.x + rect.width).toBeLessThan(
          94 + 2 * bleedMm + ROUNDING_ERROR_MM,
        );
        expect(rect.y + rect.height).toBeLessThan(
          54 + 2 * bleedMm + ROUNDING_ERROR_MM,
        );
      }
    }),
    {
      numRuns: 10,
      examples: [
        [0, 2],
        [25, 50],
      ],
    },
  );
});

it('reads a bounded number of pixel values in each step', () => {
  const insetPhoto = {
    x: 4,
    y: 10,
    width: 30,
    height: 30,
    color: getGrainColor,
  };
  const raster = buildRaster([insetPhoto]);
  const readCounts = [0];
  const pixels = new Proxy(raster.pixels, {
    get(target, index) {
      readCounts[readCounts.length - 1]++;
      return target[index];
    },
  });

  const steps = findEdgeHints({ ...raster, pixels });
  while (!steps.next().done) {
    readCounts.push(0);
  }

  expect(Math.max(...readCounts)).toBeLessThan(15000);
});
