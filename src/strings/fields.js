import {
  formatEditableNumber,
  formatNumber,
} from '../domain/format/format-number';

const MESSAGES_BY_CODE = {
  empty: () => 'Enter a number.',
  'not-a-number': () => 'That is not a number. Use digits.',
  'unknown-unit': ({ unit }) => `This field does not take “${unit}”.`,
  exponent: () => 'Write the number in full, without “e”.',
  'not-an-integer': () => 'Enter a whole number.',
  'too-many-decimals': ({ maxDecimals }) =>
    `Use at most ${maxDecimals} decimal places.`,
  ambiguous: ({ readings }) =>
    `Do you mean ${readings
      .map(reading => formatEditableNumber(reading))
      .join(' or ')}? Type it that way.`,
  'below-minimum': ({ limit }, formatLimit) =>
    limit === 0
      ? 'This cannot be negative.'
      : `Enter at least ${formatLimit(limit)}.`,
  'above-maximum': ({ limit }, formatLimit) =>
    `Enter at most ${formatLimit(limit)}.`,
  'quantity-clamped': ({ limit }) =>
    `Quantity set to ${formatNumber(limit)}, the ${
      limit === 1 ? 'smallest' : 'largest'
    } run.`,
  'too-long': ({ length, maxLength }) =>
    `Use at most ${maxLength} characters. This has ${length}.`,
  'empty-label': () => 'Enter a name.',
  'duplicate-label': ({ label }) => `The name “${label}” is already in use.`,
  'not-a-color': () => 'Enter a colour code such as #F7F0DF.',
};

/** Describes an `error` or `notice` from the parsers in domain/format. */
export function describeFieldProblem(problem, formatLimit = formatNumber) {
  return MESSAGES_BY_CODE[problem.code](problem, formatLimit);
}
