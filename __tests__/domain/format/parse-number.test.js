import fc from 'fast-check';
import { NUMBER_LIMITS } from '../../../src/domain/format/limits';
import {
  parseNumber,
  parseQuantity,
  UNIT_PATTERNS,
} from '../../../src/domain/format/parse-number';

function parseAmount(text, decimalSeparator = '.') {
  return parseNumber(text, {
    limits: NUMBER_LIMITS.price,
    unitPattern: UNIT_PATTERNS.money,
    decimalSeparator,
  });
}

function parseSize(text, lengthUnits) {
  return parseNumber(text, { limits: NUMBER_LIMITS.sizeMm, lengthUnits });
}

describe.each(['.', ','])(
  'an amount where the decimal separator is "%s"',
  separator => {
    it.each([
      ['0.05', 0.05],
      ['0,05', 0.05],
      ['.05', 0.05],
      ['€ 0.05', 0.05],
      ['0,050', 0.05],
      ['1,234.50', 1234.5],
      ['1.234,50', 1234.5],
      ['1 234,5', 1234.5],
      ['1\u202F234,5\u00A0€', 1234.5],
      ['1’234.50', 1234.5],
      ['1,00,000.50', 100000.5],
      ['1,234,567', 1234567],
      ['$.05', 0.05],
      ['US$5', 5],
      ['5 eur', 5],
      ['kr. 12,50', 12.5],
      ['400 dollars', 400],
      ['$0.05 each', 0.05],
      ['12,-', 12],
      ['CHF 12.–', 12],
      ['  7  ', 7],
      ['5.', 5],
      ['+5', 5],
      ['-0', 0],
      ['１２．５', 12.5],
      ['١٢٫٥', 12.5],
      ['0.000001', 0.000001],
      ['999999999', 999999999],
    ])('reads %j as %d', (text, value) => {
      expect(parseAmount(text, separator)).toEqual({ value });
    });

    it.each([
      ['', 'empty'],
      ['  ', 'empty'],
      ['abc', 'not-a-number'],
      ['1e3', 'exponent'],
      ['-5', 'below-minimum'],
      ['€−5', 'below-minimum'],
      ['-€5', 'below-minimum'],
      ['1000000000', 'above-maximum'],
      ['0.0000001', 'too-many-decimals'],
      ['.', 'not-a-number'],
      ['1.2.3', 'not-a-number'],
      ['1 5', 'not-a-number'],
      ['5k', 'unknown-unit'],
      ['5p', 'unknown-unit'],
      ['5¢', 'unknown-unit'],
      ['5%', 'unknown-unit'],
      ['3-5', 'not-a-number'],
      ['1/2', 'not-a-number'],
      ['0x10', 'unknown-unit'],
      ['Infinity', 'not-a-number'],
    ])('rejects %j as %s', (text, code) => {
      expect(parseAmount(text, separator).error.code).toBe(code);
    });

    it('reads the full stop of an abbreviation as part of the currency', () => {
      expect(parseAmount('Rs.50', separator)).toEqual({ value: 50 });
    });
  },
);

describe('an amount with one mark before three digits', () => {
  it.each([
    ['1,250', ','],
    ['1.250', '.'],
  ])(
    'reads %s as 1.25 where the decimal separator is "%s"',
    (text, separator) => {
      expect(parseAmount(text, separator)).toEqual({ value: 1.25 });
    },
  );

  it.each([
    ['1,250', '.'],
    ['1.250', ','],
  ])(
    'reports %s as ambiguous where the decimal separator is "%s"',
    (text, separator) => {
      expect(parseAmount(text, separator)).toEqual({
        error: { code: 'ambiguous', readings: [1250, 1.25] },
      });
    },
  );
});

it('reports a grouped amount with a digit added as ambiguous', () => {
  expect(parseAmount('1,5000', '.')).toEqual({
    error: { code: 'ambiguous', readings: [15000, 1.5] },
  });
});

it('reads back any euro amount as any locale formats it', () => {
  const locales = fc.constantFrom(
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'nl-NL',
    'ar-EG',
  );
  fc.assert(
    fc.property(fc.integer({ min: 0 }), locales, (cents, locale) => {
      const text = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: 'EUR',
      }).format(cents / 100);
      expect(parseAmount(text)).toEqual({ value: cents / 100 });
    }),
  );
});

it('answers any text with either a value or an error', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0159.,\' -+/e€"½') });
  fc.assert(
    fc.property(texts, text => {
      expect(Object.keys(parseSize(text, 'in')).join()).toMatch(
        /^(value|error)$/,
      );
    }),
    { numRuns: 3000 },
  );
});

it.each([
  ['50', 50],
  ['50%', 50],
  ['12,5', 12.5],
])('reads the percentage %j as %d', (text, value) => {
  const options = {
    limits: NUMBER_LIMITS.surchargePct,
    unitPattern: UNIT_PATTERNS.percent,
  };
  expect(parseNumber(text, options)).toEqual({ value });
});

describe('a length', () => {
  it.each([
    ['210', 'mm', 210],
    ['210 mm', 'in', 210],
    ['21cm', 'mm', 210],
    ['8.5', 'in', 215.9],
    ['8.5"', 'mm', 215.9],
    ['8.5″', 'mm', 215.9],
    ["8.5''", 'mm', 215.9],
    ['8 1/2', 'in', 215.9],
    ['8-1/2 in', 'in', 215.9],
    ['8½', 'in', 215.9],
    ['1/2', 'in', 12.7],
  ])('reads %j in a field of %s as %d mm', (text, units, value) => {
    expect(parseSize(text, units)).toEqual({ value });
  });

  it('reads the rounded inches of a limit as that limit', () => {
    const options = { limits: NUMBER_LIMITS.safeMm, lengthUnits: 'in' };
    expect(parseNumber('1.969', options)).toEqual({ value: 50 });
  });

  it('names a unit that it cannot convert', () => {
    expect(parseSize('3 ft', 'in')).toEqual({
      error: { code: 'unknown-unit', unit: 'ft' },
    });
  });

  it('applies the limits after converting to millimetres', () => {
    expect(parseSize('200', 'in')).toEqual({
      error: { code: 'above-maximum', limit: 5000 },
    });
  });
});

describe('a quantity', () => {
  it.each([
    '1000',
    '1,000',
    '1.000',
    '1 000',
    '1000.00',
    '1000 copies',
    '1000 flyers',
  ])('reads %j as 1000', text => {
    expect(parseQuantity(text)).toEqual({ value: 1000 });
  });

  it.each([
    ['250000', 100000],
    ['0', 1],
    ['-5', 1],
  ])('clamps %j to %d with a notice', (text, limit) => {
    expect(parseQuantity(text)).toEqual({
      value: limit,
      notice: { code: 'quantity-clamped', limit },
    });
  });

  it.each([
    ['1,0000', [10000, 1]],
    ['10,00', [1000, 10]],
    ['1.00', [100, 1]],
  ])('reports the misplaced separator in %j as ambiguous', (text, readings) => {
    expect(parseQuantity(text)).toEqual({
      error: { code: 'ambiguous', readings },
    });
  });

  it.each([
    ['2.5', 'not-an-integer'],
    ['', 'empty'],
    ['abc', 'not-a-number'],
    ['1e3', 'exponent'],
  ])('rejects %j as %s', (text, code) => {
    expect(parseQuantity(text)).toEqual({ error: { code } });
  });
});
