import { useDispatch, useSelector } from 'react-redux';
import { MoneyField } from '../../../components/fields/NumberField';
import { selectWorkingPriceList } from '../../../store/price-list-editor-slice';
import { editPriceList } from '../../../store/price-list-thunks';
import { shopPricingStrings as strings } from '../../../strings/shop-pricing';
import { FormSheet } from './FormSheet';

export function MinimumChargeSheet({ onClose }) {
  const dispatch = useDispatch();
  const { minimumCharge, currency } = useSelector(selectWorkingPriceList);
  return (
    <FormSheet
      title={strings.minimumCharge}
      note={strings.minimumChargeNote}
      initialValues={{ minimumCharge }}
      renderFields={bindField => (
        <MoneyField
          {...bindField('minimumCharge', strings.minimumChargeField)}
          currency={currency}
          isOptional
          placeholder="0"
        />
      )}
      onSubmit={values => dispatch(editPriceList(values))}
      onClose={onClose}
    />
  );
}
