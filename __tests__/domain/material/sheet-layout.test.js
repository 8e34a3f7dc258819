import { getSheetLayout } from '../../../src/domain/material/sheet-layout';

const getLayout = (widthMm, heightMm) =>
  getSheetLayout({ widthMm, heightMm }, { width: 400, height: 330 });

test('the height of the view limits a portrait sheet', () => {
  expect(getLayout(100, 200)).toMatchObject({ width: 132, height: 264 });
});

test('the width of the view limits a landscape sheet', () => {
  expect(getLayout(200, 100)).toMatchObject({ width: 312, height: 156 });
});

test.each([
  ['a card is 5 mm to scale', 104, 52, 15],
  ['a poster stays visible', 594, 841, 8],
  ['a label is a quarter of its short side', 24, 12, 39],
])('the corner radius of %s', (_, widthMm, heightMm, expected) => {
  expect(getLayout(widthMm, heightMm).roundCornerRadius).toBe(expected);
});
