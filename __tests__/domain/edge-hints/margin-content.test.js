import {
  analyzeRects,
  buildCardInputs,
  getGrainColor,
  listHints,
  TEAL,
} from '../../../test/edge-rasters';

const CLEAR = { hints: [], uncertainEdges: [] };
const SHEET = { x: 0, y: 0, width: 100, height: 60 };
const LEFT_LOGO = { x: 4, y: 28, width: 4, height: 4 };

function buildTopRow(xPositions) {
  return xPositions.map(x => ({ x, y: 4, width: 3, height: 3 }));
}

describe('content in the margin', () => {
  it.each([
    ['top', { x: 40, y: 4 }],
    ['right', { x: 92, y: 28 }],
    ['bottom', { x: 40, y: 52 }],
    ['left', { x: 4, y: 28 }],
  ])('is found at the %s edge', (edge, position) => {
    const result = analyzeRects([{ ...position, width: 4, height: 4 }]);
    expect(listHints(result)).toEqual([`margin-content ${edge}`]);
  });

  it('has a padded rect in the millimetres of the proof', () => {
    const { hints } = analyzeRects([{ x: 92, y: 28, width: 4, height: 4 }]);
    expect(hints[0].rect).toEqual({
      x: expect.closeTo(92.8),
      y: expect.closeTo(26.6),
      width: expect.closeTo(5.4),
      height: expect.closeTo(6.8),
    });
  });

  it('is found on a gradient', () => {
    const getGradientColor = (column, row) => [
      255 - column / 4,
      100 + row / 2,
      200,
    ];
    const result = analyzeRects([
      { ...SHEET, color: getGradientColor },
      LEFT_LOGO,
    ]);
    expect(listHints(result)).toEqual(['margin-content left']);
  });

  it('is found on a background of the same brightness', () => {
    const result = analyzeRects([
      { ...SHEET, color: [0, 130, 0] },
      { ...LEFT_LOGO, color: [255, 0, 0] },
    ]);
    expect(listHints(result)).toEqual(['margin-content left']);
  });

  it('is found when the trim cuts through it', () => {
    const result = analyzeRects([{ ...LEFT_LOGO, x: 1.5 }]);
    expect(listHints(result)).toEqual(['margin-content left']);
  });

  it.each([4, 4.2])('includes a 1 px rule at y = %d mm', y => {
    const result = analyzeRects([{ x: 20, y, width: 60, height: 0.2 }]);
    expect(listHints(result)).toEqual(['margin-content top']);
  });

  it('gives one hint for neighbouring letters', () => {
    expect(analyzeRects(buildTopRow([20, 25, 30])).hints).toHaveLength(1);
  });

  it('gives a hint for each of two distant logos', () => {
    expect(analyzeRects(buildTopRow([20, 70])).hints).toHaveLength(2);
  });
});

describe('artwork that is safe to cut', () => {
  it.each([
    ['a blank sheet', []],
    ['a plain colour', [{ ...SHEET, color: TEAL }]],
    [
      'a panel that ends on the safe line',
      [{ x: 6, y: 6, width: 88, height: 48 }],
    ],
    ['a bar that runs off the edge', [{ x: 0, y: 20, width: 30, height: 8 }]],
    [
      'a shape in one margin that runs off another edge',
      [{ x: 40, y: 4, width: 8, height: 56 }],
    ],
    [
      'a mark that is wholly in the bleed',
      [{ x: 40, y: 1, width: 4, height: 1 }],
    ],
  ])('includes %s', (_, rects) => {
    expect(analyzeRects(rects)).toEqual(CLEAR);
  });

  it('includes the JPEG halo of a logo on the safe line', () => {
    const halo = { x: 5.6, y: 28, width: 1, height: 4, color: [210, 210, 210] };
    expect(analyzeRects([halo, { ...LEFT_LOGO, x: 6 }])).toEqual(CLEAR);
  });
});

describe('uncertain edges', () => {
  const rightPhoto = {
    x: 70,
    y: 10,
    width: 30,
    height: 40,
    color: getGrainColor,
  };

  it('are those that a photo reaches', () => {
    expect(analyzeRects([rightPhoto])).toEqual({
      hints: [],
      uncertainEdges: ['right'],
    });
  });

  it('do not suppress a hint on another edge', () => {
    const result = analyzeRects([rightPhoto, LEFT_LOGO]);
    expect(listHints(result)).toEqual(['margin-content left']);
  });

  it('include an edge with a row of equal dots', () => {
    const dots = buildTopRow([8, 18, 28, 38, 48, 58, 68, 78, 88]);
    expect(analyzeRects(dots)).toEqual({ hints: [], uncertainEdges: ['top'] });
  });

  it('include an edge with a speck too small for a letter', () => {
    const speck = { x: 40, y: 4, width: 0.2, height: 0.2 };
    expect(analyzeRects([speck])).toEqual({
      hints: [],
      uncertainEdges: ['top'],
    });
  });
});

describe('extreme settings', () => {
  it('finds margin content when bleedMm is 0', () => {
    const result = analyzeRects(
      [{ ...LEFT_LOGO, x: 1 }],
      buildCardInputs({ bleedMm: 0 }),
    );
    expect(listHints(result)).toEqual(['margin-content left']);
  });

  it('accepts content inside the trim when safeMm is 0', () => {
    expect(analyzeRects([LEFT_LOGO], buildCardInputs({ safeMm: 0 }))).toEqual(
      CLEAR,
    );
  });

  it('finds content that crosses the trim when safeMm is 0', () => {
    const result = analyzeRects(
      [{ ...LEFT_LOGO, x: 2 }],
      buildCardInputs({ safeMm: 0 }),
    );
    expect(listHints(result)).toEqual(['margin-content left']);
  });

  it('names the nearest edge when safeMm leaves no safe area', () => {
    const result = analyzeRects(
      [{ x: 48, y: 20, width: 4, height: 4 }],
      buildCardInputs({ safeMm: 50 }),
    );
    expect(listHints(result)).toEqual(['margin-content top']);
  });
});
