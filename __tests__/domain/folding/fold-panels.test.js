import { getFoldPanels } from '../../../src/domain/folding/fold-panels';

const trimSize = { widthMm: 297, heightMm: 210 };

function listPanelValues(foldStyle, side, key) {
  return getFoldPanels({ foldStyle, trimSize, side }).map(panel => panel[key]);
}

describe('getFoldPanels', () => {
  it.each([
    ['half-fold', 'front', [148.5, 148.5]],
    ['tri-fold', 'front', [97, 100, 100]],
    ['tri-fold', 'back', [100, 100, 97]],
    ['z-fold', 'front', [99, 99, 99]],
    ['gate-fold', 'front', [73.25, 150.5, 73.25]],
  ])('divides an A4 %s on the %s into %j mm', (foldStyle, side, expected) => {
    expect(listPanelValues(foldStyle, side, 'lengthMm')).toEqual(expected);
  });

  it.each([
    ['half-fold', 'front', ['back', 'front']],
    ['tri-fold', 'front', ['flap', 'back', 'front']],
    ['z-fold', 'front', ['inside', 'inside', 'front']],
    ['z-fold', 'back', ['inside', 'inside', 'back']],
    ['gate-fold', 'front', ['frontRight', 'back', 'frontLeft']],
  ])('names the panels of a %s on the %s %j', (foldStyle, side, expected) => {
    expect(listPanelValues(foldStyle, side, 'role')).toEqual(expected);
  });

  it('numbers a tri-fold 5, 6, 1 outside and 2, 3, 4 inside', () => {
    expect(listPanelValues('tri-fold', 'front', 'pageNumber')).toEqual([
      5, 6, 1,
    ]);
    expect(listPanelValues('tri-fold', 'back', 'pageNumber')).toEqual([
      2, 3, 4,
    ]);
  });
});
