import Big from 'big.js';
import { formatEditableNumber, formatNumber } from './format-number';

export const MM_PER_INCH = 25.4;
export const UNITS = ['mm', 'in'];

const INCH_FRACTION_DENOMINATOR = 16;

/** Converts `lengthMm` to a number in `units`, rounded for display. */
export function convertLength(lengthMm, units) {
  if (units === 'mm') {
    return Big(lengthMm).round(3).toNumber();
  }
  const inches = Big(lengthMm).div(MM_PER_INCH).round(4);
  // Sixteenths of an inch, such as 0.0625, need the fourth decimal.
  const isFraction = inches.times(INCH_FRACTION_DENOMINATOR).mod(1).eq(0);
  return (isFraction ? inches : inches.round(3)).toNumber();
}

export function formatLength(lengthMm, units) {
  return `${formatNumber(convertLength(lengthMm, units))} ${units}`;
}

/** Formats "841 × 1189 mm", ungrouped because "1.189 mm" reads as a fraction. */
export function formatDimensions({ widthMm, heightMm }, units) {
  const formatSide = lengthMm =>
    formatEditableNumber(convertLength(lengthMm, units));
  return `${formatSide(widthMm)} × ${formatSide(heightMm)} ${units}`;
}
