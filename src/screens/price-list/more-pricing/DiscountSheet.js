import { useDispatch, useSelector } from 'react-redux';
import { FieldRow } from '../../../components/fields/FieldFrame';
import {
  NumberField,
  PercentField,
} from '../../../components/fields/NumberField';
import { useDialog } from '../../../components/overlays/OverlayProvider';
import { NUMBER_LIMITS } from '../../../domain/format/limits';
import {
  insertDiscount,
  parseDiscountQuantity,
} from '../../../domain/price-list/shop-pricing';
import { selectWorkingPriceList } from '../../../store/price-list-editor-slice';
import { editPriceList } from '../../../store/price-list-thunks';
import { describeFieldProblem } from '../../../strings/fields';
import { shopPricingStrings as strings } from '../../../strings/shop-pricing';
import { FormSheet } from './FormSheet';

const BLANK_DISCOUNT = { minQuantity: null, discountPct: null };

function describeQuantityProblem(problem) {
  return problem.code === 'duplicate-quantity'
    ? strings.formatDuplicateQuantityMessage(problem.quantity)
    : describeFieldProblem(problem);
}

/** The form that edits `discount`, or adds one when there is none. */
export function DiscountSheet({ discount, onClose }) {
  const dispatch = useDispatch();
  const { confirmAction } = useDialog();
  const { quantityDiscounts } = useSelector(selectWorkingPriceList);
  const otherDiscounts = quantityDiscounts.filter(other => other !== discount);
  const setDiscounts = discounts =>
    dispatch(editPriceList({ quantityDiscounts: discounts }));

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: strings.formatDeleteDiscountTitle(discount),
      actionLabel: strings.deleteDiscount,
    });
    if (isConfirmed) {
      setDiscounts(otherDiscounts);
      onClose();
    }
  }

  return (
    <FormSheet
      title={discount ? strings.editDiscount : strings.addDiscount}
      note={strings.discountNote}
      initialValues={discount ?? BLANK_DISCOUNT}
      renderFields={bindField => (
        <FieldRow>
          <NumberField
            {...bindField('minQuantity', strings.minQuantity)}
            limits={NUMBER_LIMITS.quantity}
            parse={text => parseDiscountQuantity(text, otherDiscounts)}
            describeProblem={describeQuantityProblem}
          />
          <PercentField
            {...bindField('discountPct', strings.discount)}
            limits={NUMBER_LIMITS.proportionPct}
          />
        </FieldRow>
      )}
      onSubmit={values => setDiscounts(insertDiscount(otherDiscounts, values))}
      onDelete={discount && confirmDelete}
      onClose={onClose}
    />
  );
}
