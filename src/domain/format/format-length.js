import Big from 'big.js';
import { formatNumber } from './format-number';

export const MM_PER_INCH = 25.4;
export const UNITS = ['mm', 'in'];

const INCH_FRACTION_DENOMINATOR = 16;

/** Converts `lengthMm` to a number in `units`, rounded for display. */
export function convertLength(lengthMm, units) {
  if (units === 'mm') {
    return Big(lengthMm).round(3).toNumber();
  }
  const inches = Big(lengthMm / MM_PER_INCH).round(4);
  // Sixteenths of an inch, such as 0.0625, need the fourth decimal.
  const isFraction = inches.times(INCH_FRACTION_DENOMINATOR).mod(1).eq(0);
  return (isFraction ? inches : inches.round(3)).toNumber();
}

export function formatLength(lengthMm, units) {
  return `${formatNumber(convertLength(lengthMm, units))} ${units}`;
}

export function formatDimensions({ widthMm, heightMm }, units) {
  const widthText = formatNumber(convertLength(widthMm, units));
  return `${widthText} × ${formatLength(heightMm, units)}`;
}
