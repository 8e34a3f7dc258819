import { useDispatch, useSelector } from 'react-redux';
import { FieldRow } from '../../../components/fields/FieldFrame';
import { MoneyField } from '../../../components/fields/NumberField';
import { upsertFoldCharge } from '../../../domain/price-list/shop-pricing';
import { selectWorkingPriceList } from '../../../store/price-list-editor-slice';
import { editPriceList } from '../../../store/price-list-thunks';
import { FOLD_STYLE_LABELS } from '../../../strings/job';
import { priceListStrings } from '../../../strings/price-list';
import { shopPricingStrings } from '../../../strings/shop-pricing';
import { FormSheet } from './FormSheet';

/** The form that edits `charge`. An empty field is a price of zero. */
export function FoldChargeSheet({ charge, onClose }) {
  const dispatch = useDispatch();
  const priceList = useSelector(selectWorkingPriceList);
  const fieldProps = {
    currency: priceList.currency,
    isOptional: true,
    placeholder: '0',
  };

  function saveCharge({ perCopy, flatFee }) {
    const foldCharges = upsertFoldCharge(priceList, {
      ...charge,
      perCopy: perCopy ?? 0,
      flatFee: flatFee ?? 0,
    });
    dispatch(editPriceList({ foldCharges }));
  }

  return (
    <FormSheet
      title={FOLD_STYLE_LABELS[charge.foldStyle]}
      note={shopPricingStrings.foldChargeNote}
      initialValues={{
        perCopy: charge.perCopy || null,
        flatFee: charge.flatFee || null,
      }}
      renderFields={bindField => (
        <FieldRow>
          <MoneyField
            {...bindField('perCopy', priceListStrings.pricePerCopy)}
            {...fieldProps}
          />
          <MoneyField
            {...bindField('flatFee', priceListStrings.flatFee)}
            {...fieldProps}
          />
        </FieldRow>
      )}
      onSubmit={saveCharge}
      onClose={onClose}
    />
  );
}
