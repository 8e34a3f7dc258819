import { getMaterialAdvice } from '../../../src/domain/material/material-advice';

function getAdvice({ kinds = [], inkLevel = 'light', ...paper }) {
  return getMaterialAdvice({
    paper: { weightGsm: 170, coating: 'silk', texture: 'smooth', ...paper },
    finishes: kinds.map(kind => ({ kind })),
    inkTier: { level: inkLevel },
  });
}

test('coated paper takes every finish and heavy ink without advice', () => {
  const kinds = ['laminate-matte', 'spot-uv', 'foil', 'round-corners'];

  expect(getAdvice({ kinds, inkLevel: 'heavy' })).toEqual([]);
});

test('thin, textured, uncoated paper has no advice on its own', () => {
  expect(
    getAdvice({ weightGsm: 80, texture: 'felt', coating: 'uncoated' }),
  ).toEqual([]);
});

test('spot UV on uncoated paper has advice', () => {
  expect(getAdvice({ coating: 'uncoated', kinds: ['spot-uv'] })).toEqual([
    'spotUvOnUncoated',
  ]);
});

test('spot UV on laminated uncoated paper has no advice', () => {
  expect(
    getAdvice({ coating: 'uncoated', kinds: ['laminate-matte', 'spot-uv'] }),
  ).toEqual([]);
});

test.each([
  ['felt', ['laminateOnTexture']],
  ['linen', ['laminateOnTexture']],
  ['recycled', []],
])('laminate on %s paper gives %j', (texture, expected) => {
  expect(getAdvice({ texture, kinds: ['laminate-gloss'] })).toEqual(expected);
});

test.each([
  [100, ['laminateOnThinPaper']],
  [101, []],
])('laminate on %d gsm gives %j', (weightGsm, expected) => {
  expect(getAdvice({ weightGsm, kinds: ['laminate-matte'] })).toEqual(expected);
});

test('heavy ink on uncoated paper has advice', () => {
  expect(getAdvice({ coating: 'uncoated', inkLevel: 'heavy' })).toEqual([
    'heavyInkOnUncoated',
  ]);
});
