import {
  getBookThicknessMm,
  getFinishedSize,
  getFlatSize,
} from '../../../src/domain/folding/piece-sizes';

const LANDSCAPE = { widthMm: 297, heightMm: 210 };
const PORTRAIT = { widthMm: 210, heightMm: 297 };
const BOOK = {
  trimSize: PORTRAIT,
  pageCount: 200,
  paper: { weightGsm: 100, coating: 'matte' },
};

describe('getFinishedSize', () => {
  it.each([
    ['flat', 297],
    ['half-fold', 148.5],
    ['tri-fold', 100],
    ['z-fold', 99],
    ['gate-fold', 150.5],
    ['saddle-stitch', 297],
  ])('closes a landscape A4 %s to %d mm wide', (foldStyle, widthMm) => {
    expect(getFinishedSize({ foldStyle, trimSize: LANDSCAPE })).toEqual({
      widthMm,
      heightMm: 210,
    });
  });

  it('folds a portrait sheet like a letter', () => {
    expect(
      getFinishedSize({ foldStyle: 'tri-fold', trimSize: PORTRAIT }),
    ).toEqual({ widthMm: 210, heightMm: 100 });
  });
});

describe('getFlatSize', () => {
  it.each([
    ['tri-fold', 210],
    ['saddle-stitch', 420],
    ['perfect-bound', 431],
  ])('opens a portrait A4 %s to %d mm wide', (foldStyle, widthMm) => {
    expect(getFlatSize({ ...BOOK, foldStyle })).toEqual({
      widthMm,
      heightMm: 297,
    });
  });
});

describe('getBookThicknessMm', () => {
  it.each([
    [200, 100, 'matte', 11],
    [400, 100, 'matte', 21],
    [200, 100, 'uncoated', 13.2],
    [96, 170, 'silk', 8.344],
  ])(
    'gives %d pages of %d gsm %s a %d mm spine',
    (pageCount, weightGsm, coating, expected) => {
      const paper = { weightGsm, coating };
      expect(
        getBookThicknessMm({ foldStyle: 'perfect-bound', pageCount, paper }),
      ).toBeCloseTo(expected, 6);
    },
  );

  it('adds no glue to a stitched booklet', () => {
    expect(getBookThicknessMm({ ...BOOK, foldStyle: 'saddle-stitch' })).toBe(
      10,
    );
  });
});
