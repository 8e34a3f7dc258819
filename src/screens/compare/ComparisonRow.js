import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { estimateTextWidth } from '../../components/estimate-text-width';
import { WrappingFill, WrappingRow } from '../../components/Row';
import { Caption, FittedText, Text } from '../../components/Text';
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
import { colors, spacing, typography } from '../../theme';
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
  const currency = useSelector(selectCurrency);
  const currentPrice = useSelector(selectPrice);
  const { total, unitPrice } = offer.price;
  const totalText = formatMoney(total, currency);
  const unitPriceText = jobStrings.formatUnitPrice(
    formatUnitPrice(unitPrice, currency),
  );
  const detailText = joinDetails(
    describeDifference(offer, currentPrice.total, currency),
    detail,
  );
  const warningText = joinDetails(
    offer.isOverBudget && compareStrings.overBudget,
    offer.isLate && compareStrings.late,
  );
  // The price difference under the title can be as long as the total.
  const minLabelWidth = Math.max(
    MIN_LABEL_WIDTH,
    estimateTextWidth(totalText, typography.caption.fontSize),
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
      <WrappingRow>
        <WrappingFill minWidth={minLabelWidth}>
          <WrappingRow>
            <Text isBold style={styles.title}>
              {title}
            </Text>
            {warningText !== '' && (
              <Text variant="badge" color="warn">
                {warningText}
              </Text>
            )}
          </WrappingRow>
          <Caption>{detailText}</Caption>
        </WrappingFill>
        <View style={styles.prices}>
          <FittedText isBold>{totalText}</FittedText>
          <FittedText variant="caption" color="textSecondary">
            {unitPriceText}
          </FittedText>
        </View>
      </WrappingRow>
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
  title: { flexShrink: 1 },
  prices: { maxWidth: '100%', alignItems: 'flex-end', marginLeft: 'auto' },
});
