import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ListCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { selectWorkingPriceList } from '../../../store/price-list-editor-slice';
import { shopPricingStrings } from '../../../strings/shop-pricing';
import { spacing } from '../../../theme';

export function MorePricingToggle({ isExpanded, onPress }) {
  const priceList = useSelector(selectWorkingPriceList);
  return (
    <ListCard style={styles.card}>
      <ListRow
        aria-expanded={isExpanded}
        title={shopPricingStrings.title}
        titleColor="primary"
        isTitleBold
        detail={shopPricingStrings.formatSummary(priceList)}
        leading={<Icon name="tune-variant" />}
        onPress={onPress}
      >
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </ListRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg },
});
