import { findTwoSidedMode } from '../../../src/domain/price-list/find-two-sided-mode';

const BLACK = { id: 'black', sides: 1, multiplier: 1 };
const COLOR = { id: 'color', sides: 1, multiplier: 1.5 };
const DUPLEX_BLACK = { id: 'duplex-black', sides: 2, multiplier: 1.8 };
const DUPLEX_COLOR = { id: 'duplex-color', sides: 2, multiplier: 2.7 };
const ALL_MODES = [BLACK, DUPLEX_BLACK, COLOR, DUPLEX_COLOR];

it.each([
  ['black with two-sided black', ALL_MODES, BLACK, DUPLEX_BLACK],
  ['colour with two-sided colour', ALL_MODES, COLOR, DUPLEX_COLOR],
  [
    'any mode with the only two-sided one',
    [BLACK, COLOR, DUPLEX_COLOR],
    BLACK,
    DUPLEX_COLOR,
  ],
])('pairs %s', (description, colorModes, colorMode, expected) => {
  expect(findTwoSidedMode(colorModes, colorMode)).toBe(expected);
});

it('returns null without a two-sided mode', () => {
  expect(findTwoSidedMode([BLACK, COLOR], COLOR)).toBeNull();
});

it('prefers the same ink to the same price rank', () => {
  const black = { ...BLACK, isBlackOnly: true };
  const duplexBlack = { ...DUPLEX_BLACK, isBlackOnly: true };

  expect(findTwoSidedMode([black, duplexBlack, DUPLEX_COLOR], black)).toBe(
    duplexBlack,
  );
});
