import { describeWarnings } from '../../src/strings/fit-status';
import { buildFit } from '../../test/fit-builders';

it('lists a warning that both sides have once', () => {
  expect(describeWarnings([buildFit(), buildFit({ side: 'back' })])).toBe(
    'Both sides · Safe margin: Verify visually\nKeep text and logos 3 mm inside the trim.',
  );
});

it.each([
  ['flat', /^Back · Safe margin/],
  ['tri-fold', /^Inside · Safe margin/],
  ['saddle-stitch', /^Back cover · Safe margin/],
])(
  'names the one side of a %s job that has a warning',
  (foldStyle, expected) => {
    const fits = [
      buildFit({ foldStyle, isSafeMarginConfirmed: true }),
      buildFit({ foldStyle, side: 'back' }),
    ];

    expect(describeWarnings(fits)).toMatch(expected);
  },
);
