import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { useFocusedSelector } from '../../components/hooks/use-focused-selector';
import { Row } from '../../components/Row';
import { Caption, Heading, Text } from '../../components/Text';
import { getPageFactor, isBoundStyle } from '../../domain/folding/fold-styles';
import { formatMoney } from '../../domain/format/format-money';
import { selectCurrency } from '../../store/data-slice';
import {
  selectPrice,
  selectWorkingJob,
} from '../../store/working-job-selectors';
import { calculatorStrings } from '../../strings/calculator';
import { BREAKDOWN_LABELS, jobStrings } from '../../strings/job';
import { breakdownColors, colors, radii, spacing } from '../../theme';

function BreakdownBar({ lines }) {
  const positiveLines = lines.filter(line => line.amount.gt(0));
  const positiveSum = positiveLines.reduce(
    (sum, line) => sum + line.amount.toNumber(),
    0,
  );
  return (
    <View aria-hidden style={styles.bar}>
      {positiveLines.map(({ key, amount }) => (
        <View
          key={key}
          style={{
            flexGrow: (100 * amount.toNumber()) / positiveSum,
            backgroundColor: breakdownColors[key],
          }}
        />
      ))}
    </View>
  );
}

const LineLabel = memo(function BreakdownLineLabel({ lineKey }) {
  return (
    <>
      <View
        style={[styles.marker, { backgroundColor: breakdownColors[lineKey] }]}
      />
      <Text>{BREAKDOWN_LABELS[lineKey]}</Text>
    </>
  );
});

const Line = memo(function BreakdownLine({ lineKey, amountText }) {
  return (
    <Row accessible style={styles.line}>
      <LineLabel lineKey={lineKey} />
      <Text style={styles.amount}>{amountText}</Text>
    </Row>
  );
});

export function BreakdownCard() {
  const job = useFocusedSelector(selectWorkingJob);
  const price = useFocusedSelector(selectPrice);
  const currency = useSelector(selectCurrency);
  if (!price) {
    return null;
  }
  const { breakdownLines, total } = price;
  const pageFactor = getPageFactor(job);
  return (
    <Card style={styles.card} testID="breakdown">
      <Heading>{calculatorStrings.breakdown}</Heading>
      <BreakdownBar lines={breakdownLines} />
      {breakdownLines.map(({ key, amount }) => (
        <Line
          key={key}
          lineKey={key}
          amountText={formatMoney(amount, currency)}
        />
      ))}
      <Row accessible style={[styles.line, styles.totalLine]}>
        <Text variant="heading">{jobStrings.total}</Text>
        <Text variant="heading" color="primary" style={styles.amount}>
          {formatMoney(total, currency)}
        </Text>
      </Row>
      {isBoundStyle(job.foldStyle) && (
        <Caption>
          {calculatorStrings.formatSheetNote(
            pageFactor,
            pageFactor * job.quantity,
          )}
        </Caption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 14,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  line: { flexWrap: 'wrap', columnGap: 10, rowGap: 0 },
  marker: { width: 10, height: 10, borderRadius: 3 },
  amount: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
  totalLine: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
