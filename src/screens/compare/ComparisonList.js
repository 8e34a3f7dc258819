import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { ListCardSegment } from '../../components/Card';
import { FormContext, useForm } from '../../components/fields/use-form';
import { ListBody } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { createOffer } from '../../domain/pricing/offers';
import { createQuantityWindow } from '../../domain/pricing/quantity-window';
import { editJob } from '../../store/job-editor-thunks';
import { compareStrings } from '../../strings/compare';
import { BestOfferCard } from './BestOfferCard';
import { ComparisonRow } from './ComparisonRow';
import { ConstraintsCard } from './ConstraintsCard';
import { DIMENSIONS, getMaxTotal } from './dimensions';
import { LateNotice } from './LateNotice';
import { QuantityPager } from './QuantityPager';
import { useComparison } from './use-comparison';
import { useQuantityWindow } from './use-quantity-window';

export function ComparisonList() {
  const dispatch = useDispatch();
  const form = useForm();
  const comparison = useComparison({ isBudgetInvalid: form.hasInvalidField });
  const { priceList, budget } = comparison;
  const [dimensionName, setDimensionName] = useState('quantity');
  const [quantityWindow, setQuantityWindow] = useQuantityWindow(comparison);
  const dimension = DIMENSIONS[dimensionName];
  const items = useMemo(
    () => dimension.getItems(priceList, quantityWindow),
    [dimension, priceList, quantityWindow],
  );
  const maxTotal = getMaxTotal(comparison, dimension, items);

  function applyOffer({ changes }) {
    Keyboard.dismiss();
    dispatch(editJob(changes));
  }

  function applyBestOffer(offer) {
    applyOffer(offer);
    setQuantityWindow(createQuantityWindow(offer.changes.quantity));
  }

  function renderItem({ item, index }) {
    const offer = createOffer(comparison, dimension.getChanges(item));
    return (
      <ListCardSegment
        isFirst={index === 0}
        isLast={index === items.length - 1}
      >
        <ComparisonRow
          title={item.label}
          detail={dimension.getDetail(item, offer)}
          offer={offer}
          budget={budget}
          maxTotal={maxTotal}
          onPress={() => applyOffer(offer)}
        />
      </ListCardSegment>
    );
  }

  const header = (
    <>
      <FormContext value={form.registerInvalidField}>
        <ConstraintsCard />
      </FormContext>
      <BestOfferCard comparison={comparison} onApply={applyBestOffer} />
      <SegmentedControl
        label={compareStrings.dimension}
        values={Object.keys(DIMENSIONS)}
        labels={compareStrings.dimensionLabels}
        value={dimensionName}
        onChange={setDimensionName}
      />
      {dimensionName !== 'speed' && <LateNotice comparison={comparison} />}
    </>
  );

  return (
    <ListBody
      header={header}
      data={items}
      renderItem={renderItem}
      ListFooterComponent={
        dimensionName === 'quantity' && (
          <QuantityPager value={quantityWindow} onChange={setQuantityWindow} />
        )
      }
    />
  );
}
