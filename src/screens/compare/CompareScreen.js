import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { PriceBar } from '../../components/PriceBar';
import { Screen } from '../../components/Screen';
import { selectPrice } from '../../store/working-job-selectors';
import { compareStrings } from '../../strings/compare';
import { ComparisonList } from './ComparisonList';

export function CompareScreen() {
  const hasPrice = useSelector(state => selectPrice(state) !== null);
  return (
    <Screen title={compareStrings.title}>
      {hasPrice ? (
        <ComparisonList />
      ) : (
        <EmptyState
          icon="scale-balance"
          title={compareStrings.noPriceTitle}
          message={compareStrings.noPriceMessage}
        />
      )}
      <PriceBar />
    </Screen>
  );
}
