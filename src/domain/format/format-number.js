import Big from 'big.js';
import { DEVICE_SEPARATORS } from './device-locale';

const { groupSeparator, decimalSeparator } = DEVICE_SEPARATORS;

export function countDecimals(value) {
  const [, fractionDigits = ''] = Big(value).toFixed().split('.');
  return fractionDigits.length;
}

/**
 * Formats a number or Big with the device's separators. Without `decimalCount`
 * every decimal of `value` is shown.
 */
export function formatNumber(value, decimalCount) {
  const [integerDigits, fractionDigits] = Big(value)
    .toFixed(decimalCount)
    .split('.');
  const groupedDigits = integerDigits.replace(
    /\B(?=(\d{3})+$)/g,
    groupSeparator,
  );
  return fractionDigits
    ? groupedDigits + decimalSeparator + fractionDigits
    : groupedDigits;
}

/** Formats a field's text, ungrouped because an edit can turn a group separator into a decimal mark. */
export function formatEditableNumber(value, decimalCount) {
  return Big(value).toFixed(decimalCount).replace('.', decimalSeparator);
}

export function formatPercent(valuePct) {
  return `${formatNumber(valuePct)}%`;
}
