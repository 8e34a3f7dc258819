import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatMoneyDifference } from '../domain/format/format-money';
import { selectCurrency } from '../store/data-slice';
import { selectPrice } from '../store/working-job-selectors';
import { spacing } from '../theme';
import { Caption, FittedText, Text } from './Text';

/** A tier's name beside what it adds: the amount of the breakdown line `lineKey`. */
export function SurchargeHeader({ title, detail, lineKey, surchargeText }) {
  const price = useSelector(selectPrice);
  const currency = useSelector(selectCurrency);
  const line = price?.breakdownLines.find(({ key }) => key === lineKey);
  return (
    <View style={styles.header}>
      <View style={styles.tier}>
        <Text variant="title" color="primary" numberOfLines={1}>
          {title}
        </Text>
        <Caption>{detail}</Caption>
      </View>
      <View style={styles.surcharge}>
        {line && (
          <FittedText variant="title" color="primary" testID="surcharge-amount">
            {formatMoneyDifference(line.amount, currency)}
          </FittedText>
        )}
        <Caption>{surchargeText}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tier: { flexGrow: 100, flexShrink: 1, flexBasis: 110 },
  surcharge: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});
