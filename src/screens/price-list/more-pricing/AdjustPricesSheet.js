import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { FormContext, useForm } from '../../../components/fields/use-form';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Heading } from '../../../components/Text';
import { formatRate } from '../../../domain/format/format-money';
import {
  adjustPrices,
  getRecordPrices,
} from '../../../domain/price-list/adjust-prices';
import { selectWorkingPriceList } from '../../../store/price-list-editor-slice';
import { editPriceList } from '../../../store/price-list-thunks';
import { showMessage } from '../../../store/session-slice';
import { shopPricingStrings as strings } from '../../../strings/shop-pricing';
import { spacing } from '../../../theme';
import { useDiscardConfirmation } from '../use-discard-confirmation';
import { AdjustmentFields } from './AdjustmentFields';

// One height for every group, so that the controls do not move between groups.
const BODY_HEIGHT = 470;
const INITIAL_VALUES = {
  group: 'sizes',
  direction: 'raise',
  magnitudePct: null,
};

function formatPrices(group, record, currency) {
  const [rate, flatFee] = getRecordPrices(group, record);
  return (flatFee ? [rate, flatFee] : [rate])
    .map(amount => formatRate(amount, currency))
    .join(' + ');
}

/** Raises or lowers one group's prices by a percentage, previewing each new price. */
export function AdjustPricesSheet({ onClose }) {
  const dispatch = useDispatch();
  const form = useForm();
  const { fontScale } = useWindowDimensions();
  const priceList = useSelector(selectWorkingPriceList);
  const [values, setValues] = useState(INITIAL_VALUES);
  const { currency } = priceList;
  const { group, direction } = values;
  const magnitudePct = form.hasInvalidField ? 0 : values.magnitudePct ?? 0;
  const changePct = direction === 'lower' ? -magnitudePct : magnitudePct;
  const { records = priceList[group], error } = useMemo(
    () => adjustPrices(priceList, group, changePct),
    [priceList, group, changePct],
  );
  const confirmClose = useDiscardConfirmation({
    hasChanges: values.magnitudePct !== null,
    onClose,
  });

  function applyAdjustment() {
    if (form.validateFields() && !error) {
      dispatch(editPriceList({ [group]: records }));
      dispatch(showMessage(strings.formatAdjustedMessage(group, changePct)));
      onClose();
    }
  }

  function renderItem({ item, index }) {
    const previousText = formatPrices(group, priceList[group][index], currency);
    const text = formatPrices(group, item, currency);
    return (
      <ListRow
        accessible
        title={strings.formatRecordTitle(item)}
        isTitleBold
        detail={
          text !== previousText && strings.formatPreviousPrice(previousText)
        }
        value={text}
        testID="adjusted-price"
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <FormContext value={form.registerInvalidField}>
        <AdjustmentFields
          values={values}
          onChange={changes => setValues({ ...values, ...changes })}
        />
      </FormContext>
      {error ? (
        <Notice
          tone="warn"
          message={strings.adjustmentErrors[error.code](error, currency)}
        />
      ) : (
        <Heading>{strings.preview}</Heading>
      )}
    </View>
  );

  const footer = (
    <Button
      label={strings.apply}
      variant={form.hasInvalidField || error ? 'blocked' : 'primary'}
      onPress={applyAdjustment}
      style={styles.button}
    />
  );

  return (
    <BottomSheet
      title={strings.adjustPrices}
      footer={footer}
      onClose={confirmClose}
    >
      <View style={[styles.body, { height: BODY_HEIGHT * fontScale }]}>
        <FlashList
          data={records}
          renderItem={renderItem}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header}
          ItemSeparatorComponent={Divider}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  button: { flexGrow: 1 },
});
