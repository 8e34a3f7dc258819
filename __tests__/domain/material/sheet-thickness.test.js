import { getSheetThicknessMm } from '../../../src/domain/material/sheet-thickness';

test.each([
  [250, 'gloss', 0.2],
  [170, 'silk', 0.153],
  [300, 'matte', 0.3],
  [100, 'uncoated', 0.122],
])('%d gsm %s paper is %d mm thick', (weightGsm, coating, expectedMm) => {
  expect(getSheetThicknessMm({ weightGsm, coating })).toBeCloseTo(
    expectedMm,
    6,
  );
});
