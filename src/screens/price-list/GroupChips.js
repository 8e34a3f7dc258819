import { useSelector } from 'react-redux';
import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';
import { OPTION_GROUPS } from '../../domain/price-list/price-list';
import { selectWorkingPriceList } from '../../store/price-list-editor-slice';
import { GROUP_STRINGS } from '../../strings/price-list';
import { shopPricingStrings } from '../../strings/shop-pricing';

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
