import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { formatMoney } from '../../domain/format/format-money';
import { selectQuantitySaving } from '../../store/compare-slice';
import { selectCurrency } from '../../store/data-slice';
import { editJob } from '../../store/job-editor-thunks';
import { compareStrings } from '../../strings/compare';

/** Offers a larger quantity when a discount step makes it cost less in total. */
export function QuantitySavingNotice() {
  const dispatch = useDispatch();
  const currency = useSelector(selectCurrency);
  const quantitySaving = useSelector(selectQuantitySaving);
  if (!quantitySaving) {
    return null;
  }
  const { quantity, total, saving } = quantitySaving;
  return (
    <Notice
      tone="pass"
      title={compareStrings.formatSavingTitle(quantity)}
      message={compareStrings.formatSavingMessage(
        formatMoney(total, currency),
        formatMoney(saving, currency),
      )}
      actions={[
        {
          label: compareStrings.formatApplyQuantityLabel(quantity),
          onPress: () => dispatch(editJob({ quantity })),
        },
      ]}
      testID="quantity-saving-notice"
    />
  );
}
