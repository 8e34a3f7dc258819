import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { formatRate } from '../../../domain/format/format-money';
import {
  CHARGEABLE_FOLD_STYLES,
  getFoldCharge,
  isFreeFoldCharge,
  MAX_DISCOUNT_COUNT,
} from '../../../domain/price-list/shop-pricing';
import { selectWorkingPriceList } from '../../../store/price-list-editor-slice';
import { showMessage } from '../../../store/session-slice';
import { FOLD_STYLE_LABELS } from '../../../strings/job';
import { optionStrings } from '../../../strings/options';
import { shopPricingStrings as strings } from '../../../strings/shop-pricing';
import { IconPicture } from '../OptionPicture';
import { AddButton, EmptySection, SectionHeader } from '../Section';
import { AdjustPricesSheet } from './AdjustPricesSheet';
import { DiscountSheet } from './DiscountSheet';
import { FoldChargeSheet } from './FoldChargeSheet';
import { MinimumChargeSheet } from './MinimumChargeSheet';
import { PerCopyFinishesSheet } from './PerCopyFinishesSheet';

const FOLD_STYLE_ICONS = {
  'half-fold': 'book-open-outline',
  'tri-fold': 'view-column-outline',
  'z-fold': 'map-outline',
  'gate-fold': 'window-open-variant',
  'saddle-stitch': 'book-open-page-variant-outline',
  'perfect-bound': 'book-outline',
};

function SheetRow({ icon, ...props }) {
  return (
    <ListRow
      isTitleBold
      hasChevron
      leading={<IconPicture name={icon} />}
      {...props}
    />
  );
}

function DiscountsSection({ priceList: { quantityDiscounts }, onOpenSheet }) {
  const dispatch = useDispatch();

  function addDiscount() {
    if (quantityDiscounts.length < MAX_DISCOUNT_COUNT) {
      onOpenSheet(DiscountSheet);
    } else {
      dispatch(
        showMessage(strings.formatDiscountsFullMessage(MAX_DISCOUNT_COUNT)),
      );
    }
  }

  return (
    <>
      <SectionHeader title={strings.discounts}>
        <AddButton aria-label={strings.addDiscount} onPress={addDiscount} />
      </SectionHeader>
      {quantityDiscounts.length === 0 && (
        <EmptySection hint={strings.noDiscountsHint} onPress={addDiscount} />
      )}
      <ListCard>
        {quantityDiscounts.map(discount => (
          <SheetRow
            key={discount.minQuantity}
            icon="sale-outline"
            title={strings.formatDiscountTitle(discount)}
            value={strings.formatDiscountValue(discount)}
            onPress={() => onOpenSheet(DiscountSheet, { discount })}
          />
        ))}
      </ListCard>
    </>
  );
}

function describeFoldCharge(charge, currency) {
  const { perCopy: perUnit, flatFee } = charge;
  return isFreeFoldCharge(charge)
    ? strings.noCharge
    : optionStrings.formatFinishRate(
        { perUnit, flatFee, isPerCopy: true },
        currency,
      );
}

function FoldChargesSection({ priceList, onOpenSheet }) {
  const charges = CHARGEABLE_FOLD_STYLES.map(foldStyle =>
    getFoldCharge(priceList, foldStyle),
  );
  return (
    <>
      <SectionHeader title={strings.foldCharges} />
      <ListCard>
        {charges.map(charge => (
          <SheetRow
            key={charge.foldStyle}
            icon={FOLD_STYLE_ICONS[charge.foldStyle]}
            title={FOLD_STYLE_LABELS[charge.foldStyle]}
            detail={describeFoldCharge(charge, priceList.currency)}
            onPress={() => onOpenSheet(FoldChargeSheet, { charge })}
          />
        ))}
      </ListCard>
    </>
  );
}

function GeneralSection({ priceList, onOpenSheet }) {
  const { minimumCharge, finishes, currency } = priceList;
  const perCopyCount = finishes.filter(finish => finish.isPerCopy).length;
  return (
    <>
      <SectionHeader title={strings.general} />
      <ListCard>
        <SheetRow
          icon="cash"
          title={strings.minimumCharge}
          value={
            minimumCharge === null
              ? strings.none
              : formatRate(minimumCharge, currency)
          }
          onPress={() => onOpenSheet(MinimumChargeSheet)}
        />
        {finishes.length > 0 && (
          <SheetRow
            icon="layers-outline"
            title={strings.perCopyFinishes}
            detail={strings.formatPerCopyCount(perCopyCount, finishes.length)}
            onPress={() => onOpenSheet(PerCopyFinishesSheet)}
          />
        )}
        <SheetRow
          icon="plus-minus-variant"
          title={strings.adjustPrices}
          detail={strings.adjustPricesHint}
          onPress={() => onOpenSheet(AdjustPricesSheet)}
        />
      </ListCard>
    </>
  );
}

/** `onOpenSheet` receives a sheet component and its props. */
export function MorePricingSections({ onOpenSheet }) {
  const priceList = useSelector(selectWorkingPriceList);
  return (
    <View>
      <GeneralSection priceList={priceList} onOpenSheet={onOpenSheet} />
      <DiscountsSection priceList={priceList} onOpenSheet={onOpenSheet} />
      <FoldChargesSection priceList={priceList} onOpenSheet={onOpenSheet} />
    </View>
  );
}
