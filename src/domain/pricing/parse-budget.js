import { getCurrency } from '../format/currencies';
import { NUMBER_LIMITS } from '../format/limits';
import { parseNumber, UNIT_PATTERNS } from '../format/parse-number';

const DIGITS_PER_GROUP = 3;

function parseAmount(text, limits) {
  return parseNumber(text, { limits, unitPattern: UNIT_PATTERNS.money });
}

/**
 * Parses a budget; empty text is null. Unlike a rate, a budget of "1,250" is
 * ambiguous only in a currency with three decimals.
 */
export function parseBudget(text, currency) {
  const result = parseAmount(text, NUMBER_LIMITS.price);
  const errorCode = result.error?.code;
  if (errorCode === 'empty') {
    return { value: null };
  }
  const isGroupedInteger =
    errorCode === 'ambiguous' &&
    getCurrency(currency).digits < DIGITS_PER_GROUP;
  return isGroupedInteger
    ? parseAmount(text, { ...NUMBER_LIMITS.price, maxDecimals: 0 })
    : result;
}
