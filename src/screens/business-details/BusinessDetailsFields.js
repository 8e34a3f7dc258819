import Big from 'big.js';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Field } from '../../components/fields/Field';
import { createFieldBinder } from '../../components/fields/field-binder';
import { FieldRow } from '../../components/fields/FieldFrame';
import { PercentField } from '../../components/fields/NumberField';
import { Notice } from '../../components/Notice';
import { Caption, Heading } from '../../components/Text';
import { formatMoney } from '../../domain/format/format-money';
import { NUMBER_LIMITS } from '../../domain/format/limits';
import { parseText } from '../../domain/format/parse-text';
import { addTax } from '../../domain/quote/add-tax';
import { MAX_DETAIL_LENGTHS } from '../../domain/quote/business-details';
import { selectCurrency } from '../../store/data-slice';
import { businessDetailsStrings as strings } from '../../strings/business-details';

const EXAMPLE_AMOUNT = Big(100);

function TaxExample({ taxPct }) {
  const currency = useSelector(selectCurrency);
  const { grossAmount } = addTax(EXAMPLE_AMOUNT, { taxPct, currency });
  const message = strings.formatTaxExample(
    formatMoney(EXAMPLE_AMOUNT, currency),
    formatMoney(grossAmount, currency),
  );
  return <Notice message={message} />;
}

export function BusinessDetailsFields({ settings, isValid, onChange }) {
  const bindField = createFieldBinder(settings, onChange);

  function getTextFieldProps(name) {
    return {
      ...bindField(name, strings[name]),
      parse: text => parseText(text, MAX_DETAIL_LENGTHS[name]),
      autoCorrect: false,
    };
  }

  return (
    <>
      <Card>
        <Heading>{strings.business}</Heading>
        <Caption>{strings.introduction}</Caption>
        <Field autoCapitalize="words" {...getTextFieldProps('businessName')} />
        <Field
          autoCapitalize="none"
          hint={strings.contactHint}
          {...getTextFieldProps('businessContact')}
        />
      </Card>
      <Card>
        <Heading>{strings.tax}</Heading>
        <FieldRow>
          <Field
            hint={strings.taxLabelHint}
            {...getTextFieldProps('taxLabel')}
          />
          <PercentField
            isOptional
            limits={NUMBER_LIMITS.proportionPct}
            hint={strings.taxPctHint}
            {...bindField('taxPct', strings.taxPct)}
          />
        </FieldRow>
        {isValid && settings.taxPct !== null && (
          <TaxExample taxPct={settings.taxPct} />
        )}
      </Card>
    </>
  );
}
