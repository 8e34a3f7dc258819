import {
  formatSvgPath,
  getProofGuides,
} from '../../../src/domain/preflight/proof-guides';
import { buildFit } from '../../../test/fit-builders';

const A4_LANDSCAPE = { widthMm: 297, heightMm: 210 };

it('has no fold guide for a flat job', () => {
  const { guides } = getProofGuides(buildFit(), 'flat');

  expect(guides.map(guide => guide.name)).toEqual(['bleed', 'trim', 'safe']);
});

it.each([
  ['front', 'M100 3L100 213M200 3L200 213'],
  ['back', 'M103 3L103 213M203 3L203 213'],
])(
  'offsets the creases on the %s of a tri-fold by the bleed',
  (side, expectedPath) => {
    const fit = { ...buildFit({ trimSize: A4_LANDSCAPE }), side };

    const { polylines } = getProofGuides(fit, 'tri-fold').guides.at(-1);

    expect(formatSvgPath(polylines, { scale: 1, x: 0, y: 0 })).toBe(
      expectedPath,
    );
  },
);

it('scales a guide and then offsets it', () => {
  const [, trimGuide] = getProofGuides(buildFit(), 'flat').guides;

  expect(formatSvgPath(trimGuide.polylines, { scale: 2, x: 10, y: 20 })).toBe(
    'M16 26L312 26L312 446L16 446L16 26',
  );
});
