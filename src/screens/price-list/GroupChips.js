import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';
import { PinnedTextScope } from '../../components/Text';
import { OPTION_GROUPS } from '../../domain/price-list/price-list';
import { selectWorkingPriceList } from '../../store/price-list-editor-slice';
import { GROUP_STRINGS } from '../../strings/price-list';
import { shopPricingStrings } from '../../strings/shop-pricing';
import { colors, metrics, spacing } from '../../theme';

/** Links to each group, with its option count, and to More pricing. */
export function GroupChips({ onSelect, onSelectMorePricing }) {
  const priceList = useSelector(selectWorkingPriceList);
  return (
    <ChipScroller>
      {OPTION_GROUPS.map(group => (
        <Chip
          key={group}
          label={GROUP_STRINGS[group].shortTitle}
          detail={String(priceList[group].length)}
          onPress={() => onSelect(group)}
        />
      ))}
      <Chip
        label={shopPricingStrings.shortTitle}
        onPress={onSelectMorePricing}
      />
    </ChipScroller>
  );
}

/** GroupChips as a bar above the list, which stays while the list scrolls. */
export function PinnedGroupChips(props) {
  return (
    <View style={styles.bar}>
      <View style={styles.column}>
        <PinnedTextScope>
          <GroupChips {...props} />
        </PinnedTextScope>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  column: {
    width: '100%',
    maxWidth: metrics.readableWidth,
    paddingHorizontal: spacing.lg,
  },
});
