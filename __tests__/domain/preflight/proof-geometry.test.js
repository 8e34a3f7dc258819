import {
  getProofGeometry,
  getTrimCrop,
} from '../../../src/domain/preflight/proof-geometry';

const trimSize = { widthMm: 90, heightMm: 190 };
const settings = { bleedMm: 5, safeMm: 4 };

describe('getProofGeometry', () => {
  it('nests the trim and safe rects inside the bleed rect', () => {
    expect(getProofGeometry({ design: null, trimSize, settings })).toEqual({
      bleedRect: { x: 0, y: 0, width: 100, height: 200 },
      trimRect: { x: 5, y: 5, width: 90, height: 190 },
      safeRect: { x: 9, y: 9, width: 82, height: 182 },
      imageRect: null,
    });
  });

  it('centres a design of another aspect ratio so that it covers the bleed rect', () => {
    const design = { widthPx: 400, heightPx: 400 };
    const { imageRect } = getProofGeometry({ design, trimSize, settings });
    expect(imageRect).toEqual({ x: -50, y: 0, width: 200, height: 200 });
  });

  it('collapses the safe rect to zero width when safeMm exceeds half the trim', () => {
    const { safeRect } = getProofGeometry({
      design: null,
      trimSize,
      settings: { bleedMm: 5, safeMm: 50 },
    });
    expect(safeRect.width).toBe(0);
  });
});

describe('getTrimCrop', () => {
  it('excludes the bleed from a correctly sized design', () => {
    const design = { widthPx: 1000, heightPx: 2000 };
    expect(getTrimCrop({ design, trimSize, settings })).toEqual({
      x: 0.05,
      y: 0.025,
      width: 0.9,
      height: 0.95,
    });
  });
});
