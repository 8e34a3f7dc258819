import {
  describeExport,
  describeVerdicts,
} from '../../src/strings/fit-verdicts';
import { buildFit } from '../../test/fit-builders';

function describeCheck(check, widthPx, heightPx) {
  const rows = describeVerdicts(buildFit({ design: { widthPx, heightPx } }));
  return rows.find(row => row.check === check);
}

it('gives the export size for a design without bleed', () => {
  expect(describeCheck('bleed', 1748, 2480)).toMatchObject({
    finding:
      'No bleed. The shape is A5 as trimmed; it needs 3 mm more on every edge.',
    fix: 'Extend the background; do not scale up. Export at 1819 × 2551 px (154 × 216 mm).',
  });
});

it.each([
  [2000, 2000, '216 × 216 mm, so its sides are cropped.'],
  [1000, 2000, '154 × 308 mm, so its top and bottom are cropped.'],
])('says how %i × %i px is cropped', (widthPx, heightPx, expectedText) => {
  expect(describeCheck('bleed', widthPx, heightPx).finding).toContain(
    expectedText,
  );
});

it('gives the DPI found and the DPI needed', () => {
  expect(describeCheck('dpi', 600, 850).finding).toMatch(
    /^99 DPI, minimum 300/,
  );
});

it('blames the missing bleed for the DPI of a 300 DPI export at trim size', () => {
  expect(describeCheck('dpi', 1748, 2480).finding).toBe(
    '288 DPI, minimum 300, because it is enlarged to fill the bleed. Adding bleed fixes this too.',
  );
});

it('does not blame the missing bleed for the DPI of a 200 DPI export', () => {
  expect(describeCheck('dpi', 1165, 1654).finding).toBe(
    '192 DPI, minimum 300. Fine detail may print soft.',
  );
});

it('gives no fix for a pass', () => {
  expect(describeCheck('dpi', 1819, 2551).fix).toBeNull();
});

it('gives only the orientation fix while orientation fails', () => {
  const fit = buildFit({ design: { widthPx: 850, heightPx: 600 } });

  const rowsWithFix = describeVerdicts(fit).filter(row => row.fix);

  expect(rowsWithFix.map(row => row.check)).toEqual(['orientation']);
});

it('gives the export size in inches', () => {
  const trimSize = { widthMm: 215.9, heightMm: 279.4 };

  expect(
    describeExport(buildFit({ trimSize, units: 'in', bleedMm: 3.175 })),
  ).toBe('Export at 2625 × 3375 px (8.75 × 11.25 in).');
});

it('says when no accepted file can reach 150 DPI', () => {
  const trimSize = { widthMm: 1000, heightMm: 3000 };

  expect(describeExport(buildFit({ trimSize }))).toMatch(
    /113 DPI at this size\. Ask your printer to check the resolution\.$/,
  );
});
