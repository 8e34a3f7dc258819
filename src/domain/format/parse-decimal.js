import Big from 'big.js';

// "1,250" or "1.2500": a thousands separator, with any digits added, or decimals.
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3,}$/;
// "1,00" or "1,0000": zero decimals, or "1,000" with a digit deleted or added.
const AMBIGUOUS_INTEGER = /^[1-9]\d{0,2}([.,])0+$/;
// Groups of three digits, or the Indian "1,00,000", with one kind of separator.
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?=([ .,']))(?:\1\d{2})*(?:\1\d{3})+$/;
const DECIMAL_NUMBER = /^(.*)([.,])(\d*)$/;

function parseInteger(text) {
  return /^\d+$/.test(text) || GROUPED_INTEGER.test(text)
    ? Big(text.replace(/\D/g, ''))
    : null;
}

function parseWithDecimalMark(text) {
  const match = DECIMAL_NUMBER.exec(text);
  if (!match || !/\d/.test(text)) {
    return null;
  }
  const [, integerText, mark, fractionDigits] = match;
  const integer = parseInteger(integerText || '0');
  return integer && !integerText.includes(mark)
    ? integer.plus(`0.${fractionDigits || 0}`)
    : null;
}

/**
 * Reads unsigned digits with any common separators as `{ value: Big }` or
 * `{ error }`. "1,250" is an integer where `isInteger`. Text with two readings is
 * an `ambiguous` error, unless decimals are allowed and its mark is `decimalSeparator`.
 */
export function parseDecimal(text, { isInteger, decimalSeparator }) {
  const integer = parseInteger(text);
  if (integer && isInteger) {
    return { value: integer };
  }
  const decimal = parseWithDecimalMark(text);
  const ambiguousPattern = isInteger ? AMBIGUOUS_INTEGER : AMBIGUOUS_NUMBER;
  const ambiguousMark = ambiguousPattern.exec(text)?.[1];
  if (ambiguousMark) {
    const readings = [
      Number(text.replace(ambiguousMark, '')),
      decimal.toNumber(),
    ];
    return !isInteger && ambiguousMark === decimalSeparator
      ? { value: decimal }
      : { error: { code: 'ambiguous', readings } };
  }
  const value = integer ?? decimal;
  return value ? { value } : { error: { code: 'not-a-number' } };
}
