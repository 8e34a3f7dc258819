import Big from 'big.js';
import { CURRENCIES } from './currencies';
import { DEVICE_SEPARATORS } from './device-locale';
import { convertLength, MM_PER_INCH } from './format-length';
import { countDecimals } from './format-number';
import { NUMBER_LIMITS } from './limits';
import { parseDecimal } from './parse-decimal';

const CURRENCY_CODES = CURRENCIES.map(({ code }) => code).join('|');

/** The unit text that each kind of field accepts before or after the number. */
export const UNIT_PATTERNS = {
  // Minor units ("5p", "5¢") are rejected: ignoring one is a factor of 100.
  money: new RegExp(
    `^([a-z]{0,3}[$£¥]|[\u20A0-\u20C0฿円元]|kr|zł|kč|ft|fr|rs|r|lei|(dollar|euro|pound)s?|each|${CURRENCY_CODES})$`,
    'i',
  ),
  percent: /^%$/,
  multiplier: /^[x×]$/i,
  length: /^(mm|cm|in\.?|inch|inches|"|”|′′|'')$/i,
  weight: /^(g|gsm|g\/m2)$/i,
  days: /^((business|working) )?days?$/i,
  copies: /^(copy|copies|pcs|(flyer|brochure|poster)s?)$/i,
  pages: /^(pp|pages)$/i,
  resolution: /^[dp]pi$/i,
};

const MM_PER_UNIT = { mm: 1, cm: 10 };
// Captures: sign, unit, sign, digits with separators, unit.
const NUMBER_WITH_UNIT =
  /^([+-]?) ?([^\d\s.,+-]*) ?([+-]?)([\d.,](?:[\d.,' /-]*[\d.,])?) ?(.*)$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/([1-9]\d*)$/;

/** Maps full-width and Arabic digits, fractions, spaces and dashes to ASCII, and "12,-" to "12". */
function normalizeNumberText(text) {
  return text
    .replace(/(\d)([¼-¾⅐-⅞])/, '$1 $2')
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/[−–]/g, '-')
    .replace(/(\d)[.,]-+(?![\d-])/, '$1')
    .replace(/⁄/g, '/')
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/\b(kr|fr|rs)\./i, '$1 ')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseFraction(text) {
  const match = FRACTION.exec(text);
  if (!match) {
    return null;
  }
  const [, integer = 0, numerator, denominator] = match;
  return { value: Big(numerator).div(denominator).round(6).plus(integer) };
}

/** Splits `text` into `{ value: Big, unit }`, or returns `{ error }`. */
function parseSignedValue(text, { unitPattern, unitLabel, ...decimalOptions }) {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') {
    return { error: { code: 'empty' } };
  }
  if (/\de[+-]?\d/i.test(normalizedText)) {
    return { error: { code: 'exponent' } };
  }
  const [, leadingSign, prefix, sign, digits, suffix] =
    NUMBER_WITH_UNIT.exec(normalizedText) ?? [];
  if (!digits) {
    return { error: { code: 'not-a-number' } };
  }
  const { value, error } =
    (unitPattern === UNIT_PATTERNS.length && parseFraction(digits)) ||
    parseDecimal(digits, decimalOptions);
  if (error) {
    return { error };
  }
  const unitTexts = [prefix, suffix].filter(Boolean);
  const unknownUnit = unitTexts.find(
    unit =>
      !unitPattern?.test(unit) &&
      unit.toLowerCase() !== unitLabel?.toLowerCase(),
  );
  if (unknownUnit) {
    return { error: { code: 'unknown-unit', unit: unknownUnit } };
  }
  const isNegative = (leadingSign + sign).includes('-') && !value.eq(0);
  return { value: isNegative ? value.neg() : value, unit: unitTexts[0] };
}

function getLimitError(value, { min, max, maxDecimals }) {
  if (countDecimals(value) > maxDecimals) {
    return maxDecimals === 0
      ? { code: 'not-an-integer' }
      : { code: 'too-many-decimals', maxDecimals };
  }
  if (value.lt(min)) {
    return { code: 'below-minimum', limit: min };
  }
  return value.gt(max) ? { code: 'above-maximum', limit: max } : null;
}

/** Tests that `lengthMm` is shown as `limitMm` is in `units`, as 50.01 and 50 mm are both 1.969 in. */
function isRoundedLimit(lengthMm, limitMm, units) {
  return (
    limitMm !== undefined &&
    convertLength(lengthMm, units) === convertLength(limitMm, units)
  );
}

/**
 * Parses the text of any numeric field.
 *
 * @param {string} text
 * @param {object} options
 * @param {object} options.limits `{ min, max, maxDecimals }`, as in NUMBER_LIMITS
 * @param {RegExp} [options.unitPattern] an entry of UNIT_PATTERNS
 * @param {string} [options.unitLabel] the unit that the field shows, also accepted
 * @param {string} [options.lengthUnits] 'mm' or 'in': the unit of a length
 *   typed without one. The value and the limits are then millimetres.
 * @param {string} [options.decimalSeparator] defaults to the device's
 * @returns {{ value: number } | { error: { code: string } }}
 */
export function parseNumber(
  text,
  {
    limits,
    lengthUnits,
    unitPattern = lengthUnits && UNIT_PATTERNS.length,
    unitLabel,
    decimalSeparator = DEVICE_SEPARATORS.decimalSeparator,
  },
) {
  const isInteger = limits.maxDecimals === 0;
  const parsed = parseSignedValue(text, {
    unitPattern,
    unitLabel,
    isInteger,
    decimalSeparator,
  });
  if (parsed.error) {
    return parsed;
  }
  const lengthUnit = lengthUnits && (parsed.unit?.toLowerCase() ?? lengthUnits);
  const value = lengthUnit
    ? parsed.value.times(MM_PER_UNIT[lengthUnit] ?? MM_PER_INCH)
    : parsed.value;
  const error = getLimitError(value, limits);
  if (lengthUnits && isRoundedLimit(value, error?.limit, lengthUnits)) {
    return { value: error.limit };
  }
  return error ? { error } : { value: value.toNumber() };
}

/** Parses a quantity. One outside the limits is clamped and has a `notice`. */
export function parseQuantity(text) {
  const result = parseNumber(text, {
    limits: NUMBER_LIMITS.quantity,
    unitPattern: UNIT_PATTERNS.copies,
  });
  const limit = result.error?.limit;
  return limit === undefined
    ? result
    : { value: limit, notice: { code: 'quantity-clamped', limit } };
}
