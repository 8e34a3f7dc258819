import Big from 'big.js';
import { getCurrency } from './currencies';
import { getCurrencyAffixes } from './device-locale';
import { countDecimals, formatNumber } from './format-number';

const UNIT_PRICE_SIGNIFICANT_DIGITS = 3;

function formatAmount(amount, currency, decimalCount) {
  const { prefix, suffix } = getCurrencyAffixes(currency);
  const sign = Big(amount).lt(0) ? '−' : '';
  return sign + prefix + formatNumber(Big(amount).abs(), decimalCount) + suffix;
}

export function getCurrencySymbol(currency) {
  const { prefix, suffix } = getCurrencyAffixes(currency);
  return (prefix + suffix).trim();
}

/** Formats a number or Big to the currency's minor unit. */
export function formatMoney(amount, currency) {
  return formatAmount(amount, currency, getCurrency(currency).digits);
}

/** Formats a signed amount: "+€12.00" or "−€3.50". */
export function formatMoneyDifference(amount, currency) {
  return (Big(amount).lt(0) ? '' : '+') + formatMoney(amount, currency);
}

export function getRateDecimalCount(rate, currency) {
  return Math.max(getCurrency(currency).digits, countDecimals(rate));
}

/** Formats a price-list rate as entered, never rounded to the minor unit. */
export function formatRate(rate, currency) {
  return formatAmount(rate, currency, getRateDecimalCount(rate, currency));
}

export function formatUnitPrice(unitPrice, currency) {
  const exponent = Big(unitPrice).e;
  const decimalCount = Math.max(
    getCurrency(currency).digits,
    UNIT_PRICE_SIGNIFICANT_DIGITS - 1 - exponent,
  );
  return formatAmount(unitPrice, currency, decimalCount);
}
