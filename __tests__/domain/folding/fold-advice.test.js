import { getFoldAdvice } from '../../../src/domain/folding/fold-advice';

it.each([
  ['saddle-stitch', 68, 100, 'too-many-pages'],
  ['perfect-bound', 24, 100, 'too-few-pages'],
  ['half-fold', 8, 171, 'needs-creasing'],
])(
  'advises on %s with %d pages at %d gsm',
  (foldStyle, pageCount, weightGsm, code) => {
    expect(
      getFoldAdvice({ foldStyle, pageCount, paper: { weightGsm } }).code,
    ).toBe(code);
  },
);

it.each([
  ['saddle-stitch', 64, 100],
  ['perfect-bound', 28, 100],
  ['perfect-bound', 10, 100],
  ['half-fold', 8, 170],
  ['flat', 8, 350],
])(
  'has no advice on %s with %d pages at %d gsm',
  (foldStyle, pageCount, weightGsm) => {
    expect(
      getFoldAdvice({ foldStyle, pageCount, paper: { weightGsm } }),
    ).toBeNull();
  },
);
