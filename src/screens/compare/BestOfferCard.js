import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { estimateTextWidth } from '../../components/estimate-text-width';
import { useAnnouncement } from '../../components/hooks/use-announcement';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/Row';
import { Caption, Heading, Text } from '../../components/Text';
import { formatShortDate } from '../../domain/format/format-date';
import { formatMoney } from '../../domain/format/format-money';
import { findBestOffers, isFeasibleOffer } from '../../domain/pricing/offers';
import { selectCurrency } from '../../store/data-slice';
import { joinDetails } from '../../strings/common';
import { compareStrings } from '../../strings/compare';
import { jobStrings } from '../../strings/job';
import { colors, spacing, typography } from '../../theme';

const MIN_SUMMARY_WIDTH = 150;

function OfferSummary({ offer, caption, color, captionColor, onApply }) {
  const { fontScale } = useWindowDimensions();
  const currency = useSelector(selectCurrency);
  const { changes, price, tier, readyDate } = offer;
  const totalText = formatMoney(price.total, currency);
  const summary = compareStrings.formatOfferSummary(
    changes.quantity,
    totalText,
  );
  // The button wraps below the summary before a long total has to break.
  const flexBasis =
    Math.max(
      MIN_SUMMARY_WIDTH,
      estimateTextWidth(totalText, typography.title.fontSize),
    ) * fontScale;
  return (
    <Row style={styles.offer}>
      <View
        accessible
        style={[styles.summary, { flexBasis }]}
        testID="best-offer"
      >
        <Caption color={captionColor}>{caption}</Caption>
        <Text variant="title" color={color}>
          {summary}
        </Text>
        <Caption color={captionColor}>
          {joinDetails(
            tier.label,
            jobStrings.formatReadyDate(formatShortDate(readyDate)),
          )}
        </Caption>
      </View>
      {offer.isApplied ? (
        <Badge tone="pass" icon="check" label={compareStrings.applied} />
      ) : (
        <Button
          label={compareStrings.apply}
          aria-label={compareStrings.formatApplyOfferLabel(summary, tier.label)}
          variant="secondary"
          onPress={() => onApply(offer)}
        />
      )}
    </Row>
  );
}

function describeOffers(offers, comparison) {
  if (!isFeasibleOffer(offers[0])) {
    return compareStrings.formatNoFeasibleOffer(offers);
  }
  const { changes, price } = offers[0];
  const summary = compareStrings.formatOfferSummary(
    changes.quantity,
    formatMoney(price.total, comparison.priceList.currency),
  );
  return `${compareStrings.formatBestOffer(comparison)}: ${summary}`;
}

/**
 * The answer to the budget and deadline or, when nothing fits, what would. It is
 * absent until one of them is set.
 */
export function BestOfferCard({ comparison, onApply }) {
  const hasConstraint =
    comparison.budget !== null || comparison.deadline !== null;
  const offers = useMemo(
    () => (hasConstraint ? findBestOffers(comparison) : null),
    [comparison, hasConstraint],
  );
  useAnnouncement(offers && describeOffers(offers, comparison));
  if (!offers) {
    return null;
  }
  if (isFeasibleOffer(offers[0])) {
    return (
      <Card style={[styles.card, styles.feasible]}>
        <OfferSummary
          offer={offers[0]}
          caption={compareStrings.formatBestOffer(comparison)}
          color="onPrimary"
          captionColor="onPrimarySecondary"
          onApply={onApply}
        />
      </Card>
    );
  }
  return (
    <Card style={[styles.card, styles.infeasible]}>
      <Row style={styles.heading}>
        <Icon name="alert-outline" size={20} color="warn" />
        <Fill>
          <Heading color="warn">
            {compareStrings.formatNoFeasibleOffer(offers)}
          </Heading>
        </Fill>
      </Row>
      {offers.map(offer => (
        <OfferSummary
          key={offer.tier.id}
          offer={offer}
          caption={compareStrings.formatOfferCondition(offer)}
          color="text"
          captionColor="warn"
          onApply={onApply}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  feasible: { backgroundColor: colors.primary },
  infeasible: { backgroundColor: colors.warnFill },
  heading: { gap: spacing.sm },
  offer: { flexWrap: 'wrap', gap: spacing.sm },
  summary: { flexGrow: 1, maxWidth: '100%' },
});
