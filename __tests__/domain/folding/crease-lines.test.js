import { getCreaseLines } from '../../../src/domain/folding/crease-lines';

const A4_LANDSCAPE = { widthMm: 297, heightMm: 210 };
const A4_PORTRAIT = { widthMm: 210, heightMm: 297 };

describe('getCreaseLines', () => {
  it.each([
    ['half-fold', 'front', [148.5]],
    ['tri-fold', 'front', [97, 197]],
    ['tri-fold', 'back', [100, 200]],
    ['z-fold', 'front', [99, 198]],
    ['gate-fold', 'front', [73.25, 223.75]],
  ])('creases a landscape A4 %s on the %s at %j mm', (foldStyle, side, xs) => {
    expect(getCreaseLines({ foldStyle, trimSize: A4_LANDSCAPE, side })).toEqual(
      xs.map(x => ({ x1: x, y1: 0, x2: x, y2: 210 })),
    );
  });

  it('creases a portrait sheet horizontally', () => {
    expect(
      getCreaseLines({
        foldStyle: 'tri-fold',
        trimSize: A4_PORTRAIT,
        side: 'front',
      }),
    ).toEqual([
      { x1: 0, y1: 97, x2: 210, y2: 97 },
      { x1: 0, y1: 197, x2: 210, y2: 197 },
    ]);
  });

  it('creases a square sheet vertically', () => {
    expect(
      getCreaseLines({
        foldStyle: 'half-fold',
        trimSize: { widthMm: 200, heightMm: 200 },
        side: 'front',
      }),
    ).toEqual([{ x1: 100, y1: 0, x2: 100, y2: 200 }]);
  });

  it.each(['flat', 'saddle-stitch', 'perfect-bound'])(
    'returns no crease for %s',
    foldStyle => {
      expect(
        getCreaseLines({ foldStyle, trimSize: A4_PORTRAIT, side: 'front' }),
      ).toEqual([]);
    },
  );
});
