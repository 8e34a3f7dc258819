import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Row } from '../../components/Row';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  formatMoney,
  formatMoneyDifference,
  formatUnitPrice,
} from '../../domain/format/format-money';
import { isFeasibleOffer } from '../../domain/pricing/offers';
import { selectCurrency } from '../../store/data-slice';
import { selectPrice } from '../../store/working-job-selectors';
import { joinDetails } from '../../strings/common';
import { compareStrings } from '../../strings/compare';
import { jobStrings } from '../../strings/job';
import { colors, spacing } from '../../theme';
import { TotalBar } from './TotalBar';

const MIN_LABEL_WIDTH = 120;

function getBarColor(offer) {
  if (!isFeasibleOffer(offer)) {
    return colors.border;
  }
  return offer.isApplied ? colors.primary : colors.accent;
}

function describeDifference(offer, currentTotal, currency) {
  if (offer.isApplied) {
    return compareStrings.currentChoice;
  }
  const difference = offer.price.total.minus(currentTotal);
  return difference.eq(0)
    ? compareStrings.samePrice
    : formatMoneyDifference(difference, currency);
}

export function ComparisonRow({
  title,
  detail,
  offer,
  budget,
  maxTotal,
  onPress,
}) {
  const { fontScale } = useWindowDimensions();
  const currency = useSelector(selectCurrency);
  const currentPrice = useSelector(selectPrice);
  const { total, unitPrice } = offer.price;
  const totalText = formatMoney(total, currency);
  const unitPriceText = jobStrings.each(formatUnitPrice(unitPrice, currency));
  const detailText = joinDetails(
    describeDifference(offer, currentPrice.total, currency),
    detail,
  );
  const warningText = joinDetails(
    offer.isOverBudget && compareStrings.overBudget,
    offer.isLate && compareStrings.late,
  );
  return (
    <Touchable
      role="radio"
      aria-checked={offer.isApplied}
      aria-label={[title, totalText, unitPriceText, detailText, warningText]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.row, offer.isApplied && styles.selected]}
      testID="comparison-row"
    >
      <Row style={styles.columns}>
        <View
          style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
        >
          <Row style={styles.columns}>
            <Text isBold style={styles.title}>
              {title}
            </Text>
            {warningText !== '' && (
              <Text variant="badge" color="warn">
                {warningText}
              </Text>
            )}
          </Row>
          <Caption>{detailText}</Caption>
        </View>
        <View style={styles.prices}>
          <Text isBold>{totalText}</Text>
          <Caption>{unitPriceText}</Caption>
        </View>
      </Row>
      <TotalBar
        total={total.toNumber()}
        maxTotal={maxTotal}
        budget={budget}
        color={getBarColor(offer)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  selected: { backgroundColor: colors.selected },
  // Text too long to sit beside its neighbour wraps below it.
  columns: { flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 0 },
  labels: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
  prices: { flexShrink: 1, alignItems: 'flex-end', marginLeft: 'auto' },
});
