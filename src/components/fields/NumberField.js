import { convertLength, formatLength } from '../../domain/format/format-length';
import {
  getCurrencySymbol,
  getRateDecimalCount,
} from '../../domain/format/format-money';
import { formatEditableNumber } from '../../domain/format/format-number';
import { NUMBER_LIMITS } from '../../domain/format/limits';
import { parseNumber, UNIT_PATTERNS } from '../../domain/format/parse-number';
import { describeFieldProblem } from '../../strings/fields';
import { Field } from './Field';

/** A Field over parseNumber. With `isOptional`, empty text is the value null. */
export function NumberField({
  limits,
  unitPattern,
  lengthUnits,
  isOptional,
  ...props
}) {
  const unitLabel = props.prefix ?? props.suffix;
  const parse = text =>
    isOptional && text.trim() === ''
      ? { value: null }
      : parseNumber(text, { limits, unitPattern, unitLabel, lengthUnits });
  return (
    <Field
      parse={parse}
      format={formatEditableNumber}
      inputMode={limits.maxDecimals === 0 ? 'numeric' : 'decimal'}
      selectTextOnFocus
      {...props}
    />
  );
}

export function MoneyField({ currency, ...props }) {
  return (
    <NumberField
      limits={NUMBER_LIMITS.price}
      unitPattern={UNIT_PATTERNS.money}
      prefix={getCurrencySymbol(currency)}
      format={amount =>
        formatEditableNumber(amount, getRateDecimalCount(amount, currency))
      }
      {...props}
    />
  );
}

export function PercentField(props) {
  return (
    <NumberField unitPattern={UNIT_PATTERNS.percent} suffix="%" {...props} />
  );
}

/** Edits a value in millimetres as text in `units`. */
export function LengthField({ units, ...props }) {
  return (
    <NumberField
      // Text typed in one unit must not be read in the other.
      key={units}
      lengthUnits={units}
      suffix={units}
      format={lengthMm => formatEditableNumber(convertLength(lengthMm, units))}
      describeProblem={problem =>
        describeFieldProblem(problem, limitMm => formatLength(limitMm, units))
      }
      {...props}
    />
  );
}
