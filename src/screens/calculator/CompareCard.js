import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { compareStrings } from '../../strings/compare';

export function CompareCard({ onPress }) {
  return (
    <ListCard>
      <ListRow
        title={compareStrings.cardTitle}
        titleColor="primary"
        isTitleBold
        detail={compareStrings.cardDetail}
        leading={<Icon name="scale-balance" size={24} />}
        hasChevron
        onPress={onPress}
        testID="compare-button"
      />
    </ListCard>
  );
}
