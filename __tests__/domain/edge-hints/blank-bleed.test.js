import {
  analyzeRects,
  buildCardInputs,
  getGrainColor,
  listHints,
  TEAL,
} from '../../../test/edge-rasters';

const TRIM_RECT = { x: 3, y: 3, width: 94, height: 54 };
const ALL_EDGES = [
  'blank-bleed top',
  'blank-bleed right',
  'blank-bleed bottom',
  'blank-bleed left',
];

it.each([
  ['a plain colour', TEAL],
  ['a pale tint', [251, 245, 230]],
  ['a photo', getGrainColor],
])('flags every edge of %s that stops at the trim', (_, color) => {
  expect(listHints(analyzeRects([{ ...TRIM_RECT, color }]))).toEqual(ALL_EDGES);
});

it('marks the bleed beside the part of the edge that has ink', () => {
  const { hints } = analyzeRects([{ x: 0, y: 20, width: 97, height: 15 }]);
  expect(hints).toEqual([
    {
      kind: 'blank-bleed',
      edge: 'right',
      rect: { x: 97, y: 20, width: 3, height: 15 },
    },
  ]);
});

it('gives one hint for an edge that a fold mark interrupts', () => {
  const foldMark = { x: 50, y: 0, width: 0.4, height: 2 };
  expect(listHints(analyzeRects([TRIM_RECT, foldMark]))).toEqual(ALL_EDGES);
});

it('does not flag a design that is white at its edges', () => {
  expect(analyzeRects([{ x: 10, y: 10, width: 80, height: 40 }]).hints).toEqual(
    [],
  );
});

it('reports a small logo that touches the trim as margin content', () => {
  const result = analyzeRects([{ x: 3, y: 28, width: 5, height: 5 }]);
  expect(listHints(result)).toEqual(['margin-content left']);
});

it('still finds margin content on artwork that stops at the trim', () => {
  const result = analyzeRects([
    { ...TRIM_RECT, color: TEAL },
    { x: 5, y: 28, width: 4, height: 4 },
  ]);
  expect(listHints(result)).toEqual([...ALL_EDGES, 'margin-content left']);
});

it('leaves a file without bleed to the bleed verdict', () => {
  const inputs = {
    ...buildCardInputs(),
    design: { widthPx: 940, heightPx: 540 },
  };
  expect(listHints(analyzeRects([TRIM_RECT], inputs))).not.toContain(
    'blank-bleed top',
  );
});
